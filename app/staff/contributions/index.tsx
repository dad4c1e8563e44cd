import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PaginatedList } from '@/components/app/PaginatedList';
import { RoleGate } from '@/components/app/RoleGate';
import { QUEUE_THUMBNAIL_SIZE, ReviewQueueCard } from '@/components/staff/review/ReviewQueueCard';
import { Button, Screen, StateView } from '@/components/ui';
import { flattenPages } from '@/hooks/useCursorQuery';
import { useReviewQueue } from '@/hooks/useReviews';

const TITLE = 'Review queue';

function openReview(id: string): void {
  router.push(`/staff/contributions/${id}`);
}

function ReviewQueue(): ReactElement {
  const query = useReviewQueue();
  const oldestAvailable = flattenPages(query.data).find((item) => !item.isClaimedByOther);

  return (
    <Screen
      title={TITLE}
      scrollable={false}
      padded={false}
      footer={
        oldestAvailable && (
          <Button label="Start with the oldest" onPress={() => openReview(oldestAvailable.id)} />
        )
      }
    >
      <PaginatedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ReviewQueueCard item={item} onPress={() => openReview(item.id)} />
        )}
        skeletonThumbnailSize={QUEUE_THUMBNAIL_SIZE}
        empty={
          <StateView
            illustration="inbox"
            tint="green"
            title="Nothing to review"
            message="New photos from shoppers appear here, oldest first."
            secondaryAction={{
              label: 'See unreviewed products',
              onPress: () => router.push('/staff/products?filter=unreviewed'),
            }}
          />
        }
      />
    </Screen>
  );
}

export default function ReviewQueueRoute(): ReactElement {
  return (
    <RoleGate requiredRole="staff" title={TITLE}>
      <ReviewQueue />
    </RoleGate>
  );
}
