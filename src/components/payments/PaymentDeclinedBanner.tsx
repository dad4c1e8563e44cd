import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';

export function PaymentDeclinedBanner(): ReactElement {
  return <Banner tone="danger" title="Payment declined." message="You have not been charged." />;
}
