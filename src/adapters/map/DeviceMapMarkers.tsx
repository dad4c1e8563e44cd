import { useState, type ReactElement } from 'react';

import { DeviceMapMarker } from '@/adapters/map/DeviceMapMarker';
import type { MapMarker } from '@/adapters/map/map';

interface DeviceMapMarkersProps {
  markers: MapMarker[];
  country: string;
  onMarkerPress: (markerId: string) => void;
}

function getMarkerKey({ id, contentKey }: MapMarker): string {
  return `${id}:${contentKey}`;
}

/** Returns `markers` with the mounted ones first, in the order that they were mounted. */
function useMountOrder(markers: MapMarker[]): MapMarker[] {
  const [mountedKeys, setMountedKeys] = useState<string[]>([]);
  const markersByKey = new Map(markers.map((marker) => [getMarkerKey(marker), marker]));
  const keys = [...new Set([...mountedKeys, ...markersByKey.keys()])].filter((key) =>
    markersByKey.has(key)
  );
  if (keys.join() !== mountedKeys.join()) setMountedKeys(keys);
  return keys.map((key) => markersByKey.get(key)!);
}

/**
 * Only ever removes and appends native markers. On Android, react-native-maps 1.27 overwrites its
 * reference to a marker when another is inserted before it, and can then never remove it.
 */
export function DeviceMapMarkers({
  markers,
  country,
  onMarkerPress,
}: DeviceMapMarkersProps): ReactElement[] {
  const unselectedMarkers = useMountOrder(markers.filter(({ isSelected }) => !isSelected));
  const selectedMarkers = markers.filter(({ isSelected }) => isSelected);
  // A selected marker's zIndex sorts it last, so its key remounts it after each appended marker.
  const lastKey = unselectedMarkers.map(getMarkerKey).at(-1);

  return [...unselectedMarkers, ...selectedMarkers].map((marker) => (
    <DeviceMapMarker
      key={marker.isSelected ? `${getMarkerKey(marker)}:${lastKey}` : getMarkerKey(marker)}
      marker={marker}
      country={country}
      onPress={() => onMarkerPress(marker.id)}
    />
  ));
}
