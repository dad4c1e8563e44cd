import { useEffect, useMemo } from 'react';

import type { Coordinate } from '@/adapters/location/location';
import { useCountry } from '@/hooks/useCountry';
import type { CursorQueryResult } from '@/hooks/useCursorQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { usePosition } from '@/hooks/usePosition';
import { toSnapshots, useRestaurantPages, type FetchedPage } from '@/hooks/useRestaurants';
import type { Restaurant, SearchParameters } from '@/services/restaurants';
import {
  MAX_CACHED_RESULT_COUNT,
  mergeSnapshots,
  useRestaurantCacheStore,
  type RestaurantSnapshot,
} from '@/stores/restaurantCacheStore';
import { useSavedRestaurantsStore } from '@/stores/savedRestaurantsStore';
import { useSearchStore } from '@/stores/searchStore';
import type { CountryCode } from '@/utils/countries';
import { matchesFilters, searchOffline } from '@/utils/offlineSearch';

export interface RestaurantSearch {
  parameters: SearchParameters;
  position: Coordinate | undefined;
  query: CursorQueryResult<FetchedPage>;
  /** The server's results, or `deviceResults.matches`. */
  restaurants: Restaurant[];
  /** Set while the results come from the device: offline, after a failure, or at a cold start. */
  deviceResults: DeviceResults | undefined;
  /** The server has not answered these `parameters` yet. */
  isLoading: boolean;
}

export interface DeviceResults {
  matches: Restaurant[];
  /** What was searched. */
  snapshots: RestaurantSnapshot[];
}

const DEBOUNCE_DELAY_MS = 200;
// One long scroll must not evict every earlier search.
const MAX_CACHED_COUNT_PER_SEARCH = MAX_CACHED_RESULT_COUNT / 2;

function useSearchParameters(position: Coordinate | undefined): SearchParameters {
  const { country } = useCountry();
  const filters = useSearchStore((state) => state.filters);
  const text = useSearchStore((state) => state.text.trim());
  const q = useDebouncedValue(text, DEBOUNCE_DELAY_MS);
  return useMemo(
    () => ({ ...filters, ...position, radius: position && filters.radius, q, country }),
    [filters, position, q, country]
  );
}

function useCachedSnapshots(country: CountryCode): RestaurantSnapshot[] {
  const { results, opened } = useRestaurantCacheStore();
  const saved = useSavedRestaurantsStore((state) => state.saved);
  return useMemo(
    () =>
      mergeSnapshots(results, opened, saved).filter(
        ({ restaurant }) => restaurant.country === country
      ),
    [results, opened, saved, country]
  );
}

function toRestaurants(snapshots: RestaurantSnapshot[]): Restaurant[] {
  return snapshots.map(({ restaurant }) => restaurant);
}

/** The Search tab's results, from the server or else from the device. */
export function useRestaurantSearch(): RestaurantSearch {
  const { position } = usePosition();
  const parameters = useSearchParameters(position);
  const query = useRestaurantPages(parameters);
  const isOnline = useIsOnline();
  const now = useNow();
  const cached = useCachedSnapshots(parameters.country);
  const fetched = useMemo(() => toSnapshots(query.data), [query.data]);
  const hasData = query.data !== undefined;
  const hasAnswer = hasData && !query.isPlaceholderData;

  useEffect(() => {
    if (!hasAnswer) return;
    useRestaurantCacheStore.getState().cacheResults(fetched.slice(0, MAX_CACHED_COUNT_PER_SEARCH));
    useSavedRestaurantsStore.getState().updateSaved(fetched);
  }, [hasAnswer, fetched]);

  const deviceResults = useMemo((): DeviceResults | undefined => {
    if (isOnline && hasData) return undefined;
    if (hasAnswer && fetched.length > 0) {
      // The list on screen stays when the connection drops, less what no longer matches.
      const matches = toRestaurants(fetched).filter((restaurant) =>
        matchesFilters(restaurant, parameters, now)
      );
      return { matches, snapshots: fetched };
    }
    const matches = searchOffline(toRestaurants(cached), parameters, now);
    // Online, the absence of a cached match says nothing: the skeleton or the error is shown.
    return (isOnline ? matches : cached).length > 0 ? { matches, snapshots: cached } : undefined;
  }, [isOnline, hasData, hasAnswer, fetched, cached, parameters, now]);

  const restaurants = useMemo(
    () => deviceResults?.matches ?? toRestaurants(fetched),
    [deviceResults, fetched]
  );
  const isLoading = isOnline && !hasAnswer && !query.isError;
  return { parameters, position, query, restaurants, deviceResults, isLoading };
}
