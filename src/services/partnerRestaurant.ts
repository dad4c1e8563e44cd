import { api, unwrapResponse } from '@/services/api/client';
import type { Restaurant } from '@/services/restaurants';
import type { WeeklyHours } from '@/utils/hours';

export function fetchPartnerRestaurant(signal: AbortSignal): Promise<Restaurant> {
  return unwrapResponse(api.GET('/partner/restaurant', { signal }));
}

export function setAcceptingOrders(acceptingOrders: boolean): Promise<Restaurant> {
  return unwrapResponse(
    api.PUT('/partner/restaurant/accepting-orders', { body: { acceptingOrders } })
  );
}

export function setPartnerHours(hours: WeeklyHours): Promise<Restaurant> {
  return unwrapResponse(api.PUT('/partner/restaurant/hours', { body: { hours } }));
}
