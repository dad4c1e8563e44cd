import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { PaginatedList } from '@/components/app/PaginatedList';
import { ListGroup, ListRow, StateView } from '@/components/ui';
import { useFailingRefunds } from '@/hooks/useStaffOrders';
import type { FailingRefund } from '@/services/staffOrders';

import { RefundDetails } from './RefundDetails';

interface FailingRefundListProps {
  header: ReactNode;
}

const PURCHASE_KINDS = {
  order: { label: 'Order', icon: 'receipt-outline', path: '/staff/orders' },
  registration: { label: 'Registration', icon: 'clipboard-outline', path: '/staff/registrations' },
} as const;

function renderRefund({ item: refund }: { item: FailingRefund }): ReactElement {
  const { label, icon, path } = PURCHASE_KINDS[refund.purchase.kind];
  return (
    <ListGroup>
      <ListRow
        strong
        icon={icon}
        title={`${label} ${refund.purchase.number}`}
        onPress={() => router.push(`${path}/${refund.purchase.id}`)}
      />
      {/* The key keeps one refund's retry result off a recycled row. */}
      <RefundDetails key={refund.id} refund={refund} />
    </ListGroup>
  );
}

export function FailingRefundList({ header }: FailingRefundListProps): ReactElement {
  return (
    <PaginatedList
      query={useFailingRefunds()}
      keyExtractor={(refund) => refund.id}
      header={header}
      renderItem={renderRefund}
      empty={
        <StateView
          illustration="check"
          tint="green"
          title="No failing refunds"
          message="A refund appears here once it has failed three times."
        />
      }
    />
  );
}
