import type { Adapters } from '@/adapters/adapters';
import { deviceSecureStorage } from '@/adapters/secureStorage/deviceSecureStorage';

export const deviceAdapters: Adapters = {
  secureStorage: deviceSecureStorage,
};
