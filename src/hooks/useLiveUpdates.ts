import { focusManager, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { subscribeToLiveEvents, type LiveEvent } from '@/services/liveUpdates';
import type { PurchaseKind } from '@/services/payments';
import { useSessionStore } from '@/stores/sessionStore';

/**
 * Invalidates the queries under `queryKey` as soon as a purchase of `kind` changes. The socket is
 * closed in the background and offline, and it does not replace polling.
 */
export function useLiveUpdates(kind: PurchaseKind, queryKey: QueryKey, enabled = true): void {
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.token);
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused()
  );

  const handleEvent = useEffectEvent(({ type }: LiveEvent) => {
    if (type === 'ready' || type === kind) void queryClient.invalidateQueries({ queryKey });
  });

  useEffect(() => {
    if (!enabled || !token || !isOnline || !isInForeground) return;
    return subscribeToLiveEvents(token, (event) => handleEvent(event));
  }, [enabled, token, isOnline, isInForeground]);
}
