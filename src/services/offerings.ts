import { api, unwrapResponse } from '@/services/api/client';
import type { Page, Schemas } from '@/services/api/types';

export type Offering = Schemas['OfferingResponse'];
export type OfferingFields = Schemas['OfferingFields'];
export type ServiceType = Schemas['ServiceType'];
export type Animal = Schemas['Animal'];

const MAX_PAGE_SIZE = 50;

/** Reads every page, because a service's card and form show all of its offerings together. */
export async function fetchActiveOfferings(signal: AbortSignal): Promise<Offering[]> {
  const offerings: Offering[] = [];
  let cursor: string | null = null;
  do {
    const query = { cursor, limit: MAX_PAGE_SIZE };
    const page: Page<Offering> = await unwrapResponse(
      api.GET('/offerings', { params: { query }, signal })
    );
    offerings.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return offerings;
}

export function fetchStaffOfferings(
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<Offering>> {
  return unwrapResponse(api.GET('/staff/offerings', { params: { query: { cursor } }, signal }));
}

export function fetchStaffOffering(id: string, signal?: AbortSignal): Promise<Offering> {
  const params = { path: { offering_id: id } };
  return unwrapResponse(api.GET('/staff/offerings/{offering_id}', { params, signal }));
}

export function createOffering(body: OfferingFields): Promise<Offering> {
  return unwrapResponse(api.POST('/staff/offerings', { body }));
}

export function updateOffering(id: string, body: Schemas['OfferingUpdate']): Promise<Offering> {
  const params = { path: { offering_id: id } };
  return unwrapResponse(api.PUT('/staff/offerings/{offering_id}', { params, body }));
}
