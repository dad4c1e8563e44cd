import * as SecureStore from 'expo-secure-store';

import { deviceSecureStorage } from '@/adapters/secureStorage/deviceSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const secureStore = jest.mocked(SecureStore);

test('stores a value for this device only', async () => {
  await deviceSecureStorage.setItem('token', 'secret');

  expect(secureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('reads a stored value', async () => {
  secureStore.getItemAsync.mockResolvedValueOnce('secret');

  expect(await deviceSecureStorage.getItem('token')).toBe('secret');
});

test('treats a value that cannot be decrypted as missing', async () => {
  secureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));

  expect(await deviceSecureStorage.getItem('token')).toBeNull();
});

test('rejects when a write fails', async () => {
  secureStore.setItemAsync.mockRejectedValueOnce(new Error('Keystore unavailable'));

  await expect(deviceSecureStorage.setItem('token', 'secret')).rejects.toThrow('Keystore');
});

test('rejects when a removal fails', async () => {
  secureStore.deleteItemAsync.mockRejectedValueOnce(new Error('Keystore unavailable'));

  await expect(deviceSecureStorage.removeItem('token')).rejects.toThrow('Keystore');
});
