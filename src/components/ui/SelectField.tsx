import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { InputFrame } from './InputFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  /** Display text of the current value. */
  value?: string;
  placeholder?: string;
  onPress: () => void;
  icon?: IconName;
  error?: string;
  disabled?: boolean;
}

/** A form field that opens a picker: an OptionSheet, a date or a time. */
export function SelectField({
  label,
  value,
  placeholder = 'Choose',
  onPress,
  icon = 'chevron-down',
  error,
  disabled,
}: SelectFieldProps): ReactElement {
  const displayText = value || placeholder;

  return (
    <View style={styles.field}>
      <Text variant="captionStrong">{label}</Text>
      <Touchable
        aria-label={`${label}, ${displayText}`}
        disabled={disabled}
        onPress={() => onPress()}
      >
        <InputFrame isInvalid={Boolean(error)} style={styles.frame}>
          <Text tone={value ? 'default' : 'secondary'} style={styles.value}>
            {displayText}
          </Text>
          <Icon name={icon} size={18} />
        </InputFrame>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  value: { flex: 1 },
});
