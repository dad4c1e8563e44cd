import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { getOrderingKey } from '@/hooks/useMenu';
import { getOrderKey } from '@/hooks/useOrders';
import { getPaymentStatus, usePayment, usePurchase, type Payment } from '@/hooks/usePayment';
import { hasErrorStatus } from '@/services/api/errors';
import { createOrder } from '@/services/orders';
import { useCartStore } from '@/stores/cartStore';
import { useIsSignedIn } from '@/stores/sessionStore';
import { buildOrderRequest, isSameRequest, type Cart } from '@/utils/cart';

interface CheckoutOptions {
  cart: Cart;
  onPaid: (orderId: string) => void;
  /** The server refused the cart, and the menu and slots have been fetched again. */
  onRefused: () => void;
}

interface Checkout {
  payment: Payment;
  /** This cart was already sent, so its slot and prices are the server's to judge. */
  isSubmitted: boolean;
  /** An earlier version of the cart whose payment may still go through. */
  unconfirmedOrderId: string | undefined;
  /** Why the server refused this cart. */
  refusal: unknown;
}

/** Turns the cart into one order, however often the user retries, and pays for it. */
export function useCheckout({ cart, onPaid, onRefused }: CheckoutOptions): Checkout {
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const submission = useCartStore((state) => state.submission);
  const [refusal, setRefusal] = useState<{ cart: Cart; error: unknown }>();

  const request = cart.pickupAt ? buildOrderRequest(cart, cart.pickupAt) : null;
  const isUnchanged = Boolean(request && submission && isSameRequest(submission.request, request));
  const orderId = isSignedIn ? submission?.orderId : undefined;
  const submittedOrder = usePurchase('order', orderId);
  // An order that could not be fetched may be paid, too.
  const mayBePaid = !submittedOrder.data || getPaymentStatus(submittedOrder.data) === 'confirming';

  async function submitCart({ isRestart }: { isRestart: boolean }): Promise<string> {
    if (!request) throw new Error('cart.pickupAt must be set before paying');
    const { startSubmission, setSubmittedOrderId, discardSubmission } = useCartStore.getState();
    if (isRestart) discardSubmission();
    else if (isUnchanged && orderId) return orderId;

    try {
      const order = await createOrder(request, startSubmission(request));
      setSubmittedOrderId(order.id);
      return order.id;
    } catch (error) {
      // After any other failure the order may exist, so the key is kept.
      if (hasErrorStatus(error, 409) || hasErrorStatus(error, 422)) {
        discardSubmission();
        await queryClient.invalidateQueries({ queryKey: getOrderingKey(cart.restaurantId) });
        setRefusal({ cart, error });
        onRefused();
      }
      throw error;
    }
  }

  const payment = usePayment({
    kind: 'order',
    purchaseId: isUnchanged ? orderId : undefined,
    createPurchase: submitCart,
    onPaid: (order) => {
      queryClient.setQueryData(getOrderKey(order.id), order);
      onPaid(order.id);
    },
  });

  return {
    payment,
    isSubmitted: isUnchanged && payment.status !== 'closed',
    unconfirmedOrderId: !isUnchanged && mayBePaid ? orderId : undefined,
    refusal: refusal?.cart === cart ? refusal.error : null,
  };
}
