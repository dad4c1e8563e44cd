import { focusManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SheetProvider, ToastHost } from '@/components/ui';
import { clearUserQueries, queryClient } from '@/services/api/queryClient';
import { createQueryPersistOptions } from '@/services/api/queryPersistence';
import { selectSessionOwner, useSessionStore } from '@/stores/sessionStore';

interface AppProvidersProps {
  children: ReactNode;
}

/** The app can be closed between a sign-out and the cache's next write. */
function clearQueriesOfEndedSession(): void {
  if (!selectSessionOwner(useSessionStore.getState())) clearUserQueries();
}

/** Mount it after the session is restored. expo-router supplies the safe area provider. */
export function AppProviders({ children }: AppProvidersProps): ReactElement {
  const [persistOptions] = useState(createQueryPersistOptions);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active')
    );
    return () => subscription.remove();
  }, []);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={persistOptions}
          onSuccess={clearQueriesOfEndedSession}
        >
          {/* Innermost, because a sheet's content renders here and needs the contexts above. */}
          <SheetProvider>{children}</SheetProvider>
          <ToastHost />
        </PersistQueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
