import { api, unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

export type PaymentIntent = Schemas['IntentResponse'];
export type Refund = Schemas['RefundResponse'];
export type Purchase = Schemas['OrderResponse'] | Schemas['RegistrationResponse'];
export type PurchaseKind = Schemas['InvoiceKind'];

export interface PurchaseReference {
  kind: PurchaseKind;
  id: string;
}

export function createPaymentIntent({ kind, id }: PurchaseReference): Promise<PaymentIntent> {
  const body = kind === 'order' ? { orderId: id } : { registrationId: id };
  return unwrapResponse(api.POST('/payments/intents', { body }));
}

export function fetchPurchase(
  { kind, id }: PurchaseReference,
  signal: AbortSignal
): Promise<Purchase> {
  return unwrapResponse<Purchase>(
    kind === 'order'
      ? api.GET('/orders/{order_id}', { params: { path: { order_id: id } }, signal })
      : api.GET('/registrations/{registration_id}', {
          params: { path: { registration_id: id } },
          signal,
        })
  );
}

export async function fetchPaymentAvailability(signal: AbortSignal): Promise<boolean> {
  const health = await unwrapResponse(api.GET('/health', { signal }));
  return health.arePaymentsAvailable;
}

export function isRefundOwed({ payment }: Pick<Purchase, 'payment'>): boolean {
  return payment.refunds.some((refund) => refund.state === 'pending');
}
