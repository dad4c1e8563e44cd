import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, SPACING } from '@/theme';

import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldError } from './FieldError';
import { InputFrame } from './InputFrame';
import { Text } from './Text';

export interface TextFieldProps extends Omit<BaseInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Fixed text before the value, such as a currency symbol. */
  prefix?: string;
  /** A control at the end of the field, usually a plain IconButton. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A labelled text input with a hint and an inline error. Accepts every TextInput prop. */
export function TextField({
  label,
  hideLabel = false,
  hint,
  error,
  prefix,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Text variant="captionStrong">{label}</Text>}
      <InputFrame
        isFocused={isFocused}
        isInvalid={Boolean(error)}
        style={inputProps.editable === false && styles.readOnly}
      >
        {prefix !== undefined && (
          <Text tone="secondary" style={styles.prefix}>
            {prefix}
          </Text>
        )}
        <BaseInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocusChange={setIsFocused}
          style={[
            styles.input,
            prefix !== undefined && styles.prefixedInput,
            inputProps.multiline && styles.multilineInput,
          ]}
        />
        {trailing}
      </InputFrame>
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  readOnly: { backgroundColor: COLORS.muted },
  prefix: { paddingLeft: SPACING.lg },
  input: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  prefixedInput: { paddingLeft: SPACING.xs },
  multilineInput: { minHeight: 112, maxHeight: 220, textAlignVertical: 'top' },
});
