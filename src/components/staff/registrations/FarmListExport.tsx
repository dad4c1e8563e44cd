import type { ReactElement } from 'react';

import { ConfirmationDialog } from '@/components/ui';
import { useFarmListExport } from '@/hooks/useStaffRegistrations';
import { getErrorMessage } from '@/services/api/errors';
import type { RegistrationFilter } from '@/services/staffRegistrations';

interface FarmListExportProps {
  visible: boolean;
  filter: RegistrationFilter;
  onClose: () => void;
}

export function FarmListExport({ visible, filter, onClose }: FarmListExportProps): ReactElement {
  const farmList = useFarmListExport();
  const shareError = farmList.data === false ? "We couldn't open sharing." : undefined;

  function closeDialog(): void {
    farmList.reset();
    onClose();
  }

  return (
    <ConfirmationDialog
      visible={visible}
      title="Export the farm's list"
      message="A CSV file of the registrations that match your search and filters, with names and intentions. Unpaid and cancelled ones are left out."
      confirmLabel="Share CSV file"
      loading={farmList.isPending}
      error={farmList.error ? getErrorMessage(farmList.error) : shareError}
      onConfirm={() =>
        farmList.mutate(filter, { onSuccess: (isShared) => isShared && closeDialog() })
      }
      onCancel={closeDialog}
    />
  );
}
