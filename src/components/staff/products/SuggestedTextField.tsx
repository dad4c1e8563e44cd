import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipRow, FormTextField, Text } from '@/components/ui';
import type { ProductForm } from '@/hooks/useAutomaticReasons';

interface SuggestedTextFieldProps {
  control: ProductForm['control'];
  name: 'name' | 'brand';
  label: string;
  /** Offered while the field is empty. */
  suggestions: string[];
}

export function SuggestedTextField({
  control,
  name,
  label,
  suggestions,
}: SuggestedTextFieldProps): ReactElement {
  const { field } = useController({ control, name });

  return (
    <>
      <FormTextField control={control} name={name} label={label} autoCapitalize="words" />
      {field.value === '' && suggestions.length > 0 && (
        <View>
          <Text variant="caption" tone="secondary">
            Read automatically from the front. Tap to use.
          </Text>
          <ChipRow wrap>
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion}
                label={suggestion}
                aria-label={`Use ${suggestion} as the ${name}`}
                onPress={() => field.onChange(suggestion)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </>
  );
}
