import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { RoleGate } from '@/components/app/RoleGate';
import { HoursForm } from '@/components/partner/HoursForm';
import { usePartnerRestaurant } from '@/hooks/usePartnerRestaurant';

const TITLE = 'Opening hours';

function PartnerHours(): ReactElement {
  return (
    <QueryBoundary query={usePartnerRestaurant()} screenTitle={TITLE}>
      {(restaurant) => <HoursForm title={TITLE} savedHours={restaurant.hours} />}
    </QueryBoundary>
  );
}

export default function PartnerHoursRoute(): ReactElement {
  return (
    <RoleGate requiredRole="partner" title={TITLE}>
      <PartnerHours />
    </RoleGate>
  );
}
