import type { ReactElement } from 'react';

import { Banner, Button, ConfirmationDialog } from '@/components/ui';
import { useOrderAgain } from '@/hooks/useOrderAgain';
import type { Order } from '@/services/orders';

interface OrderAgainButtonProps {
  order: Order;
  /** A smaller, outlined button for a card. */
  compact?: boolean;
}

export function OrderAgainButton({ order, compact }: OrderAgainButtonProps): ReactElement {
  const { start, isLoading, errorMessage, confirmation } = useOrderAgain(order);

  return (
    <>
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      <Button
        variant={compact ? 'secondary' : 'primary'}
        compact={compact}
        icon="refresh"
        label="Order again"
        loading={isLoading}
        onPress={start}
      />
      {confirmation && (
        <ConfirmationDialog
          visible
          title="Before you order again"
          message={confirmation.message}
          confirmLabel="Continue"
          onConfirm={confirmation.confirm}
          onCancel={confirmation.cancel}
        />
      )}
    </>
  );
}
