import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  fetchPartnerRestaurant,
  setAcceptingOrders,
  setPartnerHours,
} from '@/services/partnerRestaurant';
import type { Restaurant } from '@/services/restaurants';
import type { WeeklyHours } from '@/utils/hours';

const RESTAURANT_QUERY_KEY = ['partner', 'restaurant'];
// A colleague can pause orders from another phone.
const POLL_INTERVAL_MS = 30_000;

export function usePartnerRestaurant(): UseQueryResult<Restaurant> {
  return useQuery({
    queryKey: RESTAURANT_QUERY_KEY,
    queryFn: ({ signal }) => fetchPartnerRestaurant(signal),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

function useRestaurantMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Restaurant>
): UseMutationResult<Restaurant, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    scope: { id: 'partner-restaurant' },
    onSuccess: async (restaurant) => {
      // A poll that started before the change would overwrite it.
      await queryClient.cancelQueries({ queryKey: RESTAURANT_QUERY_KEY });
      queryClient.setQueryData(RESTAURANT_QUERY_KEY, restaurant);
    },
  });
}

export function useSetAcceptingOrders(): UseMutationResult<Restaurant, Error, boolean> {
  return useRestaurantMutation(setAcceptingOrders);
}

export function useSetPartnerHours(): UseMutationResult<Restaurant, Error, WeeklyHours> {
  return useRestaurantMutation(setPartnerHours);
}
