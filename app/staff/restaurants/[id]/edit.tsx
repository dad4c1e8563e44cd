import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { RoleGate } from '@/components/app/RoleGate';
import { RestaurantForm } from '@/components/staff/restaurants/RestaurantForm';
import { useStaffRestaurant } from '@/hooks/useStaffRestaurants';

const TITLE = 'Edit restaurant';

export default function EditRestaurantRoute(): ReactElement {
  return (
    <RoleGate requiredRole="staff" title={TITLE}>
      <RestaurantFormLoader />
    </RoleGate>
  );
}

function RestaurantFormLoader(): ReactElement {
  const query = useStaffRestaurant(useLocalSearchParams<{ id: string }>().id);

  return (
    <QueryBoundary query={query} screenTitle={TITLE}>
      {(restaurant) => <RestaurantForm title={TITLE} restaurant={restaurant} />}
    </QueryBoundary>
  );
}
