import type { ReactElement } from 'react';

import { SavedResultsBanner } from '@/components/restaurants/SavedResultsBanner';
import type { RestaurantSearch } from '@/hooks/useRestaurantSearch';

interface DeviceResultsBannerProps {
  search: RestaurantSearch;
}

/** Shown while a search runs on the device because the server cannot be reached. */
export function DeviceResultsBanner({
  search: { deviceResults, query },
}: DeviceResultsBannerProps): ReactElement | null {
  if (!deviceResults) return null;
  return (
    <SavedResultsBanner
      subject="Searching results"
      snapshots={deviceResults.snapshots}
      onRetry={query.isError ? () => void query.refetch() : undefined}
    />
  );
}
