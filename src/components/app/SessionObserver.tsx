import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useDeletedAccountCleanup } from '@/hooks/useDeletedAccountCleanup';
import { clearUserQueries, CURRENT_USER_QUERY_KEY, queryClient } from '@/services/api/queryClient';
import { fetchCurrentUser } from '@/services/account';
import {
  hasSessionOwnerLeft,
  useCurrentUser,
  useSessionStore,
  type SessionState,
} from '@/stores/sessionStore';

function handleSessionChange(state: SessionState, previousState: SessionState): void {
  if (state.token !== previousState.token && state.expiredUser) {
    router.navigate('/sign-in');
    return;
  }
  if (hasSessionOwnerLeft(state, previousState)) {
    clearUserQueries();
  } else if (state.token !== previousState.token) {
    // A refetch keeps the data on screen, and with it any form that was open before the sign-in.
    void queryClient.invalidateQueries();
  }
}

/** Keeps the cache, the stored profile and the navigation consistent with the session. */
export function SessionObserver(): null {
  const userId = useCurrentUser()?.id;

  useEffect(() => useSessionStore.subscribe(handleSessionChange), []);
  useDeletedAccountCleanup();

  // Staff can change a role at any time, so this also runs whenever the app is resumed.
  useQuery({
    queryKey: [...CURRENT_USER_QUERY_KEY, userId],
    enabled: userId !== undefined,
    queryFn: async ({ signal }) => {
      const user = await fetchCurrentUser(signal);
      useSessionStore.getState().updateUser(user);
      return user;
    },
  });

  return null;
}
