import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { COLORS, RADII, SCREEN_GUTTER, SPACING } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const VISIBILITY_TIME_MS = 2500;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    text1 ? (
      <View aria-hidden={!isVisible} style={styles.toast}>
        <Icon name="checkmark-circle" tone="inverse" />
        <Text variant="bodyStrong" tone="inverse" style={styles.message}>
          {text1}
        </Text>
      </View>
    ) : null,
};

/** Renders toasts at the top of the window. Mount it once, after the rest of the app. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : 200 }}
      topOffset={insets.top + SPACING.sm}
      visibilityTime={VISIBILITY_TIME_MS}
    />
  );
}

/** Confirms a completed action. Errors belong inline, in a Banner or a FieldError. */
export function showConfirmationToast(message: string): void {
  Toast.show({ type: 'success', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SCREEN_GUTTER,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.primary,
  },
  message: { flexShrink: 1 },
});
