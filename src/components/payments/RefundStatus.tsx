import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import type { Refund } from '@/services/payments';
import { formatDateTimePhrase } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

interface RefundStatusProps {
  /** A purchase's `payment.refunds`. An empty list renders nothing. */
  refunds: readonly Refund[];
}

// A cancellation is explained by the screen around this component.
const REASON_TEXTS: Record<Refund['reason'], string> = {
  cancelled: '',
  duplicate_payment: 'You paid twice. ',
  late_payment: 'Your payment arrived too late. ',
  wrong_amount: "The amount paid didn't match the total. ",
};

export function RefundStatus({ refunds }: RefundStatusProps): ReactElement {
  return (
    <>
      {refunds.map(({ id, amountCents, reason, refundedAt }) =>
        refundedAt ? (
          <Banner
            key={id}
            tone="success"
            title={`${formatMoney(amountCents)} refunded.`}
            message={`${REASON_TEXTS[reason]}Sent back to your payment method ${formatDateTimePhrase(refundedAt)}. Your bank may take a few days to show it.`}
          />
        ) : (
          <Banner
            key={id}
            tone="info"
            icon="time"
            title={`Refund of ${formatMoney(amountCents)} on its way.`}
            message={`${REASON_TEXTS[reason]}You don't need to do anything.`}
          />
        )
      )}
    </>
  );
}
