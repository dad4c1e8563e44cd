import type { RestaurantSearch } from '@/hooks/useRestaurantSearch';
import { pluralize } from '@/utils/pluralize';

/** "48 restaurants", or undefined if the search has failed or has nothing to count yet. */
export function formatResultCount(search: RestaurantSearch): string | undefined {
  const { query, deviceResults, isLoading } = search;
  if (isLoading) return 'Searching…';
  if (deviceResults) return pluralize(deviceResults.matches.length, 'restaurant');
  const page = query.data?.pages[0];
  if (!page) return undefined;
  return `${page.isTotalCountCapped ? 'Over ' : ''}${pluralize(page.totalCount, 'restaurant')}`;
}

/** "48 restaurants, nearest first". It names the corrected text after a typo. */
export function formatResultSummary(search: RestaurantSearch): string | undefined {
  const { query, parameters, position, restaurants, deviceResults, isLoading } = search;
  const count = formatResultCount(search);
  if (isLoading) return count;

  const correctedQuery = !deviceResults && query.data?.pages[0]?.correctedQuery;
  const subject = correctedQuery ? `${count} for “${correctedQuery}”` : count;
  if (restaurants.length < 2) return subject;
  if (position) return `${subject}, nearest first`;
  return parameters.q ? `${subject}, best match first` : subject;
}
