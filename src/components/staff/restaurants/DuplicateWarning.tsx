import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui';
import type { StaffRestaurant } from '@/services/staffRestaurants';
import { SPACING } from '@/theme';

import { StaffRestaurantCard } from './StaffRestaurantCard';

interface DuplicateWarningProps {
  duplicates: StaffRestaurant[];
}

export function DuplicateWarning({ duplicates }: DuplicateWarningProps): ReactElement | null {
  if (duplicates.length === 0) return null;
  return (
    <View style={styles.warning}>
      <Banner
        tone="warning"
        title="This may already be listed."
        message="We found a similar name very near this pin."
      />
      {duplicates.map((restaurant) => (
        <StaffRestaurantCard key={restaurant.id} restaurant={restaurant} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { gap: SPACING.sm },
});
