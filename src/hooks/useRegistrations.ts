import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useCursorQuery, type CursorQueryResult } from '@/hooks/useCursorQuery';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { USER_PERSISTENCE } from '@/services/api/queryPersistence';
import type { Page } from '@/services/api/types';
import { isRefundOwed } from '@/services/payments';
import {
  cancelRegistration,
  fetchRegistration,
  fetchRegistrations,
  type Registration,
} from '@/services/registrations';

const REGISTRATIONS_QUERY_KEY = ['registrations'];
const POLL_INTERVAL_MS = 10_000;

export function getRegistrationKey(id: string): QueryKey {
  return [...REGISTRATIONS_QUERY_KEY, 'detail', id];
}

/** Polls only while a payment or a refund is outstanding; the other steps are days apart. */
export function getRegistrationPollInterval(registration?: Registration): number | false {
  if (!registration) return false;
  return (
    (registration.state === 'pending_payment' || isRefundOwed(registration)) && POLL_INTERVAL_MS
  );
}

export function useRegistrations(): CursorQueryResult<Page<Registration>> {
  return useCursorQuery({
    queryKey: [...REGISTRATIONS_QUERY_KEY, 'list'],
    fetchPage: ({ cursor, signal }) => fetchRegistrations(cursor, signal),
    subscribed: useIsFocused(),
    ...USER_PERSISTENCE,
  });
}

export function useRegistration(id: string): UseQueryResult<Registration> {
  const queryKey = getRegistrationKey(id);
  useLiveUpdates('registration', queryKey);
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchRegistration(id, signal),
    refetchInterval: ({ state }) => getRegistrationPollInterval(state.data),
    ...USER_PERSISTENCE,
  });
}

export function useCancelRegistration(): UseMutationResult<Registration, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: cancelRegistration,
    // A refusal also refetches, since it means that the state has changed.
    onSettled: () => queryClient.invalidateQueries({ queryKey: REGISTRATIONS_QUERY_KEY }),
  });
}
