import { api, unwrapResponse } from '@/services/api/client';
import type { Page, Schemas } from '@/services/api/types';

export type Registration = Schemas['RegistrationResponse'];
export type RegistrationRequest = Schemas['RegistrationRequest'] & { expectedTotalCents: number };
export type RegistrationState = Schemas['RegistrationState'];

export function createRegistration(
  body: RegistrationRequest,
  idempotencyKey: string
): Promise<Registration> {
  const params = { header: { 'Idempotency-Key': idempotencyKey } };
  return unwrapResponse(api.POST('/registrations', { params, body }));
}

export function fetchRegistrations(
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<Registration>> {
  return unwrapResponse(api.GET('/registrations', { params: { query: { cursor } }, signal }));
}

export function fetchRegistration(id: string, signal: AbortSignal): Promise<Registration> {
  const params = { path: { registration_id: id } };
  return unwrapResponse(api.GET('/registrations/{registration_id}', { params, signal }));
}

export function cancelRegistration(id: string): Promise<Registration> {
  const params = { path: { registration_id: id } };
  return unwrapResponse(api.POST('/registrations/{registration_id}/cancel', { params }));
}
