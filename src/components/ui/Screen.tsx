import { Stack } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SCREEN_GUTTER, SPACING } from '@/theme';

import { PullToRefresh } from './PullToRefresh';

interface ScreenProps {
  /** Title of the native stack header. Without it the screen has no header. */
  title?: string;
  /** A plain IconButton or a link Button at the end of the header. */
  headerRight?: ReactNode;
  /** False gives a fixed body, for a list, map or camera that fills it. */
  scrollable?: boolean;
  /** False removes the gutter and the gap, for a list that pads its own content. */
  padded?: boolean;
  /** Starts the body under the status bar, without gutter or gap, for a hero or a camera. */
  edgeToEdge?: boolean;
  /** Enables pull to refresh on a scrollable body, until the returned promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Reports the vertical offset of a scrollable body. */
  onScroll?: (offset: number) => void;
  /** The bottom action bar, which stays above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The frame of every route: header, safe areas, body and bottom action bar. */
export function Screen({
  title,
  headerRight,
  scrollable = true,
  edgeToEdge = false,
  padded = !edgeToEdge,
  onRefresh,
  onScroll,
  footer,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const hasHeader = title !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : bottomInset;
  const headerOptions = { title, headerRight: headerRight ? () => headerRight : undefined };

  return (
    <View style={[styles.screen, !hasHeader && !edgeToEdge && { paddingTop: insets.top }]}>
      <Stack.Screen options={{ headerShown: hasHeader, ...(hasHeader && headerOptions) }} />
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight - bottomInset : 0) + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          onScroll={onScroll && ((event) => onScroll(event.nativeEvent.contentOffset.y))}
          contentContainerStyle={[
            styles.scrollContent,
            padded && styles.padded,
            { paddingBottom: bodyInset + SPACING.lg },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View
          style={[
            styles.fixedBody,
            padded && styles.padded,
            !edgeToEdge && { paddingBottom: bodyInset },
            contentStyle,
          ]}
        >
          {children}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  scrollContent: { flexGrow: 1 },
  fixedBody: { flex: 1 },
  padded: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.divider,
    backgroundColor: COLORS.background,
  },
});
