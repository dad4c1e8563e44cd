import { useState, type ReactElement } from 'react';

import { MutationDialog } from '@/components/app/MutationDialog';
import { Button } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCancelRegistration } from '@/hooks/useRegistrations';
import type { Registration } from '@/services/registrations';
import { formatMoney } from '@/utils/money';
import { SERVICES } from '@/utils/offerings';

interface CancelRegistrationProps {
  registration: Registration;
}

/** The dialog outlives the button, so that it can say why a late cancellation was refused. */
export function CancelRegistration({ registration }: CancelRegistrationProps): ReactElement {
  const { id, serviceType, canCancel, payment, totalCents } = registration;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isOnline = useIsOnline();
  const cancellation = useCancelRegistration();
  const isPaid = payment.state === 'succeeded';

  function closeDialog(): void {
    setIsDialogOpen(false);
    cancellation.reset();
  }

  return (
    <>
      {canCancel && (
        <Button
          variant="secondary"
          tone="danger"
          label={isPaid ? 'Cancel and refund' : 'Cancel registration'}
          disabled={!isOnline}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      <MutationDialog
        visible={isDialogOpen}
        title={`Cancel this ${SERVICES[serviceType].name}?`}
        message={
          isPaid
            ? `It will not be performed, and ${formatMoney(totalCents)} goes back to your payment method.`
            : 'It will not be performed. If a payment still arrives, we refund it in full.'
        }
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep registration"
        destructive
        mutation={cancellation}
        onConfirm={() => cancellation.mutate(id, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      />
    </>
  );
}
