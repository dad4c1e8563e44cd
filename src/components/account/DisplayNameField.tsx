import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { FormTextField } from '@/components/ui';
import type { DisplayNameFormValues } from '@/schemas/account';

interface DisplayNameFieldProps {
  control: Control<DisplayNameFormValues>;
  autoFocus?: boolean;
  onSubmitEditing: () => void;
}

export function DisplayNameField(fieldProps: DisplayNameFieldProps): ReactElement {
  return (
    <FormTextField
      {...fieldProps}
      name="displayName"
      label="Name"
      autoComplete="name"
      autoCapitalize="words"
      enterKeyHint="done"
    />
  );
}
