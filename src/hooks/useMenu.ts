import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { RESTAURANTS_QUERY_KEY } from '@/hooks/useRestaurants';
import { PUBLIC_PERSISTENCE } from '@/services/api/queryPersistence';
import { fetchMenu, fetchPickupSlots, type Menu, type PickupSlots } from '@/services/menus';

const MENU_POLL_INTERVAL_MS = 60_000;
const SLOTS_POLL_INTERVAL_MS = 30_000;

/** The prefix of a restaurant's menu and its pickup slots. */
export function getOrderingKey(restaurantId: string): QueryKey {
  return [...RESTAURANTS_QUERY_KEY, 'ordering', restaurantId];
}

export function useMenu(restaurantId: string): UseQueryResult<Menu> {
  return useQuery({
    queryKey: [...getOrderingKey(restaurantId), 'menu'],
    queryFn: ({ signal }) => fetchMenu(restaurantId, signal),
    refetchInterval: MENU_POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
    ...PUBLIC_PERSISTENCE,
  });
}

export function usePickupSlots(restaurantId: string): UseQueryResult<PickupSlots> {
  return useQuery({
    queryKey: [...getOrderingKey(restaurantId), 'slots'],
    queryFn: ({ signal }) => fetchPickupSlots(restaurantId, signal),
    refetchInterval: SLOTS_POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}
