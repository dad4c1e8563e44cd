import type { ReactElement } from 'react';

import { RoleGate } from '@/components/app/RoleGate';
import { RestaurantForm } from '@/components/staff/restaurants/RestaurantForm';

const TITLE = 'New restaurant';

export default function NewRestaurantRoute(): ReactElement {
  return (
    <RoleGate requiredRole="staff" title={TITLE}>
      <RestaurantForm title={TITLE} />
    </RoleGate>
  );
}
