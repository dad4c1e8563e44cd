import type { ReactElement } from 'react';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { OfflineBanner } from '@/components/app/OfflineBanner';
import { Banner, Button, ListGroup, ListRow, Sheet, StateView, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Payment } from '@/hooks/usePayment';
import { hasErrorStatus } from '@/services/api/errors';
import { formatMoney } from '@/utils/money';

import { PaymentDeclinedBanner } from './PaymentDeclinedBanner';

interface PaymentSheetProps {
  visible: boolean;
  /** The result of usePayment. */
  payment: Payment;
  amountCents: number;
  /** What is being paid for, such as `{ label: 'To', value: restaurant.name }`. */
  details: readonly { label: string; value: string }[];
  /** When the money is refunded. */
  footnote?: string;
  onClose: () => void;
}

export function PaymentSheet({
  visible,
  payment,
  amountCents,
  details,
  footnote,
  onClose,
}: PaymentSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const { status, isSubmitting, error, pay } = payment;
  const title = `Pay ${formatMoney(amountCents)}`;
  const isBusy = isSubmitting || status === 'paid';

  function renderButton(): ReactElement {
    if (status === 'closed' && !payment.canRestart)
      return <Button label="Done" onPress={onClose} />;
    const retryLabel = status === 'closed' ? 'Start again' : 'Try again';
    const isRetry = status === 'declined' || status === 'closed';
    return (
      <Button
        label={isRetry ? retryLabel : 'Pay now'}
        loading={isBusy}
        disabled={!isOnline}
        onPress={pay}
      />
    );
  }

  if (status === 'confirming' && !isSubmitting) {
    return (
      <Sheet visible={visible} title={title} hideTitle onClose={onClose}>
        <StateView
          compact
          illustration="hourglass"
          title="Confirming payment"
          message={
            isOnline
              ? "We're waiting to hear from your bank. Please don't pay again. You can close this, and we'll keep checking."
              : "You're offline. Please don't pay again. We'll check as soon as you're connected."
          }
        />
        <Text variant="caption" tone="secondary" align="center">
          Left the payment page before finishing? Reopen it. You won&apos;t be charged twice.
        </Text>
        <Button variant="link" label="Reopen payment page" disabled={!isOnline} onPress={pay} />
      </Sheet>
    );
  }

  // `closed` explains the server's 409 in its own words.
  const isErrorExplained = status === 'closed' && hasErrorStatus(error, 409);

  return (
    <Sheet
      visible={visible}
      title={title}
      dismissible={!isSubmitting}
      onClose={onClose}
      footer={renderButton()}
    >
      <ListGroup>
        {details.map(({ label, value }) => (
          <ListRow
            key={label}
            title={
              <Text variant="caption" tone="secondary">
                {label}
              </Text>
            }
            value={value}
          />
        ))}
      </ListGroup>
      {!isBusy && (
        <>
          {status === 'declined' && !error && <PaymentDeclinedBanner />}
          {status === 'closed' && (
            <Banner
              tone="warning"
              title="The time to pay ran out."
              message="If any money was taken, we refund it in full."
            />
          )}
          {isOnline ? (
            <ErrorBanner error={isErrorExplained ? null : error} />
          ) : (
            <OfflineBanner message="Connect to pay." />
          )}
        </>
      )}
      {footnote !== undefined && (
        <Text variant="caption" tone="secondary">
          {footnote}
        </Text>
      )}
    </Sheet>
  );
}
