import { useState, type ReactElement } from 'react';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { Button, ConfirmationDialog } from '@/components/ui';
import { useCancelOrder } from '@/hooks/useOrders';
import { getErrorMessage, hasErrorStatus } from '@/services/api/errors';
import type { Order } from '@/services/orders';
import { formatMoney } from '@/utils/money';

interface CancelOrderButtonProps {
  order: Order;
}

/** Offered until the restaurant accepts. If it accepts first, the refusal stays on screen. */
export function CancelOrderButton({ order }: CancelOrderButtonProps): ReactElement | null {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, reset, error, isPending } = useCancelOrder(order.id);

  if (order.state !== 'paid') {
    const isRefusalCurrent = order.state === 'accepted' && hasErrorStatus(error, 409);
    return isRefusalCurrent ? <ErrorBanner error={error} /> : null;
  }

  return (
    <>
      <Button
        variant="secondary"
        tone="danger"
        label="Cancel order"
        onPress={() => {
          reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmationDialog
        visible={isConfirming}
        title="Cancel this order?"
        message={`We'll refund the full ${formatMoney(order.totalCents)}.`}
        confirmLabel="Cancel and refund"
        cancelLabel="Keep order"
        destructive
        loading={isPending}
        error={error ? getErrorMessage(error) : undefined}
        onConfirm={() => mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
