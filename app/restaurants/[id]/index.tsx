import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { RestaurantDetail } from '@/components/restaurants/RestaurantDetail';
import { ListSkeleton, Skeleton } from '@/components/ui';
import { useRestaurant } from '@/hooks/useRestaurants';
import { useRestaurantCacheStore } from '@/stores/restaurantCacheStore';
import { RADII } from '@/theme';

const SKELETON = (
  <>
    <Skeleton height={140} radius={RADII.card} />
    <Skeleton width="70%" height={28} />
    <ListSkeleton count={2} />
  </>
);

export default function RestaurantRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRestaurant(id);
  const cacheOpened = useRestaurantCacheStore((state) => state.cacheOpened);

  const { data, dataUpdatedAt } = query;
  useEffect(() => {
    if (data) cacheOpened({ restaurant: data, fetchedAt: dataUpdatedAt });
  }, [data, dataUpdatedAt, cacheOpened]);

  return (
    <QueryBoundary query={query} screenTitle="Restaurant" skeleton={SKELETON}>
      {(restaurant) => <RestaurantDetail restaurant={restaurant} query={query} />}
    </QueryBoundary>
  );
}
