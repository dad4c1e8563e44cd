import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { RoleGate } from '@/components/app/RoleGate';
import { ReviewEditor } from '@/components/staff/review/ReviewEditor';
import { Screen, StateView } from '@/components/ui';
import { useContributionReview } from '@/hooks/useReviews';
import { hasErrorStatus } from '@/services/api/errors';

const TITLE = 'Review';

function Review({ id }: { id: string }): ReactElement {
  const query = useContributionReview(id);
  const { data, error, refetch } = query;

  // A conflict after the form has opened is shown on saving, so that no typing is lost.
  if (hasErrorStatus(error, 404) || (!data && hasErrorStatus(error, 409))) {
    return (
      <Screen title={TITLE}>
        <StateView
          illustration="inbox"
          title="No review needed"
          message={error.message}
          action={{
            label: 'Back to the queue',
            onPress: () => router.dismissTo('/staff/contributions'),
          }}
        />
      </Screen>
    );
  }
  return (
    <QueryBoundary query={query} screenTitle={TITLE}>
      {(review) => (
        <ReviewEditor
          title={TITLE}
          review={review}
          refetchReview={async () => (await refetch({ throwOnError: true })).data ?? review}
        />
      )}
    </QueryBoundary>
  );
}

export default function ReviewRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGate requiredRole="staff" title={TITLE}>
      <Review key={id} id={id} />
    </RoleGate>
  );
}
