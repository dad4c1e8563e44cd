import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PaginatedList } from '@/components/app/PaginatedList';
import { RESTAURANT_THUMBNAIL_SIZE, RestaurantCard } from '@/components/restaurants/RestaurantCard';
import { DeviceResultsBanner } from '@/components/search/DeviceResultsBanner';
import { LocationSheet } from '@/components/search/LocationSheet';
import { NoMatchesView } from '@/components/search/NoMatchesView';
import { formatResultSummary } from '@/components/search/resultSummary';
import { Button, Text } from '@/components/ui';
import type { RestaurantSearch } from '@/hooks/useRestaurantSearch';
import type { Restaurant } from '@/services/restaurants';
import { SPACING } from '@/theme';

interface ResultListProps {
  search: RestaurantSearch;
}

export function ResultList({ search }: ResultListProps): ReactElement {
  const { parameters, position, query, restaurants, deviceResults } = search;
  const listRef = useRef<FlashListRef<Restaurant>>(null);
  const [isLocating, setIsLocating] = useState(false);
  const stopLocating = (): void => setIsLocating(false);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [parameters]);

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<Restaurant>) => (
      <RestaurantCard restaurant={item} position={position} />
    ),
    [position]
  );

  const header = (
    <>
      <DeviceResultsBanner search={search} />
      {restaurants.length > 0 && (
        <View style={styles.summary}>
          <Text variant="caption" tone="secondary" style={styles.count}>
            {formatResultSummary(search)}
          </Text>
          {!position && (
            <Button
              variant="link"
              icon="locate-outline"
              label="Near me"
              onPress={() => setIsLocating(true)}
              style={styles.locateButton}
            />
          )}
        </View>
      )}
    </>
  );

  return (
    <>
      <PaginatedList
        ref={listRef}
        query={query}
        items={deviceResults?.matches}
        keyExtractor={(restaurant) => restaurant.id}
        renderItem={renderItem}
        header={header}
        empty={<NoMatchesView />}
        skeletonThumbnailSize={RESTAURANT_THUMBNAIL_SIZE}
      />
      {isLocating && <LocationSheet onLocated={stopLocating} onClose={stopLocating} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  count: { flex: 1 },
  // The 44 pt target overlaps the surrounding gaps instead of adding height.
  locateButton: { marginVertical: -SPACING.md },
});
