import { api, unwrapResponse } from '@/services/api/client';
import type { Page, Schemas } from '@/services/api/types';

export type PartnerOrder = Schemas['PartnerOrderResponse'];
export type ConsoleGroup = Schemas['ConsoleGroup'];
export type ConsoleSummary = Schemas['ConsoleSummary'];

export type OrderAction = { order: PartnerOrder } & (
  | { type: 'accept' | 'ready' }
  | { type: 'reject' | 'cancel'; reason: string }
  | { type: 'collect'; pickupCode: string }
);

export function fetchPartnerOrders(
  query: { group: ConsoleGroup; cursor?: string },
  signal: AbortSignal
): Promise<Page<PartnerOrder>> {
  return unwrapResponse(api.GET('/partner/orders', { params: { query }, signal }));
}

export function fetchConsoleSummary(signal: AbortSignal): Promise<ConsoleSummary> {
  return unwrapResponse(api.GET('/partner/orders/summary', { signal }));
}

export function sendOrderAction(action: OrderAction): Promise<PartnerOrder> {
  const params = { path: { order_id: action.order.id } };
  switch (action.type) {
    case 'accept':
    case 'ready':
      return unwrapResponse(api.POST(`/partner/orders/{order_id}/${action.type}`, { params }));
    case 'reject':
    case 'cancel': {
      const body = { reason: action.reason };
      return unwrapResponse(
        api.POST(`/partner/orders/{order_id}/${action.type}`, { params, body })
      );
    }
    case 'collect': {
      const body = { pickupCode: action.pickupCode };
      return unwrapResponse(api.POST('/partner/orders/{order_id}/collect', { params, body }));
    }
  }
}
