import type { DevicePermission } from '@/adapters/permission/permission';

/** A position in WGS-84 degrees. */
export interface Coordinate {
  lat: number;
  lng: number;
}

export type PositionResult =
  | { status: 'found'; coordinate: Coordinate }
  | { status: 'servicesDisabled' | 'timeout' | 'unavailable' };

export const POSITION_TIMEOUT_MS = 10_000;

export interface LocationAdapter extends DevicePermission {
  /** Call it once permission is granted. Resolves within POSITION_TIMEOUT_MS; never rejects. */
  getPosition(): Promise<PositionResult>;
}
