import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { StaleEditBanner } from '@/components/staff/StaleEditBanner';
import { FieldError } from '@/components/ui';
import type { ProductForm } from '@/hooks/useAutomaticReasons';

interface ProductFormErrorsProps {
  control: ProductForm['control'];
  saveError: Error | null;
}

/** For the action bar. A text field with an error takes the focus, but these fields cannot. */
export function ProductFormErrors({ control, saveError }: ProductFormErrorsProps): ReactElement {
  const { errors } = useFormState({ control });
  return (
    <>
      <StaleEditBanner error={saveError} />
      <FieldError message={errors.status?.message ?? errors.reasons?.message} />
    </>
  );
}
