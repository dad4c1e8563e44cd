import { api, unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

export type Menu = Schemas['MenuResponse'];
export type MenuItem = Schemas['MenuItemResponse'];
export type PickupSlots = Schemas['PickupSlotsResponse'];

export function fetchMenu(restaurantId: string, signal?: AbortSignal): Promise<Menu> {
  const params = { path: { restaurant_id: restaurantId } };
  return unwrapResponse(api.GET('/restaurants/{restaurant_id}/menu', { params, signal }));
}

export function fetchPickupSlots(restaurantId: string, signal: AbortSignal): Promise<PickupSlots> {
  const params = { path: { restaurant_id: restaurantId } };
  return unwrapResponse(api.GET('/restaurants/{restaurant_id}/pickup-slots', { params, signal }));
}
