import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import { createRegion } from '@/adapters/map/mapRegion';
import { StatusPin } from '@/components/restaurants/MapPin';
import type { Restaurant } from '@/services/restaurants';
import { RADII } from '@/theme';
import type { HalalStatus } from '@/utils/halalStatus';

interface RestaurantMiniMapProps {
  restaurant: Restaurant;
  status: HalalStatus;
}

/** About 300 m. */
const SPAN_DEGREES = 0.003;

/** A static map with the restaurant's pin, for the bottom of a card. */
export function RestaurantMiniMap({ restaurant, status }: RestaurantMiniMapProps): ReactElement {
  const { MapView } = useAdapters();
  const { id, name, country, lat, lng } = restaurant;
  const coordinate = { lat, lng };
  const content = <StatusPin status={status} />;

  return (
    <MapView
      isStatic
      accessibilityLabel={`Map of ${name}`}
      country={country}
      initialRegion={createRegion(coordinate, SPAN_DEGREES)}
      markers={[{ id, coordinate, label: name, content, contentKey: status }]}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: {
    height: 124,
    overflow: 'hidden',
    borderBottomLeftRadius: RADII.card - 1,
    borderBottomRightRadius: RADII.card - 1,
  },
});
