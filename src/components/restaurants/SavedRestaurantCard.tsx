import type { ReactElement } from 'react';

import type { Coordinate } from '@/adapters/location/location';
import { RestaurantCard } from '@/components/restaurants/RestaurantCard';
import { useRestaurant } from '@/hooks/useRestaurants';
import type { Restaurant } from '@/services/restaurants';

interface SavedRestaurantCardProps {
  restaurant: Restaurant;
  position: Coordinate | undefined;
}

const STALE_TIME_MS = 15 * 60_000;

/** Refetches the saved copy when it is shown, since a certificate can be renewed or withdrawn. */
export function SavedRestaurantCard({
  restaurant,
  position,
}: SavedRestaurantCardProps): ReactElement {
  useRestaurant(restaurant.id, STALE_TIME_MS);
  return <RestaurantCard restaurant={restaurant} position={position} />;
}
