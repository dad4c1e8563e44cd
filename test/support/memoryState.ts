import { onlineManager } from '@tanstack/react-query';

import { queryClient } from '@/services/api/queryClient';

import { stores } from './storeRegistry';

/** Forgets everything that the app loses when its process ends. */
export function resetMemoryState() {
  queryClient.clear();
  onlineManager.setOnline(true);
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
