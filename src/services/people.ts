import { api, unwrapResponse } from '@/services/api/client';
import type { Page, Schemas } from '@/services/api/types';

export type Person = Schemas['StaffUserResponse'];
export type RoleAssignment = Schemas['RoleAssignment'];

/** Searches by part of an email address. An empty `q` lists partners and staff. */
export function searchPeople(
  query: { q: string; cursor?: string },
  signal: AbortSignal
): Promise<Page<Person>> {
  return unwrapResponse(api.GET('/staff/users', { params: { query }, signal }));
}

export function fetchPerson(id: string, signal: AbortSignal): Promise<Person> {
  const params = { path: { user_id: id } };
  return unwrapResponse(api.GET('/staff/users/{user_id}', { params, signal }));
}

export function assignRole(id: string, body: RoleAssignment): Promise<Person> {
  const params = { path: { user_id: id } };
  return unwrapResponse(api.PUT('/staff/users/{user_id}/role', { params, body }));
}
