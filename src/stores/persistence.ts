import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

interface PersistSettings<State, Saved> {
  name: string;
  /** Increase it when the shape of `Saved` changes; state saved in another version is discarded. */
  version: number;
  partialize: (state: State) => Saved;
}

interface PersistedStore {
  persist: {
    hasHydrated: () => boolean;
    onFinishHydration: (listener: () => void) => () => void;
  };
}

// Android's AsyncStorage cannot read a row over 2 MB, and a character takes up to 3 bytes.
export const MAX_STORED_CHARACTER_COUNT = 600_000;

/** Options for zustand's `persist` middleware that save to AsyncStorage. */
export function createPersistOptions<State, Saved>({
  name,
  version,
  partialize,
}: PersistSettings<State, Saved>): PersistOptions<State, Partial<Saved>> {
  return {
    name: `dulang.${name}`,
    version,
    partialize,
    migrate: () => ({}),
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
