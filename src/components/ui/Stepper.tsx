import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { COLORS, OUTLINE, RADII } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** What is counted. The buttons are named "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
}

/** A pill that changes an integer by one, between `min` and `max`. */
export function Stepper({ label, value, onChange, min = 0, max }: StepperProps): ReactElement {
  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${label}, ${nextValue}`);
  }

  return (
    <View role="group" aria-label={label} style={styles.pill}>
      <IconButton
        variant="plain"
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="bodyStrong" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        variant="plain"
        icon="add"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...OUTLINE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  value: { minWidth: 20, marginHorizontal: -4, fontVariant: ['tabular-nums'] },
});
