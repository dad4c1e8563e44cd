import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, OUTLINE, RADII, SPACING } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** Shows a cross while selected; `onPress` performs the removal. */
  removable?: boolean;
  /** Shows a chevron; `onPress` opens a picker. */
  dropdown?: boolean;
  /** Defaults to `checkbox` when `selected` is given without `dropdown`, else to `button`. */
  role?: 'button' | 'checkbox' | 'radio';
  'aria-label'?: string;
}

/** A pill for a filter, a choice or a picker. */
export function Chip({
  label,
  onPress,
  selected,
  icon,
  removable = false,
  dropdown = false,
  role = selected === undefined || dropdown ? 'button' : 'checkbox',
  'aria-label': accessibleName = label,
}: ChipProps): ReactElement {
  const tone = selected ? 'inverse' : 'default';
  const showsCross = removable && selected;

  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="captionStrong" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {(showsCross || dropdown) && (
          <Icon name={showsCross ? 'close' : 'chevron-down'} size={15} tone={tone} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, maxWidth: '100%', paddingVertical: SPACING.xs },
  pill: {
    ...OUTLINE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  selected: { backgroundColor: COLORS.primary },
  label: { flexShrink: 1 },
});
