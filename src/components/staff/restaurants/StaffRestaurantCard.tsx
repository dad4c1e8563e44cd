import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HalalBadge } from '@/components/restaurants/HalalBadge';
import { Badge, BadgeRow, Card, Text, Thumbnail } from '@/components/ui';
import type { StaffRestaurant } from '@/services/staffRestaurants';
import { SPACING } from '@/theme';
import { formatDate } from '@/utils/dates';
import { getRestaurantArtwork } from '@/utils/restaurantArtwork';

import { formatLocation } from './formatLocation';

interface StaffRestaurantCardProps {
  restaurant: StaffRestaurant;
  /** Adds the certifier and the expiry date. */
  showsExpiry?: boolean;
}

export const STAFF_THUMBNAIL_SIZE = 64;

export function StaffRestaurantCard({
  restaurant,
  showsExpiry = false,
}: StaffRestaurantCardProps): ReactElement {
  const { id, name, certifier, certExpiry, halalStatus } = restaurant;
  const expiryVerb = halalStatus === 'certificate_expired' ? 'Expired' : 'Expires';

  return (
    <Card onPress={() => router.push(`/staff/restaurants/${id}`)} style={styles.card}>
      <Thumbnail {...getRestaurantArtwork(restaurant)} size={STAFF_THUMBNAIL_SIZE} />
      <View style={styles.details}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <BadgeRow>
          <HalalBadge restaurant={restaurant} />
          {restaurant.isPartner && <Badge icon="bag-handle" label="Partner" />}
          {restaurant.isArchived && <Badge icon="archive" tone="danger" label="Archived" />}
        </BadgeRow>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {formatLocation(restaurant)}
        </Text>
        {showsExpiry && certExpiry && (
          <Text variant="caption" tone="secondary">
            <Text variant="captionStrong" tone="warning">
              {expiryVerb} {formatDate(certExpiry)}
            </Text>
            {` · ${certifier}`}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  details: { flex: 1, gap: 2 },
});
