import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useCursorQuery, type CursorQueryResult } from '@/hooks/useCursorQuery';
import { RESTAURANTS_QUERY_KEY } from '@/hooks/useRestaurants';
import type { Page } from '@/services/api/types';
import {
  applyRestaurantAction,
  fetchLikelyDuplicates,
  fetchStaffRestaurant,
  fetchStaffRestaurants,
  fetchTimezones,
  type DuplicateParameters,
  type RestaurantAction,
  type StaffRestaurant,
  type StaffRestaurantFilters,
  type Timezone,
} from '@/services/staffRestaurants';
import type { CountryCode } from '@/utils/countries';

const STAFF_RESTAURANTS_QUERY_KEY = ['staff', 'restaurants'];

/** Stores an edited restaurant, and refetches every staff and public query that may show it. */
export function cacheEditedRestaurant(queryClient: QueryClient, restaurant: StaffRestaurant): void {
  queryClient.setQueryData([...STAFF_RESTAURANTS_QUERY_KEY, 'detail', restaurant.id], restaurant);
  void queryClient.invalidateQueries({ queryKey: ['staff'] });
  void queryClient.invalidateQueries({ queryKey: RESTAURANTS_QUERY_KEY });
}

export function useStaffRestaurants(
  filters: StaffRestaurantFilters
): CursorQueryResult<Page<StaffRestaurant>> {
  return useCursorQuery({
    queryKey: [...STAFF_RESTAURANTS_QUERY_KEY, 'list', filters],
    fetchPage: ({ cursor, signal }) => fetchStaffRestaurants({ ...filters, cursor }, signal),
    placeholderData: keepPreviousData,
  });
}

export function useStaffRestaurant(id: string): UseQueryResult<StaffRestaurant> {
  return useQuery({
    queryKey: [...STAFF_RESTAURANTS_QUERY_KEY, 'detail', id],
    queryFn: ({ signal }) => fetchStaffRestaurant(id, signal),
  });
}

/** The result is only advice, so a failed request counts as no duplicates. */
export function useLikelyDuplicates(parameters: DuplicateParameters | null): StaffRestaurant[] {
  const { data } = useQuery({
    queryKey: [...STAFF_RESTAURANTS_QUERY_KEY, 'duplicates', parameters],
    queryFn: parameters ? ({ signal }) => fetchLikelyDuplicates(parameters, signal) : skipToken,
  });
  return data?.items ?? [];
}

export function useTimezones(country: CountryCode): UseQueryResult<Page<Timezone>> {
  return useQuery({
    queryKey: ['staff', 'timezones', country],
    queryFn: ({ signal }) => fetchTimezones(country, signal),
  });
}

export function useRestaurantAction(
  id: string
): UseMutationResult<StaffRestaurant, Error, RestaurantAction> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action) => applyRestaurantAction(id, action),
    onSuccess: (restaurant) => cacheEditedRestaurant(queryClient, restaurant),
  });
}
