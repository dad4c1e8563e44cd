import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SavedRestaurantCard } from '@/components/restaurants/SavedRestaurantCard';
import { SavedResultsBanner } from '@/components/restaurants/SavedResultsBanner';
import { ListGroup, ListRow, SectionHeader, Shelf } from '@/components/ui';
import { usePosition } from '@/hooks/usePosition';
import { useSavedRestaurantsStore } from '@/stores/savedRestaurantsStore';
import { SPACING } from '@/theme';

const MAX_CARD_COUNT = 5;

/** The restaurants saved most recently, or a link that introduces the Saved list. */
export function SavedShelf(): ReactElement {
  const saved = useSavedRestaurantsStore((state) => state.saved);
  const { position } = usePosition();
  // The next card stays partly visible.
  const cardWidth = useWindowDimensions().width - SPACING.xxxl;
  const openSaved = (): void => router.push('/saved');

  if (saved.length === 0) {
    return (
      <ListGroup>
        <ListRow icon="bookmark-outline" title="Saved restaurants" onPress={openSaved} />
      </ListGroup>
    );
  }
  const snapshots = saved.slice(0, MAX_CARD_COUNT);
  return (
    <>
      <SectionHeader title="Saved" action={{ label: 'See all saved', onPress: openSaved }} />
      <SavedResultsBanner subject="Showing details" snapshots={snapshots} />
      <Shelf>
        {snapshots.map(({ restaurant }) => (
          <View key={restaurant.id} style={{ width: cardWidth }}>
            <SavedRestaurantCard restaurant={restaurant} position={position} />
          </View>
        ))}
      </Shelf>
    </>
  );
}
