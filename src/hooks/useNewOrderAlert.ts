import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import { flattenPages } from '@/hooks/useCursorQuery';
import type { PartnerOrdersQuery } from '@/hooks/usePartnerOrders';

/** Vibrates when `query` gains an order after its first response on this screen. */
export function useNewOrderAlert({
  data,
  isSuccess,
  isFetchedAfterMount,
}: PartnerOrdersQuery): void {
  const { haptics } = useAdapters();
  const previousIdsRef = useRef<Set<string>>(null);

  useEffect(() => {
    if (!isSuccess || !isFetchedAfterMount) return;
    const previousIds = previousIdsRef.current;
    // Ids, not a count: one order can arrive while another expires.
    const orderIds = flattenPages(data).map((order) => order.id);
    previousIdsRef.current = new Set(orderIds);

    if (previousIds && orderIds.some((id) => !previousIds.has(id))) {
      haptics.playAlert();
      AccessibilityInfo.announceForAccessibility('New order');
    }
  }, [data, isSuccess, isFetchedAfterMount, haptics]);
}
