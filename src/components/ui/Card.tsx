import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, HARD_SHADOW, OUTLINE, RADII, SPACING, TONES, type Tone } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps {
  /** A status background, or `inverse` for ink. */
  tone?: Tone | 'inverse';
  /** Adds the hard shadow. */
  raised?: boolean;
  /** False removes the padding and gap, for content that reaches the outline. */
  padded?: boolean;
  /** Makes the whole card one button; it must then contain no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An outlined surface. */
export function Card({
  tone,
  raised = false,
  padded = true,
  onPress,
  'aria-label': accessibleName,
  style,
  children,
}: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    tone && { backgroundColor: tone === 'inverse' ? COLORS.primary : TONES[tone].background },
    raised && HARD_SHADOW,
    padded && styles.padded,
    style,
  ];

  return onPress ? (
    <Touchable aria-label={accessibleName} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View role={accessibleName ? 'group' : undefined} aria-label={accessibleName} style={cardStyle}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...OUTLINE,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
});
