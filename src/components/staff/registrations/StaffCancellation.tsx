import { useState, type ReactElement } from 'react';

import { NoteSheet } from '@/components/staff/registrations/NoteSheet';
import { Button, showConfirmationToast } from '@/components/ui';
import { useCancelRegistrationAsStaff } from '@/hooks/useStaffRegistrations';
import type { StaffRegistration } from '@/services/staffRegistrations';
import { formatMoney } from '@/utils/money';

interface StaffCancellationProps {
  registration: StaffRegistration;
}

const MAX_REASON_LENGTH = 300;

export function StaffCancellation({ registration }: StaffCancellationProps): ReactElement {
  const { id, number, canCancel, payment, totalCents } = registration;
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState('');
  const change = useCancelRegistrationAsStaff(id);
  const isPaid = payment.state === 'succeeded';

  function closeSheet(): void {
    setIsOpen(false);
    change.reset();
  }

  function handleCancelled(): void {
    showConfirmationToast(`Registration ${number} cancelled`);
    closeSheet();
  }

  return (
    <>
      {canCancel && (
        <Button
          variant="secondary"
          tone="danger"
          label={isPaid ? 'Cancel and refund' : 'Cancel registration'}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <NoteSheet
          title={`Cancel registration ${number}?`}
          message={
            isPaid ? `${formatMoney(totalCents)} will be refunded.` : 'It has not been paid.'
          }
          label="Reason, which the registrant will read"
          value={reason}
          maxLength={MAX_REASON_LENGTH}
          requiredMessage="Enter a reason"
          submitLabel="Yes, cancel it"
          destructive
          isSaving={change.isPending}
          error={change.error}
          onChange={setReason}
          onSubmit={() => change.mutate(reason, { onSuccess: handleCancelled })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
