import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FormTextField, Sheet } from '@/components/ui';
import { reasonSchema, type FormReason } from '@/schemas/product';

interface ReasonSheetProps {
  /** The reason to edit, or null to add one. */
  reason: FormReason | null;
  onSave: (reason: FormReason) => void;
  onClose: () => void;
}

/** Opens when mounted. */
export function ReasonSheet({ reason, onSave, onClose }: ReasonSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reasonSchema),
    defaultValues: reason ?? { ingredient: '', note: '' },
  });
  const submit = handleSubmit((values) => onSave({ ...values, isAutomatic: false }));

  return (
    <Sheet
      visible
      title={reason ? 'Edit reason' : 'Add a reason'}
      onClose={onClose}
      footer={<Button label="Save reason" onPress={() => void submit()} />}
    >
      <FormTextField
        control={control}
        name="ingredient"
        label="Ingredient"
        hint="As the list spells it, so that shoppers see it marked."
      />
      <FormTextField control={control} name="note" label="Why it matters" multiline />
    </Sheet>
  );
}
