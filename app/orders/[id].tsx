import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { SignInGate } from '@/components/app/SignInGate';
import { OrderStatusView } from '@/components/orders/OrderStatusView';
import { ListSkeleton } from '@/components/ui';
import { useOrder } from '@/hooks/useOrders';

function OrderStatus({ id }: { id: string }): ReactElement {
  const query = useOrder(id);
  return (
    <QueryBoundary query={query} screenTitle="Order" skeleton={<ListSkeleton count={3} />}>
      {(order) => <OrderStatusView order={order} query={query} />}
    </QueryBoundary>
  );
}

export default function OrderStatusRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignInGate title="Order" message="Sign in to see this order and its pickup code.">
      <OrderStatus key={id} id={id} />
    </SignInGate>
  );
}
