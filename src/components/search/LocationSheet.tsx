import { useEffect, useEffectEvent, type ComponentProps, type ReactElement } from 'react';

import { useAdapters } from '@/adapters/adapters';
import type { Coordinate } from '@/adapters/location/location';
import { Sheet, StateView } from '@/components/ui';
import { usePosition } from '@/hooks/usePosition';

interface LocationSheetProps {
  onLocated?: (position: Coordinate) => void;
  onClose: () => void;
}

type SheetState = Pick<ComponentProps<typeof StateView>, 'message' | 'action'> & { title: string };

/** Explains why the location is needed before the system asks. Mount it to show it. */
export function LocationSheet({ onLocated, onClose }: LocationSheetProps): ReactElement {
  const { externalApps } = useAdapters();
  const { position, permission, query } = usePosition();

  const reportPosition = useEffectEvent((coordinate: Coordinate) => onLocated?.(coordinate));
  useEffect(() => {
    if (position) reportPosition(position);
  }, [position]);

  async function requestPermission(): Promise<void> {
    if ((await permission.request()) !== 'granted') onClose();
  }

  function getSheetState(): SheetState {
    if (permission.state === 'blocked') {
      return {
        title: 'Location is off for Dulang',
        message:
          'Allow it in Settings to see what is nearest. Until then, pick a country and search.',
        action: { label: 'Open Settings', onPress: () => void externalApps.openSettings() },
      };
    }
    if (permission.state === 'granted' && query.data && query.data.status !== 'found') {
      return {
        title: "We couldn't find you",
        message:
          query.data.status === 'servicesDisabled'
            ? "Turn on your phone's location services, then try again."
            : 'Your phone has no position yet. Try again near a window or outdoors.',
        action: {
          label: 'Try again',
          loading: query.isFetching,
          onPress: () => void query.refetch(),
        },
      };
    }
    return {
      title: 'See what is near you',
      message:
        'Your location sorts restaurants by distance and shows you on the map. We never store it.',
      action: {
        label: 'Use my location',
        loading: permission.state === 'granted',
        onPress: () => void requestPermission(),
      },
    };
  }

  const sheetState = getSheetState();
  return (
    <Sheet visible hideTitle title={sheetState.title} onClose={onClose}>
      <StateView
        compact
        illustration="pin"
        tint="blue"
        {...sheetState}
        secondaryAction={{ label: 'Not now', onPress: onClose }}
      />
    </Sheet>
  );
}
