import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { flattenPages, useCursorQuery, type CursorQueryResult } from '@/hooks/useCursorQuery';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { USER_PERSISTENCE } from '@/services/api/queryPersistence';
import type { Page } from '@/services/api/types';
import {
  cancelOrder,
  fetchOrder,
  fetchOrders,
  type Order,
  type OrderGroup,
} from '@/services/orders';
import { useIsSignedIn } from '@/stores/sessionStore';
import { canOrderChange } from '@/utils/orderStatus';

export const ORDERS_QUERY_KEY = ['orders'] as const;

const LIST_QUERY_KEY = [...ORDERS_QUERY_KEY, 'list'];
const ORDER_POLL_INTERVAL_MS = 10_000;

export function getOrderKey(id: string): QueryKey {
  return [...ORDERS_QUERY_KEY, 'detail', id];
}

/** A list's copy opens an order at once, and shows its pickup code offline. */
function findListedOrder(
  queryClient: QueryClient,
  id: string
): { order: Order; fetchedAt: number } | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: LIST_QUERY_KEY })
    .flatMap(({ state }) =>
      flattenPages(state.data as InfiniteData<Page<Order>> | undefined).map((order) => ({
        order,
        fetchedAt: state.dataUpdatedAt,
      }))
    )
    .sort((first, second) => second.fetchedAt - first.fetchedAt)
    .find(({ order }) => order.id === id);
}

/** One order, kept current while its screen is in front and the order can still change. */
export function useOrder(id: string): UseQueryResult<Order> {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: getOrderKey(id),
    queryFn: ({ signal }) => fetchOrder(id, signal),
    initialData: () => findListedOrder(queryClient, id)?.order,
    initialDataUpdatedAt: () => findListedOrder(queryClient, id)?.fetchedAt,
    refetchInterval: ({ state }) =>
      state.data !== undefined && canOrderChange(state.data) && ORDER_POLL_INTERVAL_MS,
    subscribed: isFocused,
    ...USER_PERSISTENCE,
  });
  const canChange = query.data !== undefined && canOrderChange(query.data);
  useLiveUpdates('order', getOrderKey(id), isFocused && canChange);
  return query;
}

function hasChangeableOrder(data: InfiniteData<Page<Order>> | undefined): boolean {
  return flattenPages(data).some(canOrderChange);
}

/** The user's active or past orders, newest first. A guest has none. */
export function useOrderPages(group: OrderGroup): CursorQueryResult<Page<Order>> {
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();
  const query = useCursorQuery({
    queryKey: [...LIST_QUERY_KEY, group],
    fetchPage: ({ cursor, signal }) => fetchOrders({ group, cursor }, signal),
    // Past orders are not polled, since each poll would refetch every loaded page.
    refetchInterval: ({ state }) =>
      group === 'active' && hasChangeableOrder(state.data) && ORDER_POLL_INTERVAL_MS,
    enabled: isSignedIn,
    subscribed: isFocused,
    ...USER_PERSISTENCE,
  });
  useLiveUpdates('order', LIST_QUERY_KEY, isFocused && hasChangeableOrder(query.data));
  return query;
}

export function useCancelOrder(id: string): UseMutationResult<Order, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => cancelOrder(id),
    onSuccess: (order) => queryClient.setQueryData(getOrderKey(id), order),
    // After a refusal this shows why: the restaurant has accepted it.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ORDERS_QUERY_KEY }),
  });
}
