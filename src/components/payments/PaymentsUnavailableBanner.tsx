import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';

/** Show it when useArePaymentsAvailable is false, before the user fills anything in. */
export function PaymentsUnavailableBanner(): ReactElement {
  return (
    <Banner
      tone="warning"
      title="Payments are not available right now."
      message="You can look around, but you can't pay in the app."
    />
  );
}
