import type { PaymentStatus } from '@/hooks/usePayment';

/** What stands between the cart and its payment. */
export type CheckoutStep =
  | 'confirming'
  | 'offline'
  | 'paymentsUnavailable'
  | 'paused'
  | 'reviewChanges'
  | 'loadingSlots'
  | 'pickTime'
  | 'signIn'
  | 'pay';

interface CheckoutFacts {
  paymentStatus: PaymentStatus;
  isOnline: boolean;
  arePaymentsAvailable: boolean;
  acceptsPreOrders: boolean;
  isSubmitted: boolean;
  hasMenuChanges: boolean;
  areSlotsLoading: boolean;
  isSlotOffered: boolean;
  isSignedIn: boolean;
}

export function getCheckoutStep(facts: CheckoutFacts): CheckoutStep {
  if (facts.paymentStatus === 'confirming') return 'confirming';
  if (!facts.isOnline) return 'offline';
  if (!facts.arePaymentsAvailable) return 'paymentsUnavailable';
  if (!facts.acceptsPreOrders) return 'paused';
  // An order keeps its slot and prices, so changing them would only create a second one.
  if (!facts.isSubmitted) {
    if (facts.hasMenuChanges) return 'reviewChanges';
    if (facts.areSlotsLoading) return 'loadingSlots';
    if (!facts.isSlotOffered) return 'pickTime';
  }
  return facts.isSignedIn ? 'pay' : 'signIn';
}
