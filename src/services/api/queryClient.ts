import { MutationCache, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError, hasErrorStatus, NetworkError } from '@/services/api/errors';

export const CURRENT_USER_QUERY_KEY = ['currentUser'];

const MAX_RETRY_COUNT = 2;

export function shouldRetry(failureCount: number, error: Error): boolean {
  if (failureCount >= MAX_RETRY_COUNT || !onlineManager.isOnline()) return false;
  if (error instanceof ApiError) return error.status >= 500;
  // After a timeout the user has waited long enough to be told.
  return error instanceof NetworkError && !error.isTimeout;
}

/** A 403 means that the user's role has changed, and the new role closes the screen. */
function refreshUserIfForbidden(error: Error): void {
  if (hasErrorStatus(error, 403)) {
    void queryClient.invalidateQueries({ queryKey: CURRENT_USER_QUERY_KEY });
  }
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, query) => {
      // A proxy that refuses every request would otherwise cause a refetch loop.
      if (query.queryKey[0] !== CURRENT_USER_QUERY_KEY[0]) refreshUserIfForbidden(error);
    },
  }),
  mutationCache: new MutationCache({ onError: refreshUserIfForbidden }),
  defaultOptions: {
    // Nothing pauses offline: a paused query would show its skeleton indefinitely, and a paused
    // mutation would be sent long after the user gave up on it.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: shouldRetry },
    mutations: { networkMode: 'always' },
  },
});

/** Drops every query except those that use PUBLIC_QUERY or PUBLIC_PERSISTENCE. */
export function clearUserQueries(): void {
  queryClient.getMutationCache().clear();
  // Unlike removeQueries, a reset also empties the screens that are showing the data.
  void queryClient.resetQueries({ predicate: (query) => !query.meta?.isPublic });
  // A reset restores `initialData`, which for an order holds its pickup code.
  queryClient.removeQueries({ predicate: (query) => query.meta?.persistence === 'user' });
}
