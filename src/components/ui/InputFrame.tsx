import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, OUTLINE, RADII, TONES } from '@/theme';

interface InputFrameProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The outline of an input. An inset shadow thickens it, so that focus does not shift the layout. */
export function InputFrame({
  isFocused,
  isInvalid,
  style,
  children,
}: InputFrameProps): ReactElement {
  const borderColor = isInvalid ? TONES.danger.foreground : COLORS.outline;

  return (
    <View
      style={[
        styles.frame,
        (isFocused || isInvalid) && { borderColor, boxShadow: `inset 0 0 0 1px ${borderColor}` },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...OUTLINE,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderRadius: RADII.input,
    backgroundColor: COLORS.surface,
  },
});
