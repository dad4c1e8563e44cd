import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '@/theme';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

interface ListSkeletonProps {
  count?: number;
  /** Size of the real card's Thumbnail; omit it for cards without one. */
  thumbnailSize?: number;
}

/** Card-shaped placeholders for a loading list, exposed as a progress bar named "Loading". */
export function ListSkeleton({ count = 4, thumbnailSize }: ListSkeletonProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          {thumbnailSize !== undefined && (
            <Skeleton width={thumbnailSize} height={thumbnailSize} radius={RADII.input} />
          )}
          <View style={styles.lines}>
            <Skeleton width="75%" height={18} />
            <Skeleton width="45%" height={20} radius={RADII.pill} />
            <Skeleton width="60%" height={14} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderColor: COLORS.divider,
  },
  lines: { flex: 1, gap: SPACING.sm },
});
