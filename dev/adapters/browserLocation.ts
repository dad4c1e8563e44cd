import {
  POSITION_TIMEOUT_MS,
  type LocationAdapter,
  type PositionResult,
} from '@/adapters/location/location';

const PERMISSION_STATES = {
  prompt: 'undetermined',
  granted: 'granted',
  denied: 'blocked',
} as const;

function readGeolocation(): Promise<GeolocationPosition | GeolocationPositionError> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(resolve, resolve, { timeout: POSITION_TIMEOUT_MS })
  );
}

/** The browser's geolocation, which Playwright sets with grantPermissions and setGeolocation. */
export const browserLocation: LocationAdapter = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return PERMISSION_STATES[state];
  },
  async requestPermission() {
    const result = await readGeolocation();
    return 'code' in result && result.code === result.PERMISSION_DENIED ? 'blocked' : 'granted';
  },
  async getPosition(): Promise<PositionResult> {
    const result = await readGeolocation();
    if ('code' in result) {
      return { status: result.code === result.TIMEOUT ? 'timeout' : 'unavailable' };
    }
    const { latitude, longitude } = result.coords;
    return { status: 'found', coordinate: { lat: latitude, lng: longitude } };
  },
};
