import type { ReactElement } from 'react';

import { PaymentSheet } from '@/components/payments/PaymentSheet';
import type { Payment } from '@/hooks/usePayment';
import type { Registration } from '@/services/registrations';
import { SERVICES } from '@/utils/offerings';
import { formatShares, formatWakalahStatement } from '@/utils/registrations';

interface RegistrationPaymentSheetProps {
  registration: Pick<
    Registration,
    'serviceType' | 'animal' | 'shares' | 'onBehalfOf' | 'totalCents'
  >;
  payment: Payment;
  onClose: () => void;
}

/** It opens when mounted. */
export function RegistrationPaymentSheet({
  registration,
  payment,
  onClose,
}: RegistrationPaymentSheetProps): ReactElement {
  return (
    <PaymentSheet
      visible
      payment={payment}
      amountCents={registration.totalCents}
      details={[
        { label: SERVICES[registration.serviceType].name, value: formatShares(registration) },
        ...registration.onBehalfOf.map((value, index) => ({ label: `Name ${index + 1}`, value })),
      ]}
      // On a small screen the form's copy of the statement can be below the visible area.
      footnote={`${formatWakalahStatement(registration.serviceType)} I can cancel for a full refund until a date is set.`}
      onClose={onClose}
    />
  );
}
