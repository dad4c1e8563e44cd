import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FormTextField, Sheet, Text } from '@/components/ui';
import { barcodeFormSchema } from '@/schemas/barcode';

interface BarcodeEntrySheetProps {
  /** Receives a valid, normalized barcode. */
  onSubmit: (barcode: string) => void;
  onClose: () => void;
}

export function BarcodeEntrySheet({ onSubmit, onClose }: BarcodeEntrySheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(barcodeFormSchema),
    defaultValues: { barcode: '' },
    // A barcode is invalid until its last digit, so checking each keystroke would only nag.
    reValidateMode: 'onSubmit',
  });
  const submitForm = handleSubmit(({ barcode }) => onSubmit(barcode));

  return (
    <Sheet
      visible
      title="Type the barcode"
      onClose={onClose}
      footer={<Button label="Check product" onPress={submitForm} />}
    >
      <Text variant="caption" tone="secondary" align="center">
        Enter all 8, 12 or 13 digits under the bars.
      </Text>
      <FormTextField
        control={control}
        name="barcode"
        label="Barcode"
        autoFocus
        autoComplete="off"
        inputMode="numeric"
        enterKeyHint="search"
        submitBehavior="submit"
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  );
}
