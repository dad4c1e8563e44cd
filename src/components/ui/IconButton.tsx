import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, OUTLINE, RADII } from '@/theme';

import type { ForegroundTone } from './foregroundColor';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `filled` marks an active state and also suits dark backgrounds. */
  variant?: 'outlined' | 'filled' | 'plain';
  tone?: ForegroundTone;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A round, icon-only button. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  tone,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon name={icon} size={21} tone={variant === 'filled' ? 'inverse' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  outlined: { ...OUTLINE, backgroundColor: COLORS.surface },
  filled: { ...OUTLINE, borderColor: COLORS.textInverse, backgroundColor: COLORS.primary },
});
