import { api, FILE_TRANSFER_TIMEOUT_MS, unwrapResponse } from '@/services/api/client';
import { createMultipartOptions } from '@/services/api/multipart';
import type { Page, Schemas } from '@/services/api/types';

export type StaffRegistration = Schemas['StaffRegistrationResponse'];
export type AdvanceRequest = Schemas['AdvanceRequest'];

export interface RegistrationFilter {
  /** A registration number, or part of a name. */
  q: string;
  serviceType: Schemas['ServiceType'] | null;
  state: Schemas['RegistrationState'] | null;
}

export function searchRegistrations(
  query: RegistrationFilter & { cursor?: string },
  signal: AbortSignal
): Promise<Page<StaffRegistration>> {
  return unwrapResponse(api.GET('/staff/registrations', { params: { query }, signal }));
}

export function fetchFarmList(query: RegistrationFilter): Promise<ArrayBuffer> {
  return unwrapResponse(
    api.GET('/staff/registrations/export', {
      params: { query },
      parseAs: 'arrayBuffer',
      // Decompression removes Content-Length, by which the client detects a truncated file.
      headers: { 'Accept-Encoding': 'identity' },
      timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
    })
  );
}

export function fetchStaffRegistration(
  id: string,
  signal: AbortSignal
): Promise<StaffRegistration> {
  const params = { path: { registration_id: id } };
  return unwrapResponse(api.GET('/staff/registrations/{registration_id}', { params, signal }));
}

export async function advanceRegistrations(body: AdvanceRequest): Promise<void> {
  await unwrapResponse(api.POST('/staff/registrations/advance', { body }));
}

export function rescheduleRegistration(
  id: string,
  scheduledDate: string
): Promise<StaffRegistration> {
  return unwrapResponse(
    api.PUT('/staff/registrations/{registration_id}/schedule', {
      params: { path: { registration_id: id } },
      body: { scheduledDate },
    })
  );
}

export function cancelRegistrationAsStaff(id: string, reason: string): Promise<StaffRegistration> {
  return unwrapResponse(
    api.POST('/staff/registrations/{registration_id}/cancel', {
      params: { path: { registration_id: id } },
      body: { reason },
    })
  );
}

export function setProofNote(id: string, proofNote: string): Promise<StaffRegistration> {
  return unwrapResponse(
    api.PUT('/staff/registrations/{registration_id}/proof-note', {
      params: { path: { registration_id: id } },
      body: { proofNote },
    })
  );
}

export function addProofPhoto(id: string, photo: Blob): Promise<StaffRegistration> {
  return unwrapResponse(
    api.POST('/staff/registrations/{registration_id}/proof', {
      params: { path: { registration_id: id } },
      ...createMultipartOptions({ photos: [photo] }),
    })
  );
}

export function removeProofPhoto(id: string, photoId: string): Promise<StaffRegistration> {
  return unwrapResponse(
    api.DELETE('/staff/registrations/{registration_id}/proof/{photo_id}', {
      params: { path: { registration_id: id, photo_id: photoId } },
    })
  );
}
