import { useState } from 'react';

import { useAdapters } from '@/adapters/adapters';
import type { Destination } from '@/adapters/externalApps/externalApps';

interface Directions {
  /** Takes a restaurant, or any object with its name, country and coordinates. */
  openDirections: (destination: Destination) => void;
  /** Show it in a danger Banner. */
  directionsError: string | null;
}

/** Hands a destination to the device's maps app. */
export function useDirections(): Directions {
  const { externalApps } = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);

  return {
    openDirections: ({ name, country, lat, lng }) => {
      void externalApps
        .openDirections({ name, country, lat, lng })
        .then((isOpened) => setHasFailed(!isOpened));
    },
    directionsError: hasFailed ? "We couldn't open a maps app on this phone." : null,
  };
}
