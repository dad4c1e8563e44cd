import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { COLORS, TINTS, type Tint } from '@/theme';

interface IllustrationPanelProps {
  tint: Tint;
  /** Adds the eight-point star pattern, for large panels. */
  patterned?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const PATTERN_SIZE = 36;
/** Two squares around one centre, the second rotated by 45 degrees. */
const STAR_PATH = 'M10 10H26V26H10Z M18 6.7L29.3 18L18 29.3L6.7 18Z';

/** A tinted background that centres its illustrations in a row. Size it with `style`. */
export function IllustrationPanel({
  tint,
  patterned = false,
  style,
  children,
}: IllustrationPanelProps): ReactElement {
  return (
    <View style={[styles.panel, { backgroundColor: TINTS[tint] }, style]}>
      {patterned && <StarPattern />}
      {children}
    </View>
  );
}

function StarPattern(): ReactElement {
  const patternId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={PATTERN_SIZE}
            height={PATTERN_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path d={STAR_PATH} fill="none" stroke={COLORS.outline} strokeOpacity={0.07} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
