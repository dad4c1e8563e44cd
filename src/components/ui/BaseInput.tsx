import { useEffect, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { COLORS, TEXT_STYLES } from '@/theme';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

interface FocusProps {
  onFocusChange: (isFocused: boolean) => void;
}

/** The unframed text input that every field is built on. */
export function BaseInput({
  value,
  onChangeText,
  onFocus,
  onBlur,
  onFocusChange,
  style,
  ...inputProps
}: BaseInputProps & FocusProps): ReactElement {
  // A Sheet's portal delivers `value` one render late, which would move the caret and interrupt
  // IME composition. `pendingText` covers that render.
  const [pendingText, setPendingText] = useState<string>();
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- batched with the portal's update
    setPendingText(undefined);
  }, [pendingText]);

  return (
    <TextInput
      placeholderTextColor={COLORS.textSecondary}
      cursorColor={COLORS.text}
      maxFontSizeMultiplier={2}
      {...inputProps}
      value={value === undefined ? undefined : (pendingText ?? value)}
      onChangeText={(text) => {
        setPendingText(text);
        onChangeText?.(text);
      }}
      onFocus={(event) => {
        onFocusChange(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        onFocusChange(false);
        onBlur?.(event);
      }}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    // `lineHeight` is omitted because it misaligns single-line inputs on iOS.
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: COLORS.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
