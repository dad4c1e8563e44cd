import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Coordinate } from '@/adapters/location/location';
import { HalalBadge } from '@/components/restaurants/HalalBadge';
import { OpenStateText } from '@/components/restaurants/OpenStateText';
import { Badge, BadgeRow, Card, Text, Thumbnail } from '@/components/ui';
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
/** The window width, divided by the font scale, below which the text needs the room. */
const MIN_REGULAR_WIDTH = 360;

/** A restaurant in a list or over the map. It opens Restaurant Detail. */
export const RestaurantCard = memo(function RestaurantCard({
  restaurant,
  position,
}: RestaurantCardProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  const localName = getDistinctLocalName(restaurant);
  const summary = formatRestaurantSummary(restaurant, position, 1);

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
