import type { Account } from './accounts';

/** Accepts an order through the API, and for `ready` also marks it ready. */
export async function advanceOrder({ api }: Account, orderId: string, state: 'accepted' | 'ready') {
  const params = { path: { order_id: orderId } };
  await api.POST('/partner/orders/{order_id}/accept', { params });
  if (state === 'ready') await api.POST('/partner/orders/{order_id}/ready', { params });
}
