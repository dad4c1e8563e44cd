import type { ReactElement } from 'react';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { OfflineBanner } from '@/components/app/OfflineBanner';
import type { CheckoutStep } from '@/components/checkout/getCheckoutStep';
import { OrderingPausedBanner } from '@/components/menu/OrderingPausedBanner';
import { PaymentsUnavailableBanner } from '@/components/payments/PaymentsUnavailableBanner';
import { Banner } from '@/components/ui';

interface CheckoutNoticeProps {
  step: CheckoutStep;
  changes: string[];
  /** The server's refusal, shown when the step does not explain it. */
  refusal: unknown;
}

export function CheckoutNotice({ step, changes, refusal }: CheckoutNoticeProps): ReactElement {
  switch (step) {
    case 'confirming':
      return (
        <Banner
          tone="info"
          icon="hourglass"
          title="Confirming payment."
          message="Please don't pay again. Your order opens here as soon as it goes through."
        />
      );
    case 'offline':
      return <OfflineBanner message="Connect to check out. We'll keep your cart." />;
    case 'paymentsUnavailable':
      return <PaymentsUnavailableBanner />;
    case 'paused':
      return <OrderingPausedBanner />;
    case 'reviewChanges':
      return <Banner tone="danger" title="The menu has changed." message={changes.join(' ')} />;
    case 'pickTime':
      return <Banner tone="danger" icon="time" title="Pick another time" />;
    default:
      return <ErrorBanner error={refusal} />;
  }
}
