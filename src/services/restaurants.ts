import type { Coordinate } from '@/adapters/location/location';
import type { MapRegion } from '@/adapters/map/map';
import { api, unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import type { CountryCode } from '@/utils/countries';

export type Restaurant = Schemas['RestaurantResponse'];
export type RestaurantPage = Schemas['RestaurantPage'];

export interface RestaurantFilters {
  halalType?: Schemas['HalalType'];
  cuisine?: string;
  openNow?: true;
  acceptsPreOrders?: true;
  /** In km. It requires a position. */
  radius?: number;
}

export interface SearchParameters extends RestaurantFilters, Partial<Coordinate> {
  q: string;
  country: CountryCode;
}

export function fetchRestaurant(id: string, signal: AbortSignal): Promise<Restaurant> {
  const params = { path: { restaurant_id: id } };
  return unwrapResponse(api.GET('/restaurants/{restaurant_id}', { params, signal }));
}

export function searchRestaurants(
  query: SearchParameters & Partial<MapRegion> & { cursor?: string },
  signal: AbortSignal
): Promise<RestaurantPage> {
  return unwrapResponse(api.GET('/restaurants', { params: { query }, signal }));
}

export function fetchMapMarkers(
  query: SearchParameters & MapRegion,
  signal: AbortSignal
): Promise<Schemas['MapResponse']> {
  return unwrapResponse(api.GET('/restaurants/map', { params: { query }, signal }));
}

export function fetchMatchBounds(
  query: SearchParameters,
  signal: AbortSignal
): Promise<Schemas['MatchBoundsResponse']> {
  return unwrapResponse(api.GET('/restaurants/bounds', { params: { query }, signal }));
}

export function fetchCuisines(
  country: CountryCode,
  signal: AbortSignal
): Promise<Schemas['CuisineListResponse']> {
  const params = { query: { country } };
  return unwrapResponse(api.GET('/restaurants/cuisines', { params, signal }));
}

export function fetchNearestCountry(
  query: Coordinate,
  signal: AbortSignal
): Promise<Schemas['NearestCountryResponse']> {
  return unwrapResponse(api.GET('/restaurants/nearest-country', { params: { query }, signal }));
}
