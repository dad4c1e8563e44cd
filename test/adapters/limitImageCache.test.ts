import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { limitImageCache } from '@/adapters/limitImageCache';

jest.mock('expo-image', () => ({ Image: { configureCache: jest.fn() } }));

test('limits the image cache only on iOS, since Android lacks the native function', () => {
  limitImageCache();

  const limits = { maxDiskSize: 100_000_000, maxMemoryCost: 100_000_000 };
  expect(jest.mocked(Image.configureCache).mock.calls).toEqual(
    Platform.OS === 'ios' ? [[limits]] : []
  );
});
