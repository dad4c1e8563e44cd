import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SignInPrompt } from '@/components/app/SignInPrompt';
import { StateView } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage, hasErrorStatus, NetworkError } from '@/services/api/errors';

interface QueryErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

/** Explains why a query has nothing to show: offline, signed out, not found or failed. */
export function QueryErrorView({ error, onRetry }: QueryErrorViewProps): ReactElement {
  const isOnline = useIsOnline();
  const retryAction = { label: 'Try again', onPress: onRetry };

  if (error instanceof NetworkError && !isOnline) {
    return <StateView kind="offline" action={retryAction} />;
  }
  if (hasErrorStatus(error, 401)) return <SignInPrompt />;
  if (hasErrorStatus(error, 404)) {
    return (
      <StateView
        illustration="magnifier"
        title="Not found"
        message={error.message}
        action={{ label: 'Go back', onPress: () => router.back() }}
      />
    );
  }
  return (
    <StateView
      kind="error"
      title="We couldn't load this"
      message={getErrorMessage(error)}
      action={retryAction}
    />
  );
}
