/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface DevicePermission {
  getPermission(): Promise<PermissionState>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<PermissionState>;
}
