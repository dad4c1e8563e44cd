import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';

export function OrderingPausedBanner(): ReactElement {
  return (
    <Banner
      tone="warning"
      icon="pause-circle"
      title="This restaurant isn't taking orders right now."
      message="Please check back later."
    />
  );
}
