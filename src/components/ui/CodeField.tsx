import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldError } from './FieldError';
import { InputFrame } from './InputFrame';
import { Text } from './Text';

interface CodeFieldProps extends Pick<BaseInputProps, 'ref' | 'autoFocus' | 'editable'> {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (code: string) => void;
  /** Called when an edit produces all six digits. */
  onComplete?: (code: string) => void;
  error?: string;
}

const CODE_LENGTH = 6;

/** Six digit cells over one input, so that paste and one-time-code autofill work. */
export function CodeField({
  label,
  value,
  onChangeText,
  onComplete,
  error,
  ...inputProps
}: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  // `maxLength` is not used: it would truncate a pasted "048 213" before the space is removed.
  function handleChangeText(text: string): void {
    const code = text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === value) return;
    onChangeText(code);
    if (code.length === CODE_LENGTH) onComplete?.(code);
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <InputFrame
              key={index}
              isFocused={isFocused && index === activeIndex}
              isInvalid={Boolean(error)}
              style={styles.cell}
            >
              <Text variant="nameLarge" role="none" maxFontSizeMultiplier={1.5}>
                {value[index]}
              </Text>
            </InputFrame>
          ))}
        </View>
        <BaseInput
          {...inputProps}
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocusChange={setIsFocused}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1, minHeight: 58, justifyContent: 'center' },
  // iOS excludes views with an opacity below 0.01 from hit testing.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
});
