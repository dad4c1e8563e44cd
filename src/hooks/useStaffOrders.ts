import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { showConfirmationToast } from '@/components/ui';
import { useCursorQuery, type CursorQueryResult } from '@/hooks/useCursorQuery';
import type { Page } from '@/services/api/types';
import {
  fetchFailingRefunds,
  fetchStaffOrder,
  fetchStaffOrders,
  retryRefund,
  type FailingRefund,
  type StaffOrder,
  type StaffRefund,
} from '@/services/staffOrders';
import { formatMoney } from '@/utils/money';

/** The order with `number`, or all orders, newest first. */
export function useStaffOrders(number?: number): CursorQueryResult<Page<StaffOrder>> {
  return useCursorQuery({
    queryKey: ['staff', 'orders', 'list', { number }],
    fetchPage: ({ cursor, signal }) => fetchStaffOrders({ number, cursor }, signal),
  });
}

export function useStaffOrder(orderId: string): UseQueryResult<StaffOrder> {
  return useQuery({
    queryKey: ['staff', 'orders', orderId],
    queryFn: ({ signal }) => fetchStaffOrder(orderId, signal),
  });
}

export function useFailingRefunds(): CursorQueryResult<Page<FailingRefund>> {
  return useCursorQuery({
    queryKey: ['staff', 'refunds', 'failing'],
    fetchPage: ({ cursor, signal }) => fetchFailingRefunds(cursor, signal),
  });
}

export function useRetryRefund(): UseMutationResult<StaffRefund, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: retryRefund,
    onSuccess: ({ state, amountCents }) => {
      if (state === 'succeeded') showConfirmationToast(`${formatMoney(amountCents)} refunded`);
      // A refund also appears in its order or registration, and in the overview's count.
      return queryClient.invalidateQueries({ queryKey: ['staff'] });
    },
  });
}
