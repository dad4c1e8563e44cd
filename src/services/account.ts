import { api, unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import type { Session, User } from '@/stores/sessionStore';

export type DeletionPreview = Schemas['DeletionPreview'];

export async function requestSignInCode(email: string): Promise<void> {
  await unwrapResponse(api.POST('/auth/request-code', { body: { email } }));
}

export function verifySignInCode(body: Schemas['CodeVerification']): Promise<Session> {
  return unwrapResponse(api.POST('/auth/verify', { body }));
}

export async function revokeSession(): Promise<void> {
  await unwrapResponse(api.POST('/auth/sign-out'));
}

export function fetchCurrentUser(signal: AbortSignal): Promise<User> {
  return unwrapResponse(api.GET('/me', { signal }));
}

export function updateProfile(body: Schemas['ProfileUpdate']): Promise<User> {
  return unwrapResponse(api.PATCH('/me', { body }));
}

export function fetchDeletionPreview(signal: AbortSignal): Promise<DeletionPreview> {
  return unwrapResponse(api.GET('/me/deletion-preview', { signal }));
}

export async function deleteAccount(): Promise<void> {
  await unwrapResponse(api.DELETE('/me'));
}
