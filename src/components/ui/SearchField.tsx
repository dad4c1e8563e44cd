import { useState, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/theme';

import { BaseInput, type BaseInputProps } from './BaseInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SearchFieldProps extends Omit<BaseInputProps, 'style'> {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

interface SearchFieldButtonProps {
  placeholder: string;
  onPress: () => void;
}

/** The search pill, with a button that clears it. */
export function SearchField({ style, ...inputProps }: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputFrame isFocused={isFocused} style={[styles.pill, style]}>
      <Icon name="search" />
      <BaseInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...inputProps}
        onFocusChange={setIsFocused}
        style={styles.text}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          tone="secondary"
          icon="close-circle"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </InputFrame>
  );
}

/** A button that looks like the search pill and opens a search screen. */
export function SearchFieldButton({ placeholder, onPress }: SearchFieldButtonProps): ReactElement {
  return (
    <Touchable aria-label={placeholder} onPress={() => onPress()}>
      <InputFrame style={styles.pill}>
        <Icon name="search" tone="secondary" />
        <Text tone="secondary" numberOfLines={1} style={styles.text}>
          {placeholder}
        </Text>
      </InputFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADII.pill, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  text: { flex: 1, padding: SPACING.sm },
});
