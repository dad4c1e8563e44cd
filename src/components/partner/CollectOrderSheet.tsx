import { useState, type ReactElement } from 'react';

import { useAdapters } from '@/adapters/adapters';
import { ErrorBanner } from '@/components/app/ErrorBanner';
import { CodeField, Text } from '@/components/ui';
import { useOrderAction } from '@/hooks/usePartnerOrders';
import { hasErrorStatus } from '@/services/api/errors';
import type { PartnerOrder } from '@/services/partnerOrders';

import { OrderActionSheet } from './OrderActionSheet';

interface CollectOrderSheetProps {
  order: PartnerOrder;
  onClose: () => void;
}

/** Submits the pickup code on its sixth digit. */
export function CollectOrderSheet({ order, onClose }: CollectOrderSheetProps): ReactElement {
  const { haptics } = useAdapters();
  const [code, setCode] = useState('');
  const mutation = useOrderAction((error) => {
    haptics.playError();
    if (hasErrorStatus(error, 422)) setCode('');
  });
  const codeError = hasErrorStatus(mutation.error, 422) ? mutation.error.message : undefined;

  function changeCode(nextCode: string): void {
    // `editable={false}` would also close the keyboard, which a wrong code needs again.
    if (mutation.isPending) return;
    mutation.reset();
    setCode(nextCode);
  }

  function submitCode(pickupCode: string): void {
    if (mutation.isPending) return;
    const onSuccess = (): void => {
      haptics.playSuccess();
      onClose();
    };
    mutation.mutate({ type: 'collect', order, pickupCode }, { onSuccess });
  }

  return (
    <OrderActionSheet title={`Collect order ${order.number}`} mutation={mutation} onClose={onClose}>
      <Text tone="secondary" align="center">
        {mutation.isPending
          ? 'Checking the code…'
          : `Ask ${order.customerName ?? 'the customer'} for the 6-digit code.`}
      </Text>
      <CodeField
        autoFocus
        label="Pickup code"
        value={code}
        onChangeText={changeCode}
        onComplete={submitCode}
        error={codeError}
      />
      {!codeError && <ErrorBanner error={mutation.error} onRetry={() => submitCode(code)} />}
    </OrderActionSheet>
  );
}
