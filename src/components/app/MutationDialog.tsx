import type { UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';

import { ConfirmationDialog } from '@/components/ui';
import { getErrorMessage } from '@/services/api/errors';

interface MutationDialogProps extends Omit<
  ComponentProps<typeof ConfirmationDialog>,
  'loading' | 'error'
> {
  /** The mutation that `onConfirm` starts. */
  mutation: Pick<UseMutationResult, 'isPending' | 'error'>;
}

/** A ConfirmationDialog that shows the progress and the failure of `mutation`. */
export function MutationDialog({ mutation, ...dialogProps }: MutationDialogProps): ReactElement {
  return (
    <ConfirmationDialog
      {...dialogProps}
      loading={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
    />
  );
}
