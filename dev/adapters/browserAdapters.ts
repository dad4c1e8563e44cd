import type { Adapters } from '@/adapters/adapters';

import { browserSecureStorage } from './browserSecureStorage';

export const browserAdapters: Adapters = {
  secureStorage: browserSecureStorage,
};
