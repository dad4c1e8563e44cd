import {
  MAX_CACHED_RESULT_COUNT,
  MAX_OPENED_COUNT,
  useRestaurantCacheStore,
} from '@/stores/restaurantCacheStore';
import { MAX_SAVED_COUNT, useSavedRestaurantsStore } from '@/stores/savedRestaurantsStore';

import { buildRestaurant } from '../support/restaurants';

function buildSnapshots(prefix: string, count: number, fetchedAt = 1) {
  return Array.from({ length: count }, (_, index) => ({
    restaurant: buildRestaurant({ id: `${prefix}-${index}` }),
    fetchedAt,
  }));
}

test('new results evict the oldest results', () => {
  const { cacheResults } = useRestaurantCacheStore.getState();
  cacheResults(buildSnapshots('old', MAX_CACHED_RESULT_COUNT));
  cacheResults(buildSnapshots('new', 1));

  const { results } = useRestaurantCacheStore.getState();
  expect(results).toHaveLength(MAX_CACHED_RESULT_COUNT);
  expect(results[0]!.restaurant.id).toBe('new-0');
});

test('the opened restaurants are bounded', () => {
  const { cacheOpened } = useRestaurantCacheStore.getState();
  buildSnapshots('opened', MAX_OPENED_COUNT + 1).forEach(cacheOpened);

  expect(useRestaurantCacheStore.getState().opened).toHaveLength(MAX_OPENED_COUNT);
});

test('a full Saved list refuses another restaurant instead of dropping one', () => {
  const saved = buildSnapshots('saved', MAX_SAVED_COUNT);
  useSavedRestaurantsStore.setState({ saved });

  expect(useSavedRestaurantsStore.getState().saveRestaurant(buildSnapshots('new', 1)[0]!)).toBe(
    false
  );
  expect(useSavedRestaurantsStore.getState().saved).toBe(saved);
});

test('only a newer copy of a saved restaurant updates the Saved list', () => {
  useSavedRestaurantsStore.setState({ saved: buildSnapshots('saved', 2, 5) });
  const { updateSaved } = useSavedRestaurantsStore.getState();
  updateSaved([...buildSnapshots('other', 1, 9), ...buildSnapshots('saved', 1, 9)]);
  updateSaved(buildSnapshots('saved', 2, 1));

  const { saved } = useSavedRestaurantsStore.getState();
  expect(saved.map(({ restaurant, fetchedAt }) => [restaurant.id, fetchedAt])).toEqual([
    ['saved-0', 9],
    ['saved-1', 5],
  ]);
});
