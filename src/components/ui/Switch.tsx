import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { COLORS, OUTLINE, RADII, TONES } from '@/theme';

import { Touchable } from './Touchable';

interface SwitchProps {
  /** The accessible name. Show the visible label in a ListRow, with the switch as `trailing`. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_INSET = 3;

/** An on/off control. */
export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, !value && OUTLINE, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: {
    ...OUTLINE,
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_INSET,
    padding: TRACK_INSET - OUTLINE.borderWidth,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.muted,
  },
  activeTrack: { borderColor: TONES.success.foreground, backgroundColor: TONES.success.foreground },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
});
