import type { Coordinate } from '@/adapters/location/location';
import { api, unwrapResponse } from '@/services/api/client';
import { createMultipartOptions } from '@/services/api/multipart';
import type { Page, Schemas } from '@/services/api/types';
import type { CountryCode } from '@/utils/countries';

export type StaffRestaurant = Schemas['StaffRestaurantResponse'];
export type RestaurantAction = 'verify' | 'archive' | 'restore';
export type Timezone = Schemas['TimezoneResponse'];

export interface StaffRestaurantFilters {
  q: string;
  country?: CountryCode;
  isPartner?: boolean;
  isArchived?: boolean;
  certificates?: 'due';
}

export interface DuplicateParameters extends Coordinate {
  name: string;
  /** The restaurant being edited. */
  excludeId?: string;
}

export function fetchStaffRestaurants(
  query: StaffRestaurantFilters & { cursor?: string },
  signal: AbortSignal
): Promise<Page<StaffRestaurant>> {
  return unwrapResponse(api.GET('/staff/restaurants', { params: { query }, signal }));
}

export function fetchStaffRestaurant(id: string, signal?: AbortSignal): Promise<StaffRestaurant> {
  const params = { path: { restaurant_id: id } };
  return unwrapResponse(api.GET('/staff/restaurants/{restaurant_id}', { params, signal }));
}

export function fetchLikelyDuplicates(
  query: DuplicateParameters,
  signal: AbortSignal
): Promise<Page<StaffRestaurant>> {
  return unwrapResponse(api.GET('/staff/restaurants/duplicates', { params: { query }, signal }));
}

export function fetchTimezones(country: CountryCode, signal: AbortSignal): Promise<Page<Timezone>> {
  return unwrapResponse(api.GET('/staff/timezones', { params: { query: { country } }, signal }));
}

export function createRestaurant(body: Schemas['RestaurantCreation']): Promise<StaffRestaurant> {
  return unwrapResponse(api.POST('/staff/restaurants', { body }));
}

export function updateRestaurant(
  id: string,
  body: Schemas['RestaurantUpdate']
): Promise<StaffRestaurant> {
  const params = { path: { restaurant_id: id } };
  return unwrapResponse(api.PUT('/staff/restaurants/{restaurant_id}', { params, body }));
}

/** Replaces the photo, or removes it when `photo` is null. */
export function setRestaurantPhoto(id: string, photo: Blob | null): Promise<StaffRestaurant> {
  const path = '/staff/restaurants/{restaurant_id}/photo';
  const params = { path: { restaurant_id: id } };
  if (!photo) return unwrapResponse(api.DELETE(path, { params }));

  return unwrapResponse(api.PUT(path, { params, ...createMultipartOptions({ photo }) }));
}

export function applyRestaurantAction(
  id: string,
  action: RestaurantAction
): Promise<StaffRestaurant> {
  const params = { path: { restaurant_id: id } };
  return unwrapResponse(api.POST(`/staff/restaurants/{restaurant_id}/${action}`, { params }));
}
