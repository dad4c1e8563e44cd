import { useContext, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, OUTLINE, RADII, SPACING, TONES } from '@/theme';

import { IsInButtonRowContext } from './ButtonRow';
import { getForegroundColor, type ForegroundTone } from './foregroundColor';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

/** A labelled action, for components that render their own button. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  /** Label colour of a `secondary` or `link` button. */
  tone?: ForegroundTone;
  compact?: boolean;
  /** Right-aligned text, such as a total. */
  trailingText?: string;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** A text button. It ignores presses while `loading`. */
export function Button({
  label,
  onPress,
  icon,
  loading = false,
  disabled = false,
  variant = 'primary',
  tone,
  compact = false,
  trailingText,
  'aria-label': accessibleName,
  style,
}: ButtonProps): ReactElement {
  const isInButtonRow = useContext(IsInButtonRowContext);
  const labelTone = variant === 'primary' || variant === 'destructive' ? 'inverse' : tone;

  return (
    <Touchable
      aria-label={accessibleName ?? (trailingText ? `${label}, ${trailingText}` : label)}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== 'link' && [styles.outlined, !compact && styles.regular],
        styles[variant],
        isInButtonRow && styles.column,
        trailingText !== undefined && styles.split,
        loading && styles.loading,
        style,
      ]}
    >
      <View style={styles.content}>
        {loading && <ActivityIndicator aria-hidden color={getForegroundColor(labelTone)} />}
        {!loading && icon && <Icon name={icon} size={18} tone={labelTone} />}
        <Text
          variant={variant === 'link' ? 'captionStrong' : 'subheading'}
          tone={labelTone}
          align={trailingText ? 'left' : 'center'}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {trailingText !== undefined && (
        <Text variant="subheading" tone={labelTone}>
          {trailingText}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  outlined: {
    ...OUTLINE,
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  column: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  regular: { minHeight: 52 },
  primary: { backgroundColor: COLORS.primary },
  secondary: { backgroundColor: COLORS.surface },
  destructive: { backgroundColor: TONES.danger.foreground, borderColor: TONES.danger.foreground },
  link: { paddingVertical: SPACING.xs },
  split: {
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACING.sm,
  },
  loading: { opacity: 0.8 },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, flexShrink: 1 },
  label: { flexShrink: 1 },
});
