import type { ReactElement } from 'react';

import { SignInGate } from '@/components/app/SignInGate';
import { OrderList } from '@/components/orders/OrderList';

export default function OrdersRoute(): ReactElement {
  return (
    <SignInGate title="My orders" message="Sign in to see your orders and pickup codes.">
      <OrderList />
    </SignInGate>
  );
}
