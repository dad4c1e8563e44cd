import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Shelf } from './Shelf';

interface ChipRowProps {
  /** Wraps onto more lines instead of scrolling. */
  wrap?: boolean;
  children: ReactNode;
}

/** A row of chips that scrolls to the screen edge. */
export function ChipRow({ wrap = false, children }: ChipRowProps): ReactElement {
  return wrap ? (
    <View style={styles.wrapped}>{children}</View>
  ) : (
    <Shelf gap={SPACING.sm}>{children}</Shelf>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
