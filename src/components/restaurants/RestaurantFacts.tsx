import type { ReactElement } from 'react';

import { Badge, BadgeRow } from '@/components/ui';
import type { Restaurant } from '@/services/restaurants';
import type { HalalStatus } from '@/utils/halalStatus';

interface RestaurantFactsProps {
  restaurant: Restaurant;
  status: HalalStatus;
}

/** The facts that are known, whether reassuring or not. An unknown fact is omitted. */
export function RestaurantFacts({ restaurant, status }: RestaurantFactsProps): ReactElement | null {
  const { muslimOwned, servesAlcohol, wholeMenuHalal } = restaurant;
  if (muslimOwned === null && servesAlcohol === null && wholeMenuHalal === null) return null;
  const menuLabel = status === 'certified' ? 'Whole menu is Halal' : 'Whole menu said to be Halal';

  return (
    <BadgeRow>
      {muslimOwned === true && <Badge icon="checkmark" label="Muslim-owned" />}
      {muslimOwned === false && <Badge icon="remove" label="Not Muslim-owned" />}
      {servesAlcohol === false && <Badge icon="checkmark" label="No alcohol served" />}
      {servesAlcohol === true && <Badge icon="warning" tone="warning" label="Serves alcohol" />}
      {wholeMenuHalal === true && <Badge icon="checkmark" label={menuLabel} />}
      {wholeMenuHalal === false && (
        <Badge icon="warning" tone="warning" label="Not every dish is Halal" />
      )}
    </BadgeRow>
  );
}
