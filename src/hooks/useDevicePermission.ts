import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import type { PermissionState } from '@/adapters/permission/permission';

interface DevicePermissionResult {
  /** Undefined until the first check has finished. */
  state: PermissionState | undefined;
  /** Shows the system prompt. Call it only after telling the user why. */
  request: () => Promise<PermissionState>;
}

/** A permission's state, shared by all screens and rechecked when the app returns from Settings. */
export function useDevicePermission(name: 'camera' | 'location'): DevicePermissionResult {
  const permission = useAdapters()[name];
  const queryClient = useQueryClient();
  const queryKey = ['devicePermission', name];
  const { data: state, refetch } = useQuery({
    queryKey,
    queryFn: () => permission.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  async function request(): Promise<PermissionState> {
    const result = await permission.requestPermission();
    // Closing the prompt reactivates the app, which starts a check that may predate the answer.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, result);
    return result;
  }

  return { state, request };
}
