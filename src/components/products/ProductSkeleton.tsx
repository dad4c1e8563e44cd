import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui';
import { RADII, SPACING } from '@/theme';

export function ProductSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      <Skeleton width="60%" height={26} />
      <Skeleton width="45%" height={14} />
      <Skeleton height={148} radius={RADII.card} />
      <Skeleton width="50%" height={22} />
      <Skeleton height={132} radius={RADII.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
});
