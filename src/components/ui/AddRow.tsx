import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { OUTLINE, RADII, SPACING } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface AddRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A dashed button that appends an item to the list above it. */
export function AddRow({ label, onPress, icon = 'add', style }: AddRowProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.row, style]}>
      <Icon name={icon} />
      <Text align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...OUTLINE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 48,
    padding: SPACING.sm,
    borderStyle: 'dashed',
    borderRadius: RADII.input,
  },
  label: { flexShrink: 1 },
});
