import { api, unwrapResponse } from '@/services/api/client';
import type { User } from '@/stores/sessionStore';

export function fetchCurrentUser(signal: AbortSignal): Promise<User> {
  return unwrapResponse(api.GET('/me', { signal }));
}
