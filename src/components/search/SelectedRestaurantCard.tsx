import type { ReactElement } from 'react';

import type { Coordinate } from '@/adapters/location/location';
import { ErrorBanner } from '@/components/app/ErrorBanner';
import { RESTAURANT_THUMBNAIL_SIZE, RestaurantCard } from '@/components/restaurants/RestaurantCard';
import { ListSkeleton } from '@/components/ui';
import { useRestaurant } from '@/hooks/useRestaurants';

interface SelectedRestaurantCardProps {
  id: string;
  position: Coordinate | undefined;
}

/** The card of a pin, whose restaurant may be beyond the loaded pages. */
export function SelectedRestaurantCard({
  id,
  position,
}: SelectedRestaurantCardProps): ReactElement {
  const { data, error, refetch } = useRestaurant(id);
  if (data) return <RestaurantCard restaurant={data} position={position} />;
  if (error) return <ErrorBanner error={error} onRetry={() => void refetch()} />;
  return <ListSkeleton count={1} thumbnailSize={RESTAURANT_THUMBNAIL_SIZE} />;
}
