import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '@/stores/persistence';
import { mergeSnapshots, type RestaurantSnapshot } from '@/stores/restaurantCacheStore';

interface SavedRestaurantsState {
  /** Most recently saved first. */
  saved: RestaurantSnapshot[];
  /** Returns false, and saves nothing, if the list is full. */
  saveRestaurant: (snapshot: RestaurantSnapshot) => boolean;
  removeRestaurant: (id: string) => void;
  /** Replaces older copies of saved restaurants, and ignores the other snapshots. */
  updateSaved: (snapshots: RestaurantSnapshot[]) => void;
}

// Android's AsyncStorage cannot read a row over 2 MB, and a snapshot takes 1 to 2 KB.
export const MAX_SAVED_COUNT = 500;

export const useSavedRestaurantsStore = create<SavedRestaurantsState>()(
  persist(
    (set, get) => ({
      saved: [],
      saveRestaurant: (snapshot) => {
        const saved = mergeSnapshots([snapshot], get().saved);
        if (saved.length > MAX_SAVED_COUNT) return false;
        set({ saved });
        return true;
      },
      removeRestaurant: (id) =>
        set({ saved: get().saved.filter(({ restaurant }) => restaurant.id !== id) }),
      updateSaved: (snapshots) => {
        const { saved } = get();
        const updated = mergeSnapshots(saved, snapshots).slice(0, saved.length);
        if (updated.some((snapshot, index) => snapshot !== saved[index])) set({ saved: updated });
      },
    }),
    createPersistOptions({
      name: 'savedRestaurants',
      version: 1,
      partialize: ({ saved }: SavedRestaurantsState) => ({ saved }),
    })
  )
);
