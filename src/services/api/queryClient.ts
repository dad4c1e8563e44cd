import { onlineManager, QueryClient } from '@tanstack/react-query';

import { ApiError, NetworkError } from '@/services/api/errors';

const MAX_RETRY_COUNT = 2;

export function shouldRetry(failureCount: number, error: Error): boolean {
  if (failureCount >= MAX_RETRY_COUNT || !onlineManager.isOnline()) return false;
  if (error instanceof ApiError) return error.status >= 500;
  // After a timeout the user has waited long enough to be told.
  return error instanceof NetworkError && !error.isTimeout;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // Nothing pauses offline: a paused query would show its skeleton indefinitely, and a paused
    // mutation would be sent long after the user gave up on it.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: shouldRetry },
    mutations: { networkMode: 'always' },
  },
});

/** Drops every query except those that use PUBLIC_PERSISTENCE. */
export function clearUserQueries(): void {
  queryClient.getMutationCache().clear();
  // Unlike removeQueries, a reset also empties the screens that are showing the data.
  void queryClient.resetQueries({ predicate: (query) => query.meta?.persistence !== 'public' });
}
