import * as Location from 'expo-location';

import { deviceLocation } from '@/adapters/location/deviceLocation';
import { POSITION_TIMEOUT_MS } from '@/adapters/location/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const location = jest.mocked(Location);
const POSITION = { coords: { latitude: 1.3, longitude: 103.8 } } as Location.LocationObject;
const FOUND_RESULT = { status: 'found', coordinate: { lat: 1.3, lng: 103.8 } };

beforeEach(() => {
  jest.useFakeTimers();
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.getLastKnownPositionAsync.mockResolvedValue(null);
});

test.each([
  ['undetermined', true, 'undetermined'],
  ['granted', true, 'granted'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
  const response = { status, canAskAgain, granted: status === 'granted' } as never;
  location.getForegroundPermissionsAsync.mockResolvedValue(response);
  location.requestForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await deviceLocation.getPermission()).toBe(expected);
  expect(await deviceLocation.requestPermission()).toBe(expected);
});

test('uses the last known position without waiting for a new one', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await deviceLocation.getPosition()).toEqual(FOUND_RESULT);
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('reads a new position when no recent one is known', async () => {
  location.getCurrentPositionAsync.mockResolvedValue(POSITION);

  expect(await deviceLocation.getPosition()).toEqual(FOUND_RESULT);
});

test('reports that location services are disabled', async () => {
  location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await deviceLocation.getPosition()).toEqual({ status: 'servicesDisabled' });
});

test('reports a failed read as unavailable', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Location unavailable'));

  expect(await deviceLocation.getPosition()).toEqual({ status: 'unavailable' });
});

test('times out when a read stays pending', async () => {
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = deviceLocation.getPosition();
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'timeout' });
});
