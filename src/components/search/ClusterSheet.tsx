import type { ReactElement } from 'react';

import { PaginationFooter } from '@/components/app/PaginationFooter';
import { RESTAURANT_THUMBNAIL_SIZE, RestaurantCard } from '@/components/restaurants/RestaurantCard';
import { ListSkeleton, Sheet } from '@/components/ui';
import { flattenPages } from '@/hooks/useCursorQuery';
import { useRestaurantPages } from '@/hooks/useRestaurants';
import type { RestaurantSearch } from '@/hooks/useRestaurantSearch';
import type { Schemas } from '@/services/api/types';
import { pluralize } from '@/utils/pluralize';

interface ClusterSheetProps {
  cluster: Schemas['MapCluster'];
  search: RestaurantSearch;
  onClose: () => void;
}

/** Lists restaurants that are too close together for the map to separate. */
export function ClusterSheet({ cluster, search, onClose }: ClusterSheetProps): ReactElement {
  const query = useRestaurantPages({ ...search.parameters, ...cluster.bounds });

  return (
    <Sheet visible title={`${pluralize(cluster.count, 'restaurant')} here`} onClose={onClose}>
      {query.isPending && <ListSkeleton count={2} thumbnailSize={RESTAURANT_THUMBNAIL_SIZE} />}
      {flattenPages(query.data).map((restaurant) => (
        <RestaurantCard key={restaurant.id} restaurant={restaurant} position={search.position} />
      ))}
      <PaginationFooter query={query} variant="secondary" />
    </Sheet>
  );
}
