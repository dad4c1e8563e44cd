import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { FormTextField, IconButton } from '@/components/ui';

import { BarcodeScanner } from './BarcodeScanner';

interface BarcodeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A form field for a barcode that is typed or scanned. */
export function BarcodeField<Values extends FieldValues, Output>({
  control,
  name,
}: BarcodeFieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  const [isScanning, setIsScanning] = useState(false);

  function toggleScanner(): void {
    Keyboard.dismiss();
    setIsScanning(!isScanning);
  }

  function handleScan(barcode: string): void {
    field.onChange(barcode);
    setIsScanning(false);
  }

  return (
    <>
      <FormTextField
        control={control}
        name={name}
        label="Barcode"
        placeholder="8, 12 or 13 digits"
        keyboardType="number-pad"
        returnKeyType="done"
        autoComplete="off"
        trailing={
          <IconButton
            variant="plain"
            icon={isScanning ? 'close' : 'barcode-outline'}
            label={isScanning ? 'Close the camera' : 'Scan the barcode'}
            onPress={toggleScanner}
          />
        }
      />
      {isScanning && <BarcodeScanner onScan={handleScan} />}
    </>
  );
}
