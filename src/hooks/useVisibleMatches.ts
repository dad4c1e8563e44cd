import type { UseQueryResult } from '@tanstack/react-query';

import type { MapRegion } from '@/adapters/map/map';
import { useNow } from '@/hooks/useNow';
import { useMapMarkers } from '@/hooks/useRestaurants';
import type { RestaurantSearch } from '@/hooks/useRestaurantSearch';
import type { Schemas } from '@/services/api/types';
import { getHalalStatus } from '@/utils/halalStatus';
import { isInRegion } from '@/utils/mapBounds';

interface VisibleMatches {
  /** Undefined until the first answer. */
  matches: Schemas['MapResponse'] | undefined;
  error: Error | null;
  refetch: UseQueryResult['refetch'];
}

/** The server's own limit for one viewport. */
const MAX_PIN_COUNT = 100;

/** The pins and clusters in `region`. Results from the device are pins only. */
export function useVisibleMatches(search: RestaurantSearch, region: MapRegion): VisibleMatches {
  const { parameters, deviceResults } = search;
  const now = useNow();
  const { data, error, refetch } = useMapMarkers({ ...parameters, ...region }, !deviceResults);
  if (!deviceResults) return { matches: data, error, refetch };

  const pins = deviceResults.matches
    .filter((restaurant) => isInRegion(restaurant, region))
    .slice(0, MAX_PIN_COUNT)
    .map((restaurant) => ({ ...restaurant, halalStatus: getHalalStatus(restaurant, now) }));
  return { matches: { pins, clusters: [] }, error: null, refetch };
}
