import * as Location from 'expo-location';

import {
  POSITION_TIMEOUT_MS,
  type LocationAdapter,
  type PositionResult,
} from '@/adapters/location/location';
import { toPermissionState } from '@/adapters/permission/toPermissionState';

const LAST_POSITION_LIMITS = { maxAge: 2 * 60_000, requiredAccuracy: 500 };

async function readPosition(): Promise<PositionResult> {
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'servicesDisabled' };
  const { coords } =
    (await Location.getLastKnownPositionAsync(LAST_POSITION_LIMITS)) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Android would otherwise repeat its location accuracy dialog on every read.
      mayShowUserSettingsDialog: false,
    }));
  return { status: 'found', coordinate: { lat: coords.latitude, lng: coords.longitude } };
}

// expo-location has no timeout option, and indoors a read can stay pending indefinitely.
function getPosition(): Promise<PositionResult> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ status: 'timeout' }), POSITION_TIMEOUT_MS);
    readPosition()
      .then(resolve, () => resolve({ status: 'unavailable' }))
      .finally(() => clearTimeout(timer));
  });
}

export const deviceLocation: LocationAdapter = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermissionState),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionState),
  getPosition,
};
