import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '@/adapters/map/map';
import { fromNativeCoordinate, toNativeCoordinate } from '@/adapters/map/nativeGeometry';

interface DeviceMapMarkerProps {
  marker: MapMarker;
  country: string;
  onPress: () => void;
}

const VIEW_TRACKING_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function DeviceMapMarker({ marker, country, onPress }: DeviceMapMarkerProps): ReactElement {
  // Android redraws a tracked marker's bitmap, so tracking stops once the content has been drawn.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), VIEW_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      identifier={marker.id}
      accessibilityLabel={marker.label}
      coordinate={toNativeCoordinate(marker.coordinate, country)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.isSelected ? 1 : 0}
      tracksViewChanges={isTracking}
      draggable={marker.onDragEnd !== undefined}
      onDragEnd={({ nativeEvent }) =>
        marker.onDragEnd?.(fromNativeCoordinate(nativeEvent.coordinate, country))
      }
      onPress={onPress}
    >
      {/* The native marker takes its size from its first child, which must not be flattened. */}
      <View
        collapsable={false}
        accessible
        accessibilityRole="button"
        accessibilityLabel={marker.label}
        onAccessibilityTap={onPress}
      >
        {marker.content}
      </View>
    </Marker>
  );
}
