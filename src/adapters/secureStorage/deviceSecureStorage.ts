import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '@/adapters/secureStorage/secureStorage';

// Readable when iOS launches the app on a locked device, and never restored to another device.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecureStorage: SecureStorage = {
  // A corrupt Android keystore rejects every read, which must not prevent the app from starting.
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS).catch(() => null),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
