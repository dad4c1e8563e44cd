import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordHistory } from '@/components/staff/RecordHistory';
import { Button, Screen, showConfirmationToast } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSaveProduct } from '@/hooks/useStaffProducts';
import { useVersionedForm } from '@/hooks/useVersionedForm';
import { productSchema, type ProductFormOutput, type ProductFormValues } from '@/schemas/product';
import type { StaffProduct } from '@/services/staffProducts';
import { getProductFormSource } from '@/utils/productForm';

import { CurrentProductCard } from './CurrentProductCard';
import { ProductFields } from './ProductFields';
import { ProductFormErrors } from './ProductFormErrors';

interface ProductEditorProps {
  barcode: string;
  /** Null creates the product. */
  product: StaffProduct | null;
  refetchProduct: () => Promise<StaffProduct | null>;
}

export function ProductEditor({
  barcode,
  product,
  refetchProduct,
}: ProductEditorProps): ReactElement {
  const { mutateAsync: saveProduct } = useSaveProduct(barcode);
  const { form, submit, isSaving, saveError } = useVersionedForm<
    ProductFormValues,
    ProductFormOutput
  >({
    resolver: zodResolver(productSchema),
    initial: getProductFormSource(product),
    fetchLatest: async () => getProductFormSource(await refetchProduct()),
    save: (fields, version) => saveProduct({ ...fields, version }),
    onSaved: closeEditor,
  });
  const { discardDialog, allowRemoval } = useDiscardGuard(form.formState.isDirty);

  function closeEditor(): void {
    showConfirmationToast('Product saved');
    allowRemoval();
    router.back();
  }

  return (
    <Screen
      title={product ? 'Edit product' : 'New product'}
      footer={
        <>
          <ProductFormErrors control={form.control} saveError={saveError} />
          <Button label="Save product" loading={isSaving} onPress={submit} />
        </>
      }
    >
      <CurrentProductCard barcode={barcode} product={product} />
      <ProductFields form={form} />
      {product && <RecordHistory recordType="product" recordId={barcode} />}
      {discardDialog}
    </Screen>
  );
}
