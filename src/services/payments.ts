import { api, unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { fetchOrder } from '@/services/orders';
import { fetchRegistration } from '@/services/registrations';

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
  return kind === 'order' ? fetchOrder(id, signal) : fetchRegistration(id, signal);
}

export async function fetchPaymentAvailability(signal: AbortSignal): Promise<boolean> {
  const health = await unwrapResponse(api.GET('/health', { signal }));
  return health.arePaymentsAvailable;
}

export function isRefundOwed({ payment }: Pick<Purchase, 'payment'>): boolean {
  return payment.refunds.some((refund) => refund.state === 'pending');
}
