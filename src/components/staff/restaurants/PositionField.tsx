import { useEffect, useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import type { Coordinate } from '@/adapters/location/location';
import type { MapRegion, MapViewHandle } from '@/adapters/map/map';
import { createRegion } from '@/adapters/map/mapRegion';
import { Icon, TextField } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { RestaurantFormControl } from '@/schemas/restaurant';
import { COLORS, MIN_TOUCH_SIZE, OUTLINE, RADII, SPACING } from '@/theme';
import { formatCoordinate, parseCoordinate } from '@/utils/coordinateText';
import { COUNTRIES, type CountryCode } from '@/utils/countries';

interface PositionFieldProps {
  control: RestaurantFormControl;
  country: CountryCode;
}

const STREET_SPAN_DEGREES = 0.003;
const SINGAPORE_SPAN_DEGREES = 0.3;
const COUNTRY_SPAN_DEGREES = 20;

function getInitialRegion(coordinate: Coordinate | null, country: CountryCode): MapRegion {
  if (coordinate) return createRegion(coordinate, STREET_SPAN_DEGREES);
  const span = country === 'SG' ? SINGAPORE_SPAN_DEGREES : COUNTRY_SPAN_DEGREES;
  return createRegion(COUNTRIES[country].center, span);
}

/** A map with a draggable pin, and the same position as text. */
export function PositionField({ control, country }: PositionFieldProps): ReactElement {
  const { MapView } = useAdapters();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'position' });
  const mapRef = useRef<MapViewHandle>(null);
  const coordinate = parseCoordinate(value);

  // The map follows typed coordinates, but keeps its zoom when the pin was set on it.
  const pinnedTextRef = useRef(value);
  const settledText = useDebouncedValue(value);
  useEffect(() => {
    const target = parseCoordinate(settledText);
    if (!target || settledText === pinnedTextRef.current) return;
    pinnedTextRef.current = settledText;
    mapRef.current?.moveToRegion(createRegion(target, STREET_SPAN_DEGREES));
  }, [settledText]);

  function movePin(target: Coordinate): void {
    pinnedTextRef.current = formatCoordinate(target);
    onChange(pinnedTextRef.current);
  }

  const pin = (
    <View style={styles.pin}>
      <Icon name="move" size={22} tone="inverse" />
    </View>
  );

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label="Position"
        placeholder="Latitude, longitude"
        hint={
          coordinate
            ? 'Hold and drag the pin to the entrance, or tap the map.'
            : 'Paste the coordinates, or zoom in and tap the map.'
        }
        error={error?.message}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
      />
      <MapView
        ref={mapRef}
        accessibilityLabel="Position map"
        country={country}
        initialRegion={getInitialRegion(coordinate, country)}
        markers={
          coordinate
            ? [{ id: 'pin', label: 'Restaurant pin', coordinate, content: pin, onDragEnd: movePin }]
            : []
        }
        onPress={movePin}
        style={styles.map}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  map: { ...OUTLINE, height: 220, overflow: 'hidden', borderRadius: RADII.card },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderWidth: 3,
    borderColor: COLORS.surface,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.primary,
  },
});
