import { useState, type ReactElement } from 'react';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { MutationDialog } from '@/components/app/MutationDialog';
import { Button } from '@/components/ui';
import { useCancelOrder } from '@/hooks/useOrders';
import { hasErrorStatus } from '@/services/api/errors';
import type { Order } from '@/services/orders';
import { formatMoney } from '@/utils/money';

interface CancelOrderButtonProps {
  order: Order;
}

/** Offered until the restaurant accepts. If it accepts first, the refusal stays on screen. */
export function CancelOrderButton({ order }: CancelOrderButtonProps): ReactElement | null {
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useCancelOrder(order.id);

  if (order.state !== 'paid') {
    const isRefusalCurrent = order.state === 'accepted' && hasErrorStatus(cancellation.error, 409);
    return isRefusalCurrent ? <ErrorBanner error={cancellation.error} /> : null;
  }

  return (
    <>
      <Button
        variant="secondary"
        tone="danger"
        label="Cancel order"
        onPress={() => {
          cancellation.reset();
          setIsConfirming(true);
        }}
      />
      <MutationDialog
        visible={isConfirming}
        title="Cancel this order?"
        message={`We'll refund the full ${formatMoney(order.totalCents)}.`}
        confirmLabel="Cancel and refund"
        cancelLabel="Keep order"
        destructive
        mutation={cancellation}
        onConfirm={() => cancellation.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
