import type { PermissionResponse } from 'expo';

import type { PermissionState } from '@/adapters/permission/permission';

export function toPermissionState(response: PermissionResponse): PermissionState {
  if (response.granted) return 'granted';
  if (!response.canAskAgain) return 'blocked';
  return response.status === 'denied' ? 'denied' : 'undetermined';
}
