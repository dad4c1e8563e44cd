import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { RoleGate } from '@/components/app/RoleGate';
import { BarcodeField } from '@/components/contributions/BarcodeField';
import { Button, Screen, Text } from '@/components/ui';
import { barcodeFormSchema } from '@/schemas/barcode';

const TITLE = 'New product';

/** Asks for the barcode first, so that nobody types out a product that already exists. */
function NewProductBarcodeForm(): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(barcodeFormSchema),
    defaultValues: { barcode: '' },
  });
  const submit = handleSubmit(({ barcode }) => router.replace(`/staff/products/${barcode}`));

  return (
    <Screen title={TITLE} footer={<Button label="Continue" onPress={() => void submit()} />}>
      <Text tone="secondary">
        Type or scan the barcode. If we already have the product, it opens for editing.
      </Text>
      <BarcodeField control={control} name="barcode" />
    </Screen>
  );
}

export default function NewProductRoute(): ReactElement {
  return (
    <RoleGate requiredRole="staff" title={TITLE}>
      <NewProductBarcodeForm />
    </RoleGate>
  );
}
