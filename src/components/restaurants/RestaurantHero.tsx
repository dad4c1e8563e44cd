import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider, IconButton, Illustration, IllustrationPanel } from '@/components/ui';
import type { Restaurant } from '@/services/restaurants';
import { SCREEN_GUTTER, SPACING } from '@/theme';
import { getRestaurantArtwork } from '@/utils/restaurantArtwork';

interface RestaurantHeroProps {
  restaurant: Restaurant;
  /** Icon buttons opposite the back button. */
  actions: ReactNode;
}

const HERO_HEIGHT = 184;

/** The photo or illustration, which replaces the stack header. */
export function RestaurantHero({ restaurant, actions }: RestaurantHeroProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const { photo, illustration, tint } = getRestaurantArtwork(restaurant);

  return (
    <View>
      <IllustrationPanel
        tint={tint}
        patterned
        style={{ height: top + HERO_HEIGHT, paddingTop: top + SPACING.xxl }}
      >
        <Illustration name={illustration} size={136} />
        {/* It covers the illustration, which remains visible if the photo cannot be loaded. */}
        {photo && (
          <Image aria-hidden accessibilityLabel="" source={photo} style={StyleSheet.absoluteFill} />
        )}
      </IllustrationPanel>
      <Divider strong />
      <View style={[styles.toolbar, { top: top + SPACING.sm }]}>
        <IconButton icon="arrow-back" label="Back" onPress={router.back} style={styles.back} />
        {actions}
      </View>
    </View>
  );
}

/** Keeps the status bar legible over a photo and over scrolled content. Render it after Screen. */
export function StatusBarBackdrop({
  restaurant,
}: Pick<RestaurantHeroProps, 'restaurant'>): ReactElement {
  const { top } = useSafeAreaInsets();
  const { tint } = getRestaurantArtwork(restaurant);
  return <IllustrationPanel tint={tint} patterned style={[styles.backdrop, { height: top }]} />;
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
  back: { marginRight: 'auto' },
});
