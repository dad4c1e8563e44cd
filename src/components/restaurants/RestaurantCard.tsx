import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinate } from '@/adapters/location/location';
import { HalalBadge } from '@/components/restaurants/HalalBadge';
import { OpenStateText } from '@/components/restaurants/OpenStateText';
import { Badge, BadgeRow, Card, Text, Thumbnail } from '@/components/ui';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { Restaurant } from '@/services/restaurants';
import { SPACING } from '@/theme';
import { getRestaurantArtwork } from '@/utils/restaurantArtwork';
import { formatRestaurantSummary, getDistinctLocalName } from '@/utils/restaurantSummary';

interface RestaurantCardProps {
  restaurant: Restaurant;
  /** Adds the distance. */
  position?: Coordinate;
}

export const RESTAURANT_THUMBNAIL_SIZE = 84;
const NARROW_THUMBNAIL_SIZE = 60;

/** A restaurant in a list or over the map. It opens Restaurant Detail. */
export const RestaurantCard = memo(function RestaurantCard({
  restaurant,
  position,
}: RestaurantCardProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const localName = getDistinctLocalName(restaurant);
  // Branches of a chain need something to tell them apart when the city is unknown.
  const city = restaurant.city ?? restaurant.address;
  const summary = formatRestaurantSummary({ ...restaurant, city }, position, 1);

  return (
    <Card onPress={() => router.push(`/restaurants/${restaurant.id}`)} style={styles.card}>
      <Thumbnail
        {...getRestaurantArtwork(restaurant)}
        size={isNarrow ? NARROW_THUMBNAIL_SIZE : RESTAURANT_THUMBNAIL_SIZE}
      />
      <View style={styles.details}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {restaurant.name}
        </Text>
        {localName && (
          <Text variant="caption" numberOfLines={1}>
            {localName}
          </Text>
        )}
        <BadgeRow>
          {restaurant.isArchived ? (
            <Badge label="Permanently closed" tone="danger" icon="close-circle" />
          ) : (
            <HalalBadge restaurant={restaurant} />
          )}
          {restaurant.acceptsPreOrders && <Badge label="Pre-order" icon="bag-handle" />}
        </BadgeRow>
        {summary !== '' && (
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {summary}
          </Text>
        )}
        {!restaurant.isArchived && <OpenStateText restaurant={restaurant} />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  details: { flex: 1, gap: 2 },
});
