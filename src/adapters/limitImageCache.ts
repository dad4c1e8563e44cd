import { Image } from 'expo-image';
import { Platform } from 'react-native';

const MAX_DISK_BYTES = 100_000_000;
const MAX_MEMORY_BYTES = 100_000_000;

/** Bounds the photo cache on iOS, where it has no size limit. Android's has a fixed one. */
export function limitImageCache(): void {
  if (Platform.OS !== 'ios') return;
  Image.configureCache({ maxDiskSize: MAX_DISK_BYTES, maxMemoryCost: MAX_MEMORY_BYTES });
}
