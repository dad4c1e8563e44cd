import { FlashList } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SavedRestaurantCard } from '@/components/restaurants/SavedRestaurantCard';
import { SavedResultsBanner } from '@/components/restaurants/SavedResultsBanner';
import { PullToRefresh, Screen, StateView } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePosition } from '@/hooks/usePosition';
import { RESTAURANTS_QUERY_KEY } from '@/hooks/useRestaurants';
import { useIsHydrated } from '@/stores/persistence';
import { useSavedRestaurantsStore } from '@/stores/savedRestaurantsStore';
import { SCREEN_GUTTER, SPACING } from '@/theme';

export default function SavedRoute(): ReactElement {
  const queryClient = useQueryClient();
  const saved = useSavedRestaurantsStore((state) => state.saved);
  const isHydrated = useIsHydrated(useSavedRestaurantsStore);
  const isOnline = useIsOnline();
  const { position } = usePosition();

  if (saved.length === 0) {
    return (
      <Screen title="Saved">
        {isHydrated && (
          <StateView
            illustration="bookmark"
            title="Nothing saved yet"
            message="Tap the bookmark on a restaurant to keep it here, even when you're offline."
            action={{ label: 'Find restaurants', onPress: () => router.dismissTo('/search') }}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen title="Saved" scrollable={false} padded={false}>
      <FlashList
        data={saved}
        keyExtractor={({ restaurant }) => restaurant.id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <SavedRestaurantCard restaurant={item.restaurant} position={position} />
          </View>
        )}
        ListHeaderComponent={
          isOnline ? null : <SavedResultsBanner subject="Showing details" snapshots={saved} />
        }
        ListHeaderComponentStyle={styles.row}
        refreshControl={
          <PullToRefresh
            onRefresh={() => queryClient.invalidateQueries({ queryKey: RESTAURANTS_QUERY_KEY })}
          />
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm },
  row: { paddingBottom: SPACING.md },
});
