import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { AddRow, IconButton, SectionHeader, TextField } from '@/components/ui';
import {
  MAX_BENEFICIARY_NAME_LENGTH,
  MAX_SHARE_COUNT,
  type RegistrationValues,
} from '@/schemas/registration';

interface NameFieldsProps {
  control: Control<RegistrationValues>;
  placeholder: string;
}

export function NameFields({ control, placeholder }: NameFieldsProps): ReactElement {
  const {
    field: { ref, value: names, onChange },
    fieldState: { error },
  } = useController({ control, name: 'onBehalfOf' });
  const [addedIndex, setAddedIndex] = useState<number>();
  // The error belongs to the last name entered, or to the first row if there is none.
  const errorIndex = Math.max(0, ...names.map((name, index) => (name.trim() ? index : 0)));

  function addRow(): void {
    setAddedIndex(names.length);
    onChange([...names, '']);
  }

  return (
    <>
      <SectionHeader variant="subheading" title="On behalf of" />
      {names.map((name, index) => (
        <TextField
          key={index}
          ref={index === errorIndex ? ref : undefined}
          label={`Name ${index + 1}`}
          hideLabel
          placeholder={placeholder}
          value={name}
          error={index === errorIndex ? error?.message : undefined}
          autoFocus={index === addedIndex}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          maxLength={MAX_BENEFICIARY_NAME_LENGTH}
          onChangeText={(text) => onChange(names.map((other, i) => (i === index ? text : other)))}
          trailing={
            names.length > 1 && (
              <IconButton
                variant="plain"
                tone="secondary"
                icon="close"
                label={`Remove name ${index + 1}`}
                onPress={() => onChange(names.filter((_, i) => i !== index))}
              />
            )
          }
        />
      ))}
      {names.length < MAX_SHARE_COUNT && <AddRow label="Add a name" onPress={addRow} />}
    </>
  );
}
