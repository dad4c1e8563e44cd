import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { RoleGate } from '@/components/app/RoleGate';
import { StaffOrderDetails } from '@/components/staff/orders/StaffOrderDetails';
import { Screen } from '@/components/ui';
import { useStaffOrder } from '@/hooks/useStaffOrders';

const TITLE = 'Order';

function StaffOrderLoader(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStaffOrder(id);

  return (
    <Screen title={query.data ? `${TITLE} ${query.data.number}` : TITLE} onRefresh={query.refetch}>
      <QueryBoundary query={query}>{(order) => <StaffOrderDetails order={order} />}</QueryBoundary>
    </Screen>
  );
}

export default function StaffOrderRoute(): ReactElement {
  return (
    <RoleGate requiredRole="staff" title={TITLE}>
      <StaffOrderLoader />
    </RoleGate>
  );
}
