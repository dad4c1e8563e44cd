import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/theme';

interface DividerProps {
  /** Uses the outline colour. */
  strong?: boolean;
}

/** A horizontal 1 pt line. */
export function Divider({ strong = false }: DividerProps): ReactElement {
  return <View style={{ height: 1, backgroundColor: strong ? COLORS.outline : COLORS.divider }} />;
}
