import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { getErrorMessage } from '@/services/api/errors';

interface ErrorBannerProps {
  /** Usually a mutation's `error`. Null renders nothing. */
  error: unknown;
  /** Adds a "Try again" link, for when no submit button is near. */
  onRetry?: () => void;
}

/** Shows a failed action's message inline. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement | null {
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(error)}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}
