import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, OUTLINE, SPACING, TONES } from '@/theme';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
  disabled?: boolean;
}

/** A check box whose label is part of the touch target. */
export function Checkbox({
  label,
  hideLabel = false,
  value,
  onChange,
  error,
  disabled,
}: CheckboxProps): ReactElement {
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View style={[styles.box, value && styles.checked, Boolean(error) && styles.invalid]}>
          {value && <Icon name="checkmark" size={18} tone="inverse" />}
        </View>
        {!hideLabel && <Text style={styles.label}>{label}</Text>}
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  box: {
    ...OUTLINE,
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: 6,
    backgroundColor: COLORS.surface,
  },
  checked: { backgroundColor: COLORS.primary },
  invalid: { borderWidth: 2, borderColor: TONES.danger.foreground },
  label: { flex: 1 },
});
