import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';

interface OfflineBannerProps {
  /** What being offline means on this screen. */
  message: string;
}

export function OfflineBanner({ message }: OfflineBannerProps): ReactElement {
  return <Banner icon="cloud-offline-outline" title="You're offline." message={message} />;
}
