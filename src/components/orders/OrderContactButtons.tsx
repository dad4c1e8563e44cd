import { useState, type ReactElement } from 'react';

import { useAdapters } from '@/adapters/adapters';
import { Banner, Button, ButtonRow } from '@/components/ui';
import { useDirections } from '@/hooks/useDirections';
import type { Restaurant } from '@/services/restaurants';

interface OrderContactButtonsProps {
  restaurant: Restaurant;
}

export function OrderContactButtons({ restaurant }: OrderContactButtonsProps): ReactElement {
  const { externalApps } = useAdapters();
  const { openDirections, directionsError } = useDirections();
  const [hasCallFailed, setHasCallFailed] = useState(false);
  const { phone } = restaurant;

  async function callRestaurant(phoneNumber: string): Promise<void> {
    setHasCallFailed(!(await externalApps.openDialer(phoneNumber)));
  }

  return (
    <>
      {directionsError !== null && <Banner tone="danger" message={directionsError} />}
      {hasCallFailed && (
        <Banner tone="danger" message={`We couldn't start the call. The number is ${phone}.`} />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="navigate-outline"
          label="Directions"
          onPress={() => openDirections(restaurant)}
        />
        {phone !== null && (
          <Button
            variant="secondary"
            icon="call-outline"
            label="Call"
            onPress={() => void callRestaurant(phone)}
          />
        )}
      </ButtonRow>
    </>
  );
}
