import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { showConfirmationToast } from '@/components/ui';
import { useCursorQuery, type CursorQueryResult } from '@/hooks/useCursorQuery';
import type { Page } from '@/services/api/types';
import {
  fetchConsoleSummary,
  fetchPartnerOrders,
  sendOrderAction,
  type ConsoleGroup,
  type ConsoleSummary,
  type OrderAction,
  type PartnerOrder,
} from '@/services/partnerOrders';

export const PARTNER_ORDERS_QUERY_KEY = ['partner', 'orders'];
const LIST_QUERY_KEY = [...PARTNER_ORDERS_QUERY_KEY, 'list'];
const POLL_INTERVAL_MS = 10_000;

const CONFIRMATIONS: Record<OrderAction['type'], string> = {
  accept: 'accepted',
  reject: 'rejected',
  cancel: 'cancelled',
  ready: 'is ready',
  collect: 'collected',
};

export type PartnerOrdersQuery = CursorQueryResult<Page<PartnerOrder>>;
export type OrderActionMutation = UseMutationResult<PartnerOrder, Error, OrderAction>;

type OrderPages = InfiniteData<Page<PartnerOrder>>;

export function usePartnerOrders(group: ConsoleGroup): PartnerOrdersQuery {
  return useCursorQuery({
    queryKey: [...LIST_QUERY_KEY, group],
    fetchPage: ({ cursor, signal }) => fetchPartnerOrders({ group, cursor }, signal),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useConsoleSummary(): UseQueryResult<ConsoleSummary> {
  return useQuery({
    queryKey: [...PARTNER_ORDERS_QUERY_KEY, 'summary'],
    queryFn: ({ signal }) => fetchConsoleSummary(signal),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Removes the entry that `order` had in the list of its previous state. */
function removeOutdatedOrder(data: OrderPages, order: PartnerOrder): OrderPages {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id, state }) => id !== order.id || state === order.state),
  }));
  return { ...data, pages };
}

export function useOrderAction(
  onError?: (error: Error, action: OrderAction) => void
): OrderActionMutation {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: PARTNER_ORDERS_QUERY_KEY,
    mutationFn: sendOrderAction,
    onSuccess: (order, { type }) => {
      queryClient.setQueriesData<OrderPages>(
        { queryKey: LIST_QUERY_KEY },
        (data) => data && removeOutdatedOrder(data, order)
      );
      showConfirmationToast(`Order ${order.number} ${CONFIRMATIONS[type]}`);
    },
    onError,
    // After a 409 or a lost response, the order has also changed.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: PARTNER_ORDERS_QUERY_KEY }),
  });
}

/** The ids of the orders that have a request in flight. */
export function usePendingOrderIds(): string[] {
  return useMutationState({
    filters: { mutationKey: PARTNER_ORDERS_QUERY_KEY, status: 'pending' },
    select: (mutation) => (mutation.state.variables as OrderAction).order.id,
  });
}
