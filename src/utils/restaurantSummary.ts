import type { Coordinate } from '@/adapters/location/location';
import type { Restaurant } from '@/services/restaurants';
import { formatDistance, getDistanceKm } from '@/utils/distance';

/** "Malay · Kampong Glam · 350 m", without the parts that are unknown. */
export function formatRestaurantSummary(
  restaurant: Restaurant,
  position: Coordinate | undefined,
  maxCuisineCount = Infinity
): string {
  const { cuisines, city, country } = restaurant;
  const distance = position && formatDistance(getDistanceKm(position, restaurant), country);
  return [cuisines.slice(0, maxCuisineCount).join(', '), city, distance]
    .filter(Boolean)
    .join(' · ');
}

/** The name in the local script, unless the name already includes it. */
export function getDistinctLocalName({ name, localName }: Restaurant): string | null {
  return localName && !name.includes(localName) ? localName : null;
}
