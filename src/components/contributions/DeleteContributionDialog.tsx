import type { ReactElement } from 'react';

import { MutationDialog } from '@/components/app/MutationDialog';
import { useDeleteContribution } from '@/hooks/useContributions';
import { useIsOnline } from '@/hooks/useIsOnline';

interface DeleteContributionDialogProps {
  userId: string;
  contributionId: string;
  isUploaded: boolean;
  onClose: () => void;
}

/** Opens when mounted. */
export function DeleteContributionDialog({
  userId,
  contributionId,
  isUploaded,
  onClose,
}: DeleteContributionDialogProps): ReactElement {
  const deletion = useDeleteContribution(userId);
  const isDeferred = !useIsOnline() && isUploaded;

  return (
    <MutationDialog
      visible
      destructive
      title="Delete these photos?"
      message={
        isDeferred
          ? "They'll be deleted when you're back online, unless our team has opened them by then."
          : "Our team won't see them. You can't undo this."
      }
      confirmLabel="Delete photos"
      cancelLabel="Keep them"
      mutation={deletion}
      onConfirm={() => deletion.mutate(contributionId, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
