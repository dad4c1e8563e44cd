import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider, Illustration, IllustrationPanel } from '@/components/ui';
import type { Restaurant } from '@/services/restaurants';
import { SPACING } from '@/theme';
import { getRestaurantArtwork } from '@/utils/restaurantArtwork';

interface RestaurantHeroProps {
  restaurant: Restaurant;
}

/** Below the status bar. */
export const HERO_HEIGHT = 184;

/** The photo or illustration, which scrolls away under RestaurantHeader. */
export function RestaurantHero({ restaurant }: RestaurantHeroProps): ReactElement {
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
    </View>
  );
}
