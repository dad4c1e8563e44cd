import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Milliseconds since the epoch, updated every `intervalMs` and when the app is resumed. */
export function useNow(intervalMs = 60_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}
