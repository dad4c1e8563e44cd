import type { Schemas } from '@/services/api/types';

import { buildRestaurant } from './restaurants';

type Order = Schemas['OrderResponse'];

export const TEST_INTENT: Schemas['IntentResponse'] = {
  id: 'intent-1',
  checkoutUrl: 'https://pay.dulang.test/intent-1',
  amountCents: 1300,
  currency: 'SGD',
};

export function buildPaymentSummary(
  state: Schemas['PaymentState'] | null,
  refunds: Schemas['RefundResponse'][] = []
): Schemas['PaymentSummary'] {
  return { state, dueAt: '2027-01-04T04:14:00Z', refunds };
}

export function buildRefund(
  overrides: Partial<Schemas['RefundResponse']> = {}
): Schemas['RefundResponse'] {
  return {
    id: 'refund-1',
    state: 'pending',
    reason: 'cancelled',
    amountCents: 1300,
    currency: 'SGD',
    createdAt: '2027-01-04T04:19:00Z',
    refundedAt: null,
    ...overrides,
  };
}

/** A paid order of 2 × S$6.50. */
export function buildOrder(overrides: Partial<Order> = {}): Order {
  return {
    id: 'order-1',
    number: 1042,
    restaurantId: 'restaurant-1',
    restaurant: buildRestaurant({ isPartner: true, acceptingOrders: true, acceptsPreOrders: true }),
    state: 'paid',
    items: [
      { menuItemId: 'item-1', name: 'Nasi lemak ayam', qty: 2, unitPriceCents: 650, note: '' },
    ],
    totalCents: 1300,
    currency: 'SGD',
    pickupAt: '2027-01-04T04:30:00Z',
    pickupCode: '048213',
    acceptBy: '2027-01-04T04:19:00Z',
    rejectReason: null,
    cancellationCause: null,
    timeline: [
      { state: 'pending_payment', createdAt: '2027-01-04T04:04:00Z' },
      { state: 'paid', createdAt: '2027-01-04T04:04:00Z' },
    ],
    createdAt: '2027-01-04T04:04:00Z',
    isOverdue: false,
    utcOffsetMinutes: 480,
    payment: buildPaymentSummary('succeeded'),
    paymentRef: 'intent-1',
    ...overrides,
  };
}
