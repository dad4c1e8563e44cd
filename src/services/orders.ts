import { api, unwrapResponse } from '@/services/api/client';
import type { Page, Schemas } from '@/services/api/types';

export type Order = Schemas['OrderResponse'];
export type OrderRequest = Schemas['OrderCreation'];
export type OrderGroup = 'active' | 'past';

/** The same `idempotencyKey` and `body` always return the same order. */
export function createOrder(body: OrderRequest, idempotencyKey: string): Promise<Order> {
  const params = { header: { 'Idempotency-Key': idempotencyKey } };
  return unwrapResponse(api.POST('/orders', { params, body }));
}

export function fetchOrder(id: string, signal: AbortSignal): Promise<Order> {
  const params = { path: { order_id: id } };
  return unwrapResponse(api.GET('/orders/{order_id}', { params, signal }));
}

export function fetchOrders(
  query: { group: OrderGroup; cursor?: string },
  signal: AbortSignal
): Promise<Page<Order>> {
  return unwrapResponse(api.GET('/orders', { params: { query }, signal }));
}

export function cancelOrder(id: string): Promise<Order> {
  const params = { path: { order_id: id } };
  return unwrapResponse(api.POST('/orders/{order_id}/cancel', { params }));
}
