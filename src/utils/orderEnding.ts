import type { Schemas } from '@/services/api/types';

type EndingFields = Pick<
  Schemas['PartnerOrderResponse'],
  'state' | 'rejectReason' | 'cancellationCause'
>;

/** Tells a partner or staff why an order ended uncollected. Undefined for any other order. */
export function describeOrderEnding(order: EndingFields): string | undefined {
  if (order.state === 'expired') return 'Not accepted within 15 minutes';
  if (order.state === 'rejected') return `Reason: ${order.rejectReason}`;
  switch (order.cancellationCause) {
    case 'restaurant':
      return `Cancelled by the restaurant: ${order.rejectReason}`;
    case 'customer':
      return 'Cancelled by the customer';
    case 'payment_timeout':
      return 'Not paid within 10 minutes';
    case null:
      return undefined;
  }
}
