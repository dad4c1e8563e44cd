import Fuse, { type IFuseOptions } from 'fuse.js';

import type { Coordinate } from '@/adapters/location/location';
import type { Restaurant, SearchParameters } from '@/services/restaurants';
import { getDistanceKm } from '@/utils/distance';
import { getHalalStatus } from '@/utils/halalStatus';
import { getOpenState } from '@/utils/openState';

const FUSE_OPTIONS: IFuseOptions<Restaurant> = {
  keys: [
    { name: 'name', weight: 4 },
    { name: 'localName', weight: 4 },
    'cuisines',
    'city',
    'address',
  ],
  // One typo in five letters.
  threshold: 0.2,
  ignoreLocation: true,
  ignoreDiacritics: true,
  useTokenSearch: true,
  tokenMatch: 'all',
};

function getPosition({ lat, lng }: SearchParameters): Coordinate | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

/** The server's filters, without the text, evaluated at `now`. */
export function matchesFilters(
  restaurant: Restaurant,
  parameters: SearchParameters,
  now: number
): boolean {
  const { country, halalType, cuisine, openNow, acceptsPreOrders, radius } = parameters;
  const position = getPosition(parameters);
  return (
    !restaurant.isArchived &&
    restaurant.country === country &&
    (!halalType || getHalalStatus(restaurant, now) === halalType) &&
    (!cuisine || restaurant.cuisines.includes(cuisine)) &&
    (!openNow || getOpenState(restaurant, now).isOpen) &&
    (!acceptsPreOrders || restaurant.acceptsPreOrders) &&
    (!radius || !position || getDistanceKm(position, restaurant) <= radius)
  );
}

/** Searches restaurants on the device: nearest first with a position, otherwise by relevance. */
export function searchOffline(
  restaurants: Restaurant[],
  parameters: SearchParameters,
  now: number
): Restaurant[] {
  const isCertified = (restaurant: Restaurant): number =>
    Number(getHalalStatus(restaurant, now) === 'certified');
  const candidates = restaurants
    .filter((restaurant) => matchesFilters(restaurant, parameters, now))
    .sort(
      (first, second) =>
        isCertified(second) - isCertified(first) || first.name.localeCompare(second.name)
    );
  const matches = parameters.q
    ? new Fuse(candidates, FUSE_OPTIONS)
        .search(parameters.q.normalize('NFKC'))
        .map(({ item }) => item)
    : candidates;

  const position = getPosition(parameters);
  if (!position) return matches;
  return matches.sort(
    (first, second) => getDistanceKm(position, first) - getDistanceKm(position, second)
  );
}
