import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { useAdapters } from '@/adapters/adapters';
import { StaleDataBanner } from '@/components/app/StaleDataBanner';
import { RefundStatus } from '@/components/payments/RefundStatus';
import { CancelRegistration } from '@/components/registrations/CancelRegistration';
import { ProofSection } from '@/components/registrations/ProofSection';
import { RegistrationHeader } from '@/components/registrations/RegistrationHeader';
import { RegistrationPaymentSheet } from '@/components/registrations/RegistrationPaymentSheet';
import { RegistrationRecord } from '@/components/registrations/RegistrationRecord';
import { Button, FieldError, Screen } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getPaymentStatus, usePayment } from '@/hooks/usePayment';
import type { Registration } from '@/services/registrations';
import { formatDate, formatTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { buildCompletionSummary, hasProof } from '@/utils/registrations';

interface RegistrationDetailProps {
  registration: Registration;
  query: UseQueryResult<Registration>;
}

function describeState(registration: Registration): string {
  const { state, payment, scheduledDate } = registration;
  switch (state) {
    case 'pending_payment':
      return getPaymentStatus(registration) === 'confirming'
        ? "Confirming payment. Please don't pay again; this page updates when we hear from your bank."
        : `Pay by ${formatTime(payment.dueAt)} to keep this registration.`;
    case 'paid':
      return "We have your payment, and we'll email you when a date is set. Until then you can cancel for a full refund.";
    case 'scheduled':
      return `The farm will perform it on ${formatDate(scheduledDate!)}, insha'Allah. It can no longer be cancelled.`;
    case 'performed':
      return "Alhamdulillah, it has been performed. We'll email you when the meat has been distributed.";
    case 'distributed':
      return 'The meat has been distributed. May Allah accept it from you.';
    case 'cancelled':
    case 'refunded':
      return 'This registration was cancelled, so it will not be performed.';
  }
}

function ShareSummaryButton({ registration }: { registration: Registration }): ReactElement {
  const { externalApps } = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);

  async function shareSummary(): Promise<void> {
    setHasFailed(!(await externalApps.shareText(buildCompletionSummary(registration))));
  }

  return (
    <>
      {hasFailed && <FieldError message="We couldn't open sharing. Please try again." />}
      <Button icon="share-outline" label="Share summary" onPress={() => void shareSummary()} />
    </>
  );
}

export function RegistrationDetail({ registration, query }: RegistrationDetailProps): ReactElement {
  const isOnline = useIsOnline();
  const [isPaying, setIsPaying] = useState(false);
  const payment = usePayment({
    kind: 'registration',
    purchaseId: isPaying ? registration.id : undefined,
    onPaid: closePaymentSheet,
  });

  function openPaymentSheet(): void {
    payment.clearError();
    setIsPaying(true);
  }

  function closePaymentSheet(): void {
    setIsPaying(false);
    void query.refetch();
  }

  function renderFooter(): ReactElement | null {
    if (registration.state === 'distributed') {
      return <ShareSummaryButton registration={registration} />;
    }
    if (registration.state !== 'pending_payment') return null;
    const isConfirming = getPaymentStatus(registration) === 'confirming';
    return (
      <Button
        variant={isConfirming ? 'secondary' : 'primary'}
        label={isConfirming ? 'Check payment' : 'Continue to payment'}
        trailingText={isConfirming ? undefined : formatMoney(registration.totalCents)}
        disabled={!isOnline}
        onPress={openPaymentSheet}
      />
    );
  }

  return (
    <Screen
      title={`Registration ${registration.number}`}
      onRefresh={query.refetch}
      footer={renderFooter()}
    >
      <StaleDataBanner query={query} />
      <RegistrationHeader registration={registration} message={describeState(registration)} />
      <RefundStatus refunds={registration.payment.refunds} />
      {hasProof(registration) && <ProofSection registration={registration} />}
      <RegistrationRecord registration={registration} />
      <CancelRegistration registration={registration} />
      {isPaying && (
        <RegistrationPaymentSheet
          registration={registration}
          payment={payment}
          onClose={closePaymentSheet}
        />
      )}
    </Screen>
  );
}
