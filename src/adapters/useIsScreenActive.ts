import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False while another screen covers the caller's, and while the app is in the background. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  // iOS reports `inactive` under Control Centre, where the screen is still visible.
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background'
  );
  return isFocused && isInForeground;
}
