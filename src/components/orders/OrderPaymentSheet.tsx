import type { ComponentProps, ReactElement } from 'react';

import { PaymentSheet } from '@/components/payments/PaymentSheet';

interface OrderPaymentSheetProps extends Omit<
  ComponentProps<typeof PaymentSheet>,
  'details' | 'footnote'
> {
  restaurantName: string;
  pickupText: string;
}

export function OrderPaymentSheet({
  restaurantName,
  pickupText,
  ...sheetProps
}: OrderPaymentSheetProps): ReactElement {
  return (
    <PaymentSheet
      {...sheetProps}
      details={[
        { label: 'To', value: restaurantName },
        { label: 'Pickup', value: pickupText },
      ]}
      footnote="If the restaurant does not accept within 15 minutes, we refund you in full."
    />
  );
}
