import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StaleDataBanner } from '@/components/app/StaleDataBanner';
import { HalalCard } from '@/components/restaurants/HalalCard';
import { RestaurantFacts } from '@/components/restaurants/RestaurantFacts';
import { RecordHistory } from '@/components/staff/RecordHistory';
import { Banner, Button, Screen, Text, Thumbnail } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import type { StaffRestaurant } from '@/services/staffRestaurants';
import { SPACING } from '@/theme';
import { getHalalStatus } from '@/utils/halalStatus';
import { getRestaurantArtwork } from '@/utils/restaurantArtwork';

import { formatLocation } from './formatLocation';
import { RestaurantRecordActions } from './RestaurantRecordActions';

interface RestaurantRecordProps {
  title: string;
  restaurant: StaffRestaurant;
  query: UseQueryResult<StaffRestaurant>;
}

/** A listing's status as diners see it, what staff can do with it, and its history. */
export function RestaurantRecord({
  title,
  restaurant,
  query,
}: RestaurantRecordProps): ReactElement {
  const status = getHalalStatus(restaurant, useNow());

  return (
    <Screen
      title={title}
      onRefresh={query.refetch}
      footer={
        <Button
          icon="create-outline"
          label="Edit details"
          onPress={() => router.push(`/staff/restaurants/${restaurant.id}/edit`)}
        />
      }
    >
      <StaleDataBanner query={query} />
      <View style={styles.heading}>
        <Thumbnail {...getRestaurantArtwork(restaurant)} size={72} />
        <View style={styles.names}>
          <Text variant="name" selectable>
            {restaurant.name}
          </Text>
          <Text variant="caption" tone="secondary" selectable>
            {formatLocation(restaurant)}
          </Text>
        </View>
      </View>
      {restaurant.isArchived && (
        <Banner
          tone="warning"
          icon="archive"
          title="Archived."
          message="It is hidden from search and can't take orders."
        />
      )}
      <HalalCard restaurant={restaurant} status={status} />
      <RestaurantFacts restaurant={restaurant} status={status} />
      <RestaurantRecordActions restaurant={restaurant} />
      <RecordHistory recordType="restaurant" recordId={restaurant.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flex: 1, gap: 2 },
});
