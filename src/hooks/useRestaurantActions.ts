import { useState } from 'react';

import { useAdapters } from '@/adapters/adapters';
import { showConfirmationToast } from '@/components/ui';
import type { RestaurantSnapshot } from '@/stores/restaurantCacheStore';
import { MAX_SAVED_COUNT, useSavedRestaurantsStore } from '@/stores/savedRestaurantsStore';
import { COUNTRIES } from '@/utils/countries';
import { formatDate } from '@/utils/dates';
import { getHalalStatus, HALAL_STATUS_APPEARANCES } from '@/utils/halalStatus';
import { getDistinctLocalName } from '@/utils/restaurantSummary';

interface RestaurantActions {
  isSaved: boolean;
  toggleSaved: () => void;
  shareRestaurant: () => void;
  callNumber: (phoneNumber: string) => void;
  /** Why the last action failed. */
  error: string | null;
}

/** A shared message outlives the status, so it carries the date `fetchedAt`. */
function formatShareMessage({ restaurant, fetchedAt }: RestaurantSnapshot): string {
  const { name, address, city, country, certifier, wholeMenuHalal } = restaurant;
  const status = getHalalStatus(restaurant, Date.now());
  const { label } = HALAL_STATUS_APPEARANCES[status];
  return [
    name,
    getDistinctLocalName(restaurant),
    `${label} (${status === 'muslim_friendly' ? 'not certified Halal' : certifier})`,
    wholeMenuHalal === false && 'Not every dish is Halal',
    address ?? city ?? COUNTRIES[country].name,
    `From Dulang, ${formatDate(fetchedAt)}`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Save, share and call, for Restaurant Detail. */
export function useRestaurantActions(snapshot: RestaurantSnapshot): RestaurantActions {
  const { restaurant } = snapshot;
  const { externalApps } = useAdapters();
  const { saved, saveRestaurant, removeRestaurant } = useSavedRestaurantsStore();
  const [error, setError] = useState<string | null>(null);
  const isSaved = saved.some((candidate) => candidate.restaurant.id === restaurant.id);

  function toggleSaved(): void {
    setError(null);
    if (isSaved) removeRestaurant(restaurant.id);
    else if (saveRestaurant(snapshot)) showConfirmationToast('Saved');
    else setError(`You can save up to ${MAX_SAVED_COUNT} restaurants. Remove one first.`);
  }

  function reportFailure(attempt: Promise<boolean>, message: string): void {
    void attempt.then((isOpened) => setError(isOpened ? null : message));
  }

  return {
    isSaved,
    toggleSaved,
    shareRestaurant: () =>
      reportFailure(
        externalApps.shareText(formatShareMessage(snapshot)),
        "We couldn't open the share sheet."
      ),
    callNumber: (phoneNumber) =>
      reportFailure(externalApps.openDialer(phoneNumber), "This device can't make calls."),
    error,
  };
}
