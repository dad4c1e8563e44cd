import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAdapters } from '@/adapters/adapters';
import type { Coordinate, PositionResult } from '@/adapters/location/location';
import { useDevicePermission } from '@/hooks/useDevicePermission';
import { getDistanceKm } from '@/utils/distance';

interface DevicePosition {
  /** Undefined without permission, and until a position has been read. */
  position: Coordinate | undefined;
  permission: ReturnType<typeof useDevicePermission>;
  query: UseQueryResult<PositionResult>;
}

const POSITION_STALE_TIME_MS = 60_000;
const MIN_MOVEMENT_KM = 0.1;

/** A new position restarts the search, so neither jitter nor a failed read replaces the last one. */
function selectPosition(
  previous: PositionResult | undefined,
  next: PositionResult
): PositionResult {
  if (previous?.status !== 'found' || next.status === 'servicesDisabled') return next;
  const hasMoved =
    next.status === 'found' &&
    getDistanceKm(previous.coordinate, next.coordinate) >= MIN_MOVEMENT_KM;
  return hasMoved ? next : previous;
}

/** The device's position, if permission has been granted. It never shows the system prompt. */
export function usePosition(): DevicePosition {
  const { location } = useAdapters();
  const permission = useDevicePermission('location');
  const isGranted = permission.state === 'granted';
  const query = useQuery({
    queryKey: ['devicePosition'],
    queryFn: async ({ client, queryKey }) =>
      selectPosition(client.getQueryData(queryKey), await location.getPosition()),
    enabled: isGranted,
    // A failed read is repeated on returning from Settings.
    staleTime: ({ state }) => (state.data?.status === 'found' ? POSITION_STALE_TIME_MS : 0),
  });

  const position = isGranted && query.data?.status === 'found' ? query.data.coordinate : undefined;
  return { position, permission, query };
}
