import { create } from 'zustand';

import type { RestaurantFilters } from '@/services/restaurants';

type SearchView = 'list' | 'map';

interface SearchFields {
  text: string;
  filters: RestaurantFilters;
  view: SearchView;
  /** Asks the Search tab to focus its field when it is next shown. */
  shouldFocusField: boolean;
}

interface SearchState extends SearchFields {
  setText: (text: string) => void;
  setView: (view: SearchView) => void;
  /** An undefined value removes that filter. */
  updateFilters: (changes: RestaurantFilters) => void;
  clearFilters: () => void;
  /** Replaces the whole search, for a link from another screen. */
  startSearch: (fields?: Partial<SearchFields>) => void;
  acknowledgeFocus: () => void;
}

const INITIAL_FIELDS: SearchFields = {
  text: '',
  filters: {},
  view: 'list',
  shouldFocusField: false,
};

export const useSearchStore = create<SearchState>()((set) => ({
  ...INITIAL_FIELDS,
  setText: (text) => set({ text }),
  setView: (view) => set({ view }),
  updateFilters: (changes) => set(({ filters }) => ({ filters: { ...filters, ...changes } })),
  clearFilters: () => set({ filters: {} }),
  startSearch: (fields) => set({ ...INITIAL_FIELDS, ...fields }),
  acknowledgeFocus: () => set({ shouldFocusField: false }),
}));

export function countFilters(filters: RestaurantFilters): number {
  return Object.values(filters).filter(Boolean).length;
}
