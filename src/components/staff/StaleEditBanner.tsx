import type { ReactElement } from 'react';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { Banner } from '@/components/ui';
import { isStaleEditError } from '@/hooks/useVersionedForm';

interface StaleEditBannerProps {
  /** The `saveError` of useVersionedForm. Any other error is shown as ErrorBanner shows it. */
  error: Error | null;
}

export function StaleEditBanner({ error }: StaleEditBannerProps): ReactElement {
  if (!isStaleEditError(error)) return <ErrorBanner error={error} />;
  return (
    <Banner
      tone="warning"
      title="Someone else changed this while you were editing."
      message="We kept what you typed and loaded their other changes. Check them, then save again."
    />
  );
}
