import { useRef, useState } from 'react';

import { useAdapters } from '@/adapters/adapters';
import { useOrderAction } from '@/hooks/usePartnerOrders';
import type { PartnerOrder } from '@/services/partnerOrders';

// A handled card leaves the list, so a double tap's second half can land on the next card.
const DOUBLE_TAP_INTERVAL_MS = 500;

export interface OrderFailure {
  order: PartnerOrder;
  error: Error;
}

interface OrderAdvancement {
  advanceOrder: (type: 'accept' | 'ready', order: PartnerOrder) => void;
  /** It outlives the order's card, which a 409 removes from the list. */
  failure: OrderFailure | null;
  dismissFailure: () => void;
}

/** The console's one-tap actions. Several can be in flight at once. */
export function useAdvanceOrder(): OrderAdvancement {
  const { haptics } = useAdapters();
  const [failure, setFailure] = useState<OrderFailure | null>(null);
  const lastPressRef = useRef({ type: '', time: -Infinity });
  const { mutate } = useOrderAction((error, { order }) => {
    haptics.playError();
    setFailure({ order, error });
  });

  function advanceOrder(type: 'accept' | 'ready', order: PartnerOrder): void {
    const time = performance.now();
    const lastPress = lastPressRef.current;
    if (type === lastPress.type && time - lastPress.time < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressRef.current = { type, time };

    if (failure?.order.id === order.id) setFailure(null);
    mutate({ type, order });
  }

  return { advanceOrder, failure, dismissFailure: () => setFailure(null) };
}
