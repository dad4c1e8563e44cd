import { useState } from 'react';
import { Platform } from 'react-native';

import type { MapRegion } from '@/adapters/map/map';
import { useIsScreenActive } from '@/adapters/useIsScreenActive';

interface NativeMapInstance {
  key: number;
  /** Where the previous instance was left. Undefined for the first one. */
  region?: MapRegion;
}

/**
 * Replaces Android's map each time its screen becomes active again. While that map is paused or
 * detached, react-native-maps 1.27 loses track of marker changes, and stale markers stay on it.
 */
export function useNativeMapInstance(settledRegion: MapRegion | undefined): NativeMapInstance {
  const isActive = useIsScreenActive();
  const [wasActive, setWasActive] = useState(isActive);
  const [instance, setInstance] = useState<NativeMapInstance>({ key: 0 });

  if (isActive !== wasActive) {
    setWasActive(isActive);
    if (isActive && Platform.OS === 'android') {
      setInstance({ key: instance.key + 1, region: settledRegion });
    }
  }
  return instance;
}
