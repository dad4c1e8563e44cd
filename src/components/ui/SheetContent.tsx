import { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore, type StoreApi } from 'zustand';

import { COLORS, MIN_TOUCH_SIZE, OUTLINE, RADII, SCREEN_GUTTER, SPACING } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetContentProps {
  title: string;
  /** Keeps `title` for screen readers only, for content with its own heading (a StateView). */
  hideTitle?: boolean;
  /** Called for the close button, the backdrop, a swipe and Android back. */
  onClose: () => void;
  /** False blocks closing, for example while a request is in flight. */
  dismissible?: boolean;
  /** Actions that stay visible under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

interface ClosingProps {
  closingStore: StoreApi<boolean>;
}

/** The sheet's card. Its bottom margin lifts it above the keyboard or the home indicator. */
export function SheetContent({
  title,
  hideTitle = false,
  onClose,
  dismissible = true,
  footer,
  children,
  closingStore,
}: SheetContentProps & ClosingProps): ReactElement {
  const isClosing = useStore(closingStore);
  const insets = useSafeAreaInsets();
  const { height: frameHeight } = useSafeAreaFrame();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottomOffset = Math.max(keyboardHeight, insets.bottom) + SPACING.md;
  const maxHeight = frameHeight - insets.top - bottomOffset - SPACING.xl;

  return (
    <BottomSheetView style={{ paddingBottom: bottomOffset }}>
      <View
        role="dialog"
        aria-label={title}
        aria-hidden={isClosing}
        onAccessibilityEscape={dismissible ? onClose : undefined}
        style={[styles.card, { maxHeight }, isClosing && styles.closing]}
      >
        {!hideTitle && (
          <Text variant="heading" align="center" style={styles.title}>
            {title}
          </Text>
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.body}
          contentContainerStyle={styles.section}
        >
          {children}
        </ScrollView>
        {footer ? <View style={[styles.section, styles.footer]}>{footer}</View> : null}
        <IconButton
          variant="plain"
          icon="close"
          label="Close"
          disabled={!dismissible}
          onPress={onClose}
          style={styles.closeButton}
        />
      </View>
    </BottomSheetView>
  );
}

const styles = StyleSheet.create({
  card: {
    ...OUTLINE,
    marginHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.background,
  },
  closing: { pointerEvents: 'none' },
  title: { marginHorizontal: MIN_TOUCH_SIZE + SPACING.sm, marginBottom: SPACING.md },
  closeButton: { position: 'absolute', top: 7, right: 7 },
  body: { flexGrow: 0, flexShrink: 1 },
  section: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER },
  footer: { paddingTop: SPACING.lg },
});
