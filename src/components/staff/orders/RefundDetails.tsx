import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { Badge, Banner, Button, Text } from '@/components/ui';
import { useRetryRefund } from '@/hooks/useStaffOrders';
import type { StaffRefund } from '@/services/staffOrders';
import { SPACING } from '@/theme';
import { formatDateTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { pluralize } from '@/utils/pluralize';

interface RefundDetailsProps {
  refund: StaffRefund;
}

const REASON_LABELS: Record<StaffRefund['reason'], string> = {
  cancelled: 'Purchase did not go ahead',
  duplicate_payment: 'Paid twice',
  late_payment: 'Paid too late',
  wrong_amount: 'Wrong amount paid',
};

function renderStateBadge({ state, failureCount }: StaffRefund): ReactElement {
  if (state === 'succeeded') return <Badge tone="success" icon="checkmark" label="Refunded" />;
  if (failureCount === 0) return <Badge tone="info" icon="time" label="Sending" />;
  const label = `Failed ${pluralize(failureCount, 'time')}`;
  return <Badge tone="danger" icon="alert-circle" label={label} />;
}

/** A refund's amount and state, with a retry button while it is failing. */
export function RefundDetails({ refund }: RefundDetailsProps): ReactElement {
  const retry = useRetryRefund();
  const isFailing = refund.state === 'pending' && refund.failureCount > 0;

  return (
    <View style={styles.details}>
      <View style={styles.heading}>
        <Text variant="bodyStrong">Refund of {formatMoney(refund.amountCents)}</Text>
        {renderStateBadge(refund)}
      </View>
      <Text variant="caption" tone="secondary">
        {REASON_LABELS[refund.reason]} · {formatDateTime(refund.refundedAt ?? refund.createdAt)}
      </Text>
      {isFailing && (
        <>
          <Text variant="caption" selectable>
            <Text variant="captionStrong">Last error:</Text> {refund.lastError}
          </Text>
          <Text variant="caption">
            <Text variant="captionStrong">Next automatic try:</Text>{' '}
            {formatDateTime(refund.nextAttemptAt)}
          </Text>
          {retry.data?.state === 'pending' && (
            <Banner tone="danger" title="It failed again." message="The money is still owed." />
          )}
          <ErrorBanner error={retry.error} />
          <Button
            compact
            variant="secondary"
            icon="refresh"
            label="Retry refund"
            loading={retry.isPending}
            onPress={() => retry.mutate(refund.id)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm, padding: SPACING.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
