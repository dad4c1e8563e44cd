import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ServerPhoto } from '@/components/photos/ServerPhoto';
import { Badge, BadgeRow, Card, ListRow, Text } from '@/components/ui';
import type { ReviewQueueItem } from '@/services/reviews';
import { OUTLINE, RADII } from '@/theme';
import { formatDateTime } from '@/utils/dates';

interface ReviewQueueCardProps {
  item: ReviewQueueItem;
  onPress: () => void;
}

export const QUEUE_THUMBNAIL_SIZE = 72;

export function ReviewQueueCard({ item, onPress }: ReviewQueueCardProps): ReactElement {
  const { barcode, productName, photos, createdAt, isClaimedByOther } = item;
  const frontPhoto = photos.find(({ label }) => label === 'front');

  return (
    <Card padded={false}>
      <ListRow
        strong
        title={productName ?? 'New product'}
        subtitle={barcode}
        leading={
          frontPhoto && <ServerPhoto url={frontPhoto.url} isPrivate label="" style={styles.photo} />
        }
        onPress={onPress}
      >
        <Text variant="caption" tone="secondary">
          {formatDateTime(createdAt)}
        </Text>
        {isClaimedByOther && (
          <BadgeRow>
            <Badge label="With a colleague" icon="eye-outline" tone="warning" />
          </BadgeRow>
        )}
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: {
    ...OUTLINE,
    width: QUEUE_THUMBNAIL_SIZE,
    height: QUEUE_THUMBNAIL_SIZE,
    borderRadius: RADII.input,
  },
});
