import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

interface PersistSettings<State, Saved> {
  name: string;
  /** Increase it when the shape of `Saved` changes. */
  version: number;
  partialize: (state: State) => Saved;
  /** Converts state saved in another version. Without it, that state is discarded. */
  migrate?: (saved: unknown, version: number) => Saved;
}

interface PersistedStore {
  persist: {
    hasHydrated: () => boolean;
    onFinishHydration: (listener: () => void) => () => void;
  };
}

/** Options for zustand's `persist` middleware that save to AsyncStorage. */
export function createPersistOptions<State, Saved>({
  name,
  version,
  partialize,
  migrate,
}: PersistSettings<State, Saved>): PersistOptions<State, Partial<Saved>> {
  return {
    name: `dulang.${name}`,
    version,
    partialize,
    migrate: migrate ?? (() => ({})),
    storage: {
      ...createJSONStorage<Partial<Saved>>(() => AsyncStorage)!,
      // zustand never finishes hydrating after a failed read, so unreadable state counts as absent.
      getItem: (key) =>
        AsyncStorage.getItem(key)
          .then((json) => JSON.parse(json ?? 'null'))
          .catch(() => null),
    },
  };
}

/** False until `store` has read its saved state, so that a screen does not flash its empty state. */
export function useIsHydrated(store: PersistedStore): boolean {
  return useSyncExternalStore(store.persist.onFinishHydration, store.persist.hasHydrated);
}
