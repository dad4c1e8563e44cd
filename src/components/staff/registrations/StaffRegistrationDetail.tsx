import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { StaleDataBanner } from '@/components/app/StaleDataBanner';
import { ProviderReferenceRow } from '@/components/payments/ProviderReferenceRow';
import { RegistrationHeader } from '@/components/registrations/RegistrationHeader';
import { RegistrationRecord } from '@/components/registrations/RegistrationRecord';
import { AdvanceSheet } from '@/components/staff/registrations/AdvanceSheet';
import { ProofEditor } from '@/components/staff/registrations/ProofEditor';
import { RescheduleRow } from '@/components/staff/registrations/RescheduleRow';
import { StaffCancellation } from '@/components/staff/registrations/StaffCancellation';
import { Button, ListGroup, ListRow, Screen } from '@/components/ui';
import { getPaymentStatus, type PaymentStatus } from '@/hooks/usePayment';
import type { StaffRegistration } from '@/services/staffRegistrations';
import { formatDateTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { getEventTime, NEXT_STEPS } from '@/utils/registrations';

interface StaffRegistrationDetailProps {
  registration: StaffRegistration;
  query: UseQueryResult<StaffRegistration>;
}

const PAYMENT_LABELS: Record<PaymentStatus, string> = {
  unpaid: 'Not started',
  confirming: 'Not confirmed yet',
  declined: 'Declined',
  closed: 'Never paid',
  paid: 'Received',
};

function PayerDetails({ registration }: { registration: StaffRegistration }): ReactElement {
  const { registrant, payment, paymentRef } = registration;

  return (
    <ListGroup title="Registrant and payment">
      <ListRow
        icon="person-outline"
        title={registrant ? (registrant.displayName ?? 'No name given') : 'Account deleted'}
        subtitle={registrant?.email}
      />
      <ListRow title="Payment" value={PAYMENT_LABELS[getPaymentStatus(registration)]} />
      {paymentRef ? <ProviderReferenceRow reference={paymentRef} /> : null}
      {payment.refunds.map(({ id, amountCents, refundedAt }) => (
        <ListRow
          key={id}
          title={refundedAt ? 'Refund sent' : 'Refund owed'}
          subtitle={refundedAt ? formatDateTime(refundedAt) : 'Retried until it succeeds'}
          value={formatMoney(amountCents)}
        />
      ))}
    </ListGroup>
  );
}

export function StaffRegistrationDetail({
  registration,
  query,
}: StaffRegistrationDetailProps): ReactElement {
  const { id, number, state, scheduledDate, registrant } = registration;
  const [batch, setBatch] = useState<StaffRegistration[]>([]);
  const nextStep = NEXT_STEPS[state];
  const isScheduled = state === 'scheduled';
  // No proof is kept for a deleted account once its rite is performed.
  const acceptsProof = isScheduled || (registrant && getEventTime(registration, 'performed'));

  return (
    <Screen
      title={`Registration ${number}`}
      onRefresh={query.refetch}
      footer={
        nextStep && <Button label={nextStep.label} onPress={() => setBatch([registration])} />
      }
    >
      <StaleDataBanner query={query} />
      <RegistrationHeader registration={registration} />
      {isScheduled && scheduledDate && (
        <RescheduleRow registrationId={id} scheduledDate={scheduledDate} />
      )}
      {acceptsProof && <ProofEditor registration={registration} />}
      <RegistrationRecord registration={registration} />
      <PayerDetails registration={registration} />
      <StaffCancellation registration={registration} />
      <AdvanceSheet registrations={batch} onClose={() => setBatch([])} />
    </Screen>
  );
}
