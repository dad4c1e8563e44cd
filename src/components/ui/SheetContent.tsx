import { BottomSheetView } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottomOffset = Math.max(keyboardHeight, insets.bottom) + SPACING.md;
  const maxHeight = windowHeight - insets.top - bottomOffset - SPACING.xl;
  const scrollViewRef = useRef<ScrollView>(null);
  const bodyRef = useRef<View>(null);

  // iOS does not keep the focused input visible when the keyboard shrinks a ScrollView.
  function scrollToFocusedInput(event: LayoutChangeEvent): void {
    if (keyboardHeight === 0 || !bodyRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      bodyRef.current,
      (_x, y, _width, height) => {
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, y + height + SPACING.xxl - viewportHeight),
        });
      }
    );
  }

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
          ref={scrollViewRef}
          onLayout={scrollToFocusedInput}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.body}
        >
          <View ref={bodyRef} collapsable={false} style={styles.section}>
            {children}
          </View>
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
