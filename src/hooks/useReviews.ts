import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useCursorQuery, type CursorQueryResult } from '@/hooks/useCursorQuery';
import { PRODUCTS_QUERY_KEY } from '@/hooks/useProducts';
import type { Page } from '@/services/api/types';
import {
  approveContribution,
  claimContribution,
  fetchReviewQueue,
  rejectContribution,
  type ContributionReview,
  type ReviewDecision,
  type ReviewQueueItem,
} from '@/services/reviews';
import type { ProductEdit } from '@/services/staffProducts';

const HINTS_POLL_INTERVAL_MS = 3000;

export function useReviewQueue(): CursorQueryResult<Page<ReviewQueueItem>> {
  return useCursorQuery({
    queryKey: ['staff', 'reviewQueue'],
    fetchPage: ({ cursor, signal }) => fetchReviewQueue(cursor, signal),
    subscribed: useIsFocused(),
  });
}

/** Claims the contribution. Each refetch renews the claim. */
export function useContributionReview(id: string): UseQueryResult<ContributionReview> {
  return useQuery({
    queryKey: ['staff', 'review', id],
    queryFn: ({ signal }) => claimContribution(id, signal),
    refetchInterval: ({ state }) => state.data?.hintsState === 'pending' && HINTS_POLL_INTERVAL_MS,
    // A copy from an earlier visit would open the form without a claim.
    gcTime: 0,
  });
}

export function useApproveContribution(
  id: string
): UseMutationResult<ReviewDecision, Error, ProductEdit> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (product) => approveContribution(id, product),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: PRODUCTS_QUERY_KEY }),
  });
}

export function useRejectContribution(
  id: string
): UseMutationResult<ReviewDecision, Error, string> {
  return useMutation({ mutationFn: (note) => rejectContribution(id, note) });
}
