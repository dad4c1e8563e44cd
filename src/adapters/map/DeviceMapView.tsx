import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { type MapPressEvent, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { DeviceMapMarkers } from '@/adapters/map/DeviceMapMarkers';
import type { MapRegion, MapViewProps } from '@/adapters/map/map';
import {
  fromNativeCoordinate,
  fromNativeRegion,
  toNativeRegion,
} from '@/adapters/map/nativeGeometry';
import { useNativeMapInstance } from '@/adapters/map/useNativeMapInstance';

const MOVE_DURATION_MS = 350;
// On iOS the map can report a marker's tap too, once its double-tap recognizer has timed out.
const DUPLICATE_PRESS_INTERVAL_MS = 500;
// The provider's own restaurants would be mistaken for listed ones. Android needs a style for this.
const HIDDEN_POI_STYLE = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];

export function DeviceMapView({
  ref,
  accessibilityLabel,
  country,
  initialRegion,
  markers,
  isStatic = false,
  showsUserPosition = false,
  onMarkerPress,
  onPress,
  onRegionSettle,
  style,
}: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const markerPressTimeRef = useRef(-Infinity);
  const moveDuration = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const [settledRegion, setSettledRegion] = useState<MapRegion>();
  const instance = useNativeMapInstance(settledRegion);
  const [readyKey, setReadyKey] = useState<number>();
  const isReady = readyKey === instance.key;
  // Android discards a move that is requested before the map is ready, so moves go through state.
  const [requestedRegion, setRequestedRegion] = useState<MapRegion | null>(null);
  const appliedRegionRef = useRef<MapRegion | null>(null);

  useImperativeHandle(ref, () => ({ moveToRegion: (region) => setRequestedRegion({ ...region }) }));

  useEffect(() => {
    if (!isReady || !requestedRegion || requestedRegion === appliedRegionRef.current) return;
    appliedRegionRef.current = requestedRegion;
    mapRef.current?.animateToRegion(toNativeRegion(requestedRegion, country), moveDuration);
  }, [isReady, requestedRegion, country, moveDuration]);

  function handleMapPress({ nativeEvent }: MapPressEvent): void {
    if (Date.now() - markerPressTimeRef.current < DUPLICATE_PRESS_INTERVAL_MS) return;
    onPress?.(fromNativeCoordinate(nativeEvent.coordinate, country));
  }

  function handleRegionSettle(nativeRegion: Region): void {
    const region = fromNativeRegion(nativeRegion, country);
    setSettledRegion(region);
    onRegionSettle?.(region);
  }

  return (
    <View
      style={[style, isStatic && styles.static]}
      accessible={isStatic}
      accessibilityRole={isStatic ? 'image' : undefined}
      accessibilityLabel={accessibilityLabel}
    >
      <NativeMapView
        key={instance.key}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        importantForAccessibility={isStatic ? 'no-hide-descendants' : 'auto'}
        initialRegion={toNativeRegion(instance.region ?? initialRegion, country)}
        region={isStatic ? toNativeRegion(initialRegion, country) : undefined}
        liteMode={isStatic}
        userInterfaceStyle="light"
        customMapStyle={HIDDEN_POI_STYLE}
        showsPointsOfInterests={false}
        poiClickEnabled={false}
        showsIndoors={false}
        showsUserLocation={showsUserPosition}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        // A region describes only a map that is flat and north-up.
        rotateEnabled={false}
        pitchEnabled={false}
        onMapReady={() => setReadyKey(instance.key)}
        onPress={handleMapPress}
        onRegionChangeComplete={handleRegionSettle}
      >
        <DeviceMapMarkers
          markers={markers}
          country={country}
          onMarkerPress={(markerId) => {
            markerPressTimeRef.current = Date.now();
            onMarkerPress?.(markerId);
          }}
        />
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  static: { pointerEvents: 'none' },
});
