import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { Banner, Card, Skeleton, Switch, Text } from '@/components/ui';
import { usePartnerRestaurant, useSetAcceptingOrders } from '@/hooks/usePartnerRestaurant';
import { RADII, SPACING } from '@/theme';
import { isEverOpen } from '@/utils/hoursEditing';

const SKELETON_HEIGHT = 70;

export function AcceptingOrdersCard(): ReactElement | null {
  const { data: restaurant, isError } = usePartnerRestaurant();
  const mutation = useSetAcceptingOrders();
  if (!restaurant) {
    return isError ? null : <Skeleton height={SKELETON_HEIGHT} radius={RADII.card} />;
  }

  const isAccepting = mutation.isPending ? mutation.variables : restaurant.acceptingOrders;
  const tone = isAccepting ? 'success' : 'warning';

  return (
    <>
      <Card tone={tone} style={styles.card}>
        <View style={styles.text}>
          <Text variant="bodyStrong" tone={tone}>
            {isAccepting ? 'Accepting orders' : 'New orders paused'}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {restaurant.name}
          </Text>
        </View>
        <Switch label="Accepting orders" value={isAccepting} onChange={mutation.mutate} />
      </Card>
      <ErrorBanner error={mutation.error} />
      {!isEverOpen(restaurant.hours) && (
        <Banner
          tone="warning"
          message="Customers can't choose a pickup time until you add your opening hours."
          action={{ label: 'Add hours', onPress: () => router.push('/partner/hours') }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
