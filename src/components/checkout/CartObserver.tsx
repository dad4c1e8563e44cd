import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showConfirmationToast } from '@/components/ui';
import { ORDERS_QUERY_KEY } from '@/hooks/useOrders';
import { getPaymentStatus, usePurchase } from '@/hooks/usePayment';
import { ApiError } from '@/services/api/errors';
import { useCartStore } from '@/stores/cartStore';
import {
  hasSessionOwnerLeft,
  useIsSignedIn,
  useSessionStore,
  type SessionState,
} from '@/stores/sessionStore';

function handleSessionChange(state: SessionState, previousState: SessionState): void {
  if (hasSessionOwnerLeft(state, previousState)) {
    useCartStore.getState().reset();
  }
}

/** Takes a paid order out of the cart, whichever screen is open, and empties it on sign-out. */
export function CartObserver(): null {
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const orderId = useCartStore((state) => state.submission?.orderId);
  const { data: order, error } = usePurchase('order', isSignedIn ? orderId : undefined);
  const isPaid = getPaymentStatus(order) === 'paid';
  const isOtherUsersCart = error instanceof ApiError && error.code === 'purchase_not_found';

  useEffect(() => useSessionStore.subscribe(handleSessionChange), []);

  // After a 401 and a restart, the session store no longer knows whose cart this is.
  useEffect(() => {
    if (isOtherUsersCart) useCartStore.getState().reset();
  }, [isOtherUsersCart]);

  useEffect(() => {
    if (!isPaid) return;
    useCartStore.getState().completeSubmission();
    showConfirmationToast('Payment received');
    void queryClient.invalidateQueries({ queryKey: ORDERS_QUERY_KEY });
  }, [isPaid, queryClient]);

  return null;
}
