import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OrderLines } from '@/components/orders/OrderLines';
import { OrderStateBadge } from '@/components/orders/OrderStateBadge';
import {
  Badge,
  BadgeRow,
  ListGroup,
  ListRow,
  SectionHeader,
  Timeline,
  type TimelineStep,
} from '@/components/ui';
import type { StaffOrder } from '@/services/staffOrders';
import { formatDateTime, formatDateTimePhrase } from '@/utils/dates';
import { describeOrderEnding } from '@/utils/orderEnding';
import { ORDER_STATE_LABELS } from '@/utils/orderStatus';

import { PaymentList } from './PaymentList';

interface StaffOrderDetailsProps {
  order: StaffOrder;
}

function buildHistorySteps(order: StaffOrder): TimelineStep[] {
  return order.timeline.map(({ state, createdAt }) => {
    const ending = state === order.state ? describeOrderEnding(order) : undefined;
    return {
      title: state === 'pending_payment' ? 'Placed' : ORDER_STATE_LABELS[state],
      status: ending ? 'failed' : 'complete',
      time: formatDateTime(createdAt, order.utcOffsetMinutes),
      description: ending,
    };
  });
}

export function StaffOrderDetails({ order }: StaffOrderDetailsProps): ReactElement {
  return (
    <>
      <BadgeRow>
        <OrderStateBadge state={order.state} />
        {order.isOverdue && <Badge tone="danger" icon="alert-circle" label="Overdue" />}
      </BadgeRow>
      <ListGroup>
        <ListRow
          strong
          icon="storefront-outline"
          title={order.restaurantName}
          onPress={() => router.push(`/staff/restaurants/${order.restaurantId}`)}
        />
        <ListRow icon="person-outline" title={order.customerEmail ?? 'Deleted account'} />
        <ListRow
          icon="time-outline"
          title={`Pickup ${formatDateTimePhrase(order.pickupAt, order.utcOffsetMinutes)}`}
        />
      </ListGroup>
      <OrderLines order={order} />
      <PaymentList payments={order.payments} />
      <SectionHeader title="Timeline" />
      <Timeline steps={buildHistorySteps(order)} />
    </>
  );
}
