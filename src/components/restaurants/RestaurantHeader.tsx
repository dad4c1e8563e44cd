import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, IllustrationPanel, Text } from '@/components/ui';
import type { Restaurant } from '@/services/restaurants';
import { COLORS, MIN_TOUCH_SIZE, SCREEN_GUTTER, SPACING } from '@/theme';
import { getRestaurantArtwork } from '@/utils/restaurantArtwork';

interface RestaurantHeaderProps {
  restaurant: Restaurant;
  /** Shows the name on an opaque bar, once the hero has scrolled away. */
  opaque: boolean;
  /** Icon buttons opposite the back button. */
  children: ReactNode;
}

/** Below the status bar. */
export const HEADER_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;

// Like the title of a native header, which has a fixed height too.
const MAX_TITLE_FONT_SCALE = 1.3;

/** Replaces the stack header, and stays in position while the screen scrolls beneath it. */
export function RestaurantHeader({
  restaurant,
  opaque,
  children,
}: RestaurantHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const { tint } = getRestaurantArtwork(restaurant);
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(opaque ? 1 : 0, { duration: 150 }),
  }));

  return (
    <View style={[styles.header, !opaque && styles.touchThrough]}>
      {/* Keeps the status bar legible over a photo. */}
      <IllustrationPanel tint={tint} patterned style={{ height: top }} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, opacityStyle]} />
      <View style={[styles.toolbar, styles.touchThrough]}>
        <IconButton icon="arrow-back" label="Back" onPress={router.back} style={styles.back} />
        {opaque && (
          <Animated.View style={[styles.title, opacityStyle]}>
            <Text
              variant="bodyStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {restaurant.name}
            </Text>
          </Animated.View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  touchThrough: { pointerEvents: 'box-none' },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: COLORS.divider,
    backgroundColor: COLORS.background,
    pointerEvents: 'none',
  },
  toolbar: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
  },
  back: { marginRight: 'auto' },
  title: { flex: 1 },
});
