import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HalalBadge } from '@/components/restaurants/HalalBadge';
import { HalalNotices } from '@/components/restaurants/HalalNotices';
import { Button, ListGroup, ListRow } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Restaurant } from '@/services/restaurants';
import { SPACING } from '@/theme';

interface PickupDetailsProps {
  restaurant: Restaurant;
  pickupText: string;
  /** Without it the time cannot be changed. */
  onChangeTime?: () => void;
}

/** Where and when the order is collected, with the restaurant's Halal status. */
export function PickupDetails({
  restaurant,
  pickupText,
  onChangeTime,
}: PickupDetailsProps): ReactElement {
  // Beside the button, an enlarged time would break mid-word.
  const isLargeText = useIsLargeText();
  const changeButton = onChangeTime && (
    <Button variant="link" label="Change" aria-label="Change pickup time" onPress={onChangeTime} />
  );

  return (
    <>
      <ListGroup>
        <ListRow
          strong
          icon="storefront-outline"
          title={restaurant.name}
          subtitle={restaurant.address ?? undefined}
        >
          <View style={styles.badge}>
            <HalalBadge restaurant={restaurant} />
          </View>
        </ListRow>
        <ListRow icon="time-outline" title={pickupText} trailing={!isLargeText && changeButton}>
          {isLargeText && <View style={styles.stackedButton}>{changeButton}</View>}
        </ListRow>
      </ListGroup>
      <HalalNotices restaurant={restaurant} />
    </>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: SPACING.xs },
  stackedButton: { alignItems: 'flex-start' },
});
