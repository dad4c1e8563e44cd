import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HalalBadge } from '@/components/restaurants/HalalBadge';
import { Banner, Button, ListGroup, ListRow } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import type { Restaurant } from '@/services/restaurants';
import { SPACING } from '@/theme';
import { getHalalStatus } from '@/utils/halalStatus';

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
  const halalStatus = getHalalStatus(restaurant, useNow(60_000));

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
        <ListRow
          icon="time-outline"
          title={pickupText}
          trailing={
            onChangeTime && (
              <Button
                variant="link"
                label="Change"
                aria-label="Change pickup time"
                onPress={onChangeTime}
              />
            )
          }
        />
      </ListGroup>
      {halalStatus === 'certificate_expired' && (
        <Banner
          tone="warning"
          title="This restaurant's Halal certificate has expired."
          message="We have no record of a renewal. Ask the restaurant before you order."
        />
      )}
      {halalStatus === 'muslim_friendly' && (
        <Banner tone="info" message="This restaurant is Muslim-friendly, not certified Halal." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: SPACING.xs },
});
