import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { MapRegion } from '@/adapters/map/map';
import { useCursorQuery, type CursorQueryResult } from '@/hooks/useCursorQuery';
import { PUBLIC_PERSISTENCE, PUBLIC_QUERY } from '@/services/api/queryPersistence';
import type { Schemas } from '@/services/api/types';
import {
  fetchCuisines,
  fetchMapMarkers,
  fetchMatchBounds,
  fetchRestaurant,
  searchRestaurants,
  type Restaurant,
  type RestaurantPage,
  type SearchParameters,
} from '@/services/restaurants';
import { useIsHydrated } from '@/stores/persistence';
import {
  mergeSnapshots,
  useRestaurantCacheStore,
  type RestaurantSnapshot,
} from '@/stores/restaurantCacheStore';
import { useSavedRestaurantsStore } from '@/stores/savedRestaurantsStore';
import type { CountryCode } from '@/utils/countries';

/** The prefix of every public restaurant query. Invalidate it after an edit. */
export const RESTAURANTS_QUERY_KEY = ['restaurants'] as const;

const SEARCH_QUERY_KEY = [...RESTAURANTS_QUERY_KEY, 'search'];
const MAP_QUERY_KEY = [...RESTAURANTS_QUERY_KEY, 'map'];
const SEARCH_STALE_TIME_MS = 30_000;
const CUISINES_STALE_TIME_MS = 60 * 60_000;
const LISTED_STATUS_FIELDS = ['halalStatus', 'isArchived', 'acceptsPreOrders'] as const;

export interface FetchedPage extends RestaurantPage {
  /** The query's own timestamp changes with each further page. */
  fetchedAt: number;
}

export function toSnapshots(data: InfiniteData<FetchedPage> | undefined): RestaurantSnapshot[] {
  return (data?.pages ?? []).flatMap(({ items, fetchedAt }) =>
    items.map((restaurant) => ({ restaurant, fetchedAt }))
  );
}

/** The newest copy of a restaurant among the loaded lists and the device's stores. */
function findSnapshot(queryClient: QueryClient, id: string): RestaurantSnapshot | undefined {
  const listed = queryClient
    .getQueriesData<InfiniteData<FetchedPage>>({ queryKey: SEARCH_QUERY_KEY })
    .flatMap(([, data]) => toSnapshots(data));
  const { results, opened } = useRestaurantCacheStore.getState();
  const { saved } = useSavedRestaurantsStore.getState();
  return mergeSnapshots(listed, results, opened, saved).find(
    ({ restaurant }) => restaurant.id === id
  );
}

/** Refetches the results and pins if their copy of `restaurant` has a superseded status. */
function invalidateOutdatedResults(queryClient: QueryClient, restaurant: Restaurant): void {
  const cached = findSnapshot(queryClient, restaurant.id)?.restaurant ?? restaurant;
  if (LISTED_STATUS_FIELDS.every((field) => cached[field] === restaurant[field])) return;
  void queryClient.invalidateQueries({ queryKey: SEARCH_QUERY_KEY });
  void queryClient.invalidateQueries({ queryKey: MAP_QUERY_KEY });
}

/** One restaurant. It starts with a copy from a list or from the device, and refetches it. */
export function useRestaurant(id: string, staleTime = 0): UseQueryResult<Restaurant> {
  const queryClient = useQueryClient();
  // At a cold start, the render that follows hydration supplies `initialData`.
  useIsHydrated(useRestaurantCacheStore);
  useIsHydrated(useSavedRestaurantsStore);

  const query = useQuery({
    queryKey: [...RESTAURANTS_QUERY_KEY, 'detail', id],
    queryFn: async ({ signal }) => {
      const restaurant = await fetchRestaurant(id, signal);
      invalidateOutdatedResults(queryClient, restaurant);
      return restaurant;
    },
    initialData: () => findSnapshot(queryClient, id)?.restaurant,
    initialDataUpdatedAt: () => findSnapshot(queryClient, id)?.fetchedAt,
    staleTime,
    ...PUBLIC_QUERY,
  });

  const { data: restaurant, dataUpdatedAt: fetchedAt } = query;
  useEffect(() => {
    if (restaurant) useSavedRestaurantsStore.getState().updateSaved([{ restaurant, fetchedAt }]);
  }, [restaurant, fetchedAt]);

  return query;
}

/** While a new search loads, the result of the previous one is its placeholder data. */
export function useRestaurantPages(
  parameters: SearchParameters & Partial<MapRegion>
): CursorQueryResult<FetchedPage> {
  return useCursorQuery<FetchedPage>({
    queryKey: [...SEARCH_QUERY_KEY, parameters],
    fetchPage: async ({ cursor, signal }) => ({
      ...(await searchRestaurants({ ...parameters, cursor }, signal)),
      fetchedAt: Date.now(),
    }),
    placeholderData: keepPreviousData,
    staleTime: SEARCH_STALE_TIME_MS,
  });
}

export function useMapMarkers(
  parameters: SearchParameters & MapRegion,
  enabled: boolean
): UseQueryResult<Schemas['MapResponse']> {
  return useQuery({
    queryKey: [...MAP_QUERY_KEY, parameters],
    queryFn: ({ signal }) => fetchMapMarkers(parameters, signal),
    placeholderData: keepPreviousData,
    enabled,
  });
}

export function useMatchBounds(
  parameters: SearchParameters,
  enabled: boolean
): UseQueryResult<Schemas['MatchBoundsResponse']> {
  return useQuery({
    queryKey: [...RESTAURANTS_QUERY_KEY, 'bounds', parameters],
    queryFn: ({ signal }) => fetchMatchBounds(parameters, signal),
    enabled,
  });
}

export function useCuisines(country: CountryCode): UseQueryResult<Schemas['CuisineListResponse']> {
  return useQuery({
    queryKey: [...RESTAURANTS_QUERY_KEY, 'cuisines', country],
    queryFn: ({ signal }) => fetchCuisines(country, signal),
    staleTime: CUISINES_STALE_TIME_MS,
    ...PUBLIC_PERSISTENCE,
  });
}
