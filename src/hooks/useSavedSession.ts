import { useEffect, useState } from 'react';

import { useAdapters } from '@/adapters/adapters';
import { loadSession, saveSession } from '@/stores/sessionStorage';
import { useSessionStore } from '@/stores/sessionStore';

/** Restores the saved session, then saves each change. Returns whether it has been restored. */
export function useSavedSession(): boolean {
  const { secureStorage } = useAdapters();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void loadSession(secureStorage).then((session) => {
      if (session) useSessionStore.getState().startSession(session);
      setIsRestored(true);
    });
  }, [secureStorage]);

  useEffect(() => {
    if (!isRestored) return;
    // Writes run in order, so that a slow save cannot undo a later sign-out.
    let lastWrite = Promise.resolve();
    return useSessionStore.subscribe(({ token, user }) => {
      const session = token && user ? { token, user } : null;
      lastWrite = lastWrite.then(() => saveSession(secureStorage, session));
    });
  }, [isRestored, secureStorage]);

  return isRestored;
}
