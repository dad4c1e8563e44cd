import type { ComponentProps, ReactElement } from 'react';

import { ProviderReferenceRow } from '@/components/payments/ProviderReferenceRow';
import { Badge, ListGroup, ListRow, SectionHeader, Text } from '@/components/ui';
import type { StaffPayment } from '@/services/staffOrders';
import { formatDateTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { RefundDetails } from './RefundDetails';

interface PaymentListProps {
  payments: readonly StaffPayment[];
}

const STATE_BADGES: Record<StaffPayment['state'], ComponentProps<typeof Badge>> = {
  pending: { label: 'Unconfirmed', tone: 'warning', icon: 'time' },
  declined: { label: 'Declined', tone: 'danger', icon: 'close-circle' },
  succeeded: { label: 'Received', tone: 'success', icon: 'checkmark' },
};

/** Each payment attempt of an order or a registration, with its refund. */
export function PaymentList({ payments }: PaymentListProps): ReactElement {
  return (
    <>
      <SectionHeader title="Payments" />
      {payments.length === 0 && <Text tone="secondary">No payment was started.</Text>}
      {payments.map(({ id, state, amountCents, createdAt, intentId, refund }) => (
        <ListGroup key={id}>
          <ListRow
            strong
            title={formatMoney(amountCents)}
            subtitle={formatDateTime(createdAt)}
            accessory={<Badge {...STATE_BADGES[state]} />}
          />
          {intentId && <ProviderReferenceRow reference={intentId} />}
          {refund && <RefundDetails refund={refund} />}
        </ListGroup>
      ))}
    </>
  );
}
