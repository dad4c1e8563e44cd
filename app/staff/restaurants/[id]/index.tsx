import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { RoleGate } from '@/components/app/RoleGate';
import { RestaurantRecord } from '@/components/staff/restaurants/RestaurantRecord';
import { useStaffRestaurant } from '@/hooks/useStaffRestaurants';

const TITLE = 'Restaurant';

export default function StaffRestaurantRoute(): ReactElement {
  return (
    <RoleGate requiredRole="staff" title={TITLE}>
      <RestaurantRecordLoader />
    </RoleGate>
  );
}

function RestaurantRecordLoader(): ReactElement {
  const query = useStaffRestaurant(useLocalSearchParams<{ id: string }>().id);

  return (
    <QueryBoundary query={query} screenTitle={TITLE}>
      {(restaurant) => <RestaurantRecord title={TITLE} restaurant={restaurant} query={query} />}
    </QueryBoundary>
  );
}
