import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Restaurant } from '@/services/restaurants';
import { createPersistOptions } from '@/stores/persistence';

export interface RestaurantSnapshot {
  restaurant: Restaurant;
  /** Milliseconds since the epoch. */
  fetchedAt: number;
}

interface RestaurantCacheState {
  /** The latest search results, newest first. */
  results: RestaurantSnapshot[];
  /** A separate list, so that searching cannot evict a restaurant that was opened. */
  opened: RestaurantSnapshot[];
  cacheResults: (snapshots: RestaurantSnapshot[]) => void;
  cacheOpened: (snapshot: RestaurantSnapshot) => void;
}

export const MAX_CACHED_RESULT_COUNT = 200;
export const MAX_OPENED_COUNT = 50;

/** Keeps one snapshot of each restaurant: the newest, at the index of its first occurrence. */
export function mergeSnapshots(...lists: RestaurantSnapshot[][]): RestaurantSnapshot[] {
  const snapshotsById = new Map<string, RestaurantSnapshot>();
  for (const snapshot of lists.flat()) {
    const existing = snapshotsById.get(snapshot.restaurant.id);
    if (!existing || snapshot.fetchedAt > existing.fetchedAt) {
      snapshotsById.set(snapshot.restaurant.id, snapshot);
    }
  }
  return [...snapshotsById.values()];
}

/** Restaurants for offline use. The query cache would store each keystroke's query and position. */
export const useRestaurantCacheStore = create<RestaurantCacheState>()(
  persist(
    (set) => ({
      results: [],
      opened: [],
      cacheResults: (snapshots) =>
        set(({ results }) => ({
          results: mergeSnapshots(snapshots, results).slice(0, MAX_CACHED_RESULT_COUNT),
        })),
      cacheOpened: (snapshot) =>
        set(({ opened }) => ({
          opened: mergeSnapshots([snapshot], opened).slice(0, MAX_OPENED_COUNT),
        })),
    }),
    createPersistOptions({
      name: 'restaurantCache',
      version: 1,
      partialize: ({ results, opened }: RestaurantCacheState) => ({ results, opened }),
    })
  )
);
