import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/theme';

interface ShelfProps {
  gap?: number;
  children: ReactNode;
}

/** A horizontally scrolling row that extends through its parent's gutter to the edge. */
export function Shelf({ gap = SPACING.md, children }: ShelfProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.shelf}
      contentContainerStyle={[styles.content, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  shelf: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER },
  content: { paddingHorizontal: SCREEN_GUTTER },
});
