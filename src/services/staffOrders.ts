import { api, unwrapResponse } from '@/services/api/client';
import type { Page, Schemas } from '@/services/api/types';

export type StaffOrder = Schemas['StaffOrderResponse'];
export type StaffPayment = Schemas['StaffPaymentResponse'];
export type StaffRefund = Schemas['StaffRefundResponse'];
export type FailingRefund = Schemas['FailingRefundResponse'];

export function fetchStaffOrders(
  query: { number?: number; cursor?: string },
  signal: AbortSignal
): Promise<Page<StaffOrder>> {
  return unwrapResponse(api.GET('/staff/orders', { params: { query }, signal }));
}

export function fetchStaffOrder(orderId: string, signal: AbortSignal): Promise<StaffOrder> {
  const params = { path: { order_id: orderId } };
  return unwrapResponse(api.GET('/staff/orders/{order_id}', { params, signal }));
}

export function fetchFailingRefunds(
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<FailingRefund>> {
  const params = { query: { cursor } };
  return unwrapResponse(api.GET('/staff/refunds/failing', { params, signal }));
}

/** If the provider refuses again, the result's `state` is still `pending`. */
export function retryRefund(refundId: string): Promise<StaffRefund> {
  const params = { path: { refund_id: refundId } };
  return unwrapResponse(api.POST('/staff/refunds/{refund_id}/retry', { params }));
}
