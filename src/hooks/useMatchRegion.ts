import type { MapRegion } from '@/adapters/map/map';
import { createRegion } from '@/adapters/map/mapRegion';
import { useMatchBounds } from '@/hooks/useRestaurants';
import type { RestaurantSearch } from '@/hooks/useRestaurantSearch';
import { COUNTRIES } from '@/utils/countries';
import { getDistanceKm } from '@/utils/distance';
import { getBounds, padBounds } from '@/utils/mapBounds';

/** About 1 km. */
export const NEIGHBOURHOOD_SPAN_DEGREES = 0.01;

const NEARBY_DISTANCE_KM = 50;
const NEARBY_RESULT_COUNT = 5;
const COUNTRY_SPAN_DEGREES = 8;

/**
 * The region that best displays a search: the user with the nearest matches, or every match if
 * none is nearby. It is undefined while loading.
 */
export function useMatchRegion(search: RestaurantSearch): MapRegion | undefined {
  const { parameters, position, query, restaurants, deviceResults, isLoading } = search;
  const nearby = restaurants
    .slice(0, NEARBY_RESULT_COUNT)
    .filter((restaurant) => position && getDistanceKm(position, restaurant) <= NEARBY_DISTANCE_KM);
  const needsBounds = !isLoading && !deviceResults && nearby.length === 0 && query.hasNextPage;
  const boundsQuery = useMatchBounds(parameters, needsBounds);

  if ((isLoading && !deviceResults) || (needsBounds && boundsQuery.isPending)) return undefined;
  if (restaurants.length === 0) {
    return createRegion(COUNTRIES[parameters.country].center, COUNTRY_SPAN_DEGREES);
  }
  const coordinates = position && nearby.length > 0 ? [position, ...nearby] : restaurants;
  const bounds = (needsBounds && boundsQuery.data?.bounds) || getBounds(coordinates);
  return padBounds(bounds, NEIGHBOURHOOD_SPAN_DEGREES);
}
