import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DishThumbnail } from '@/components/orders/DishThumbnail';
import { OrderAgainButton } from '@/components/orders/OrderAgainButton';
import { OrderStateBadge } from '@/components/orders/OrderStateBadge';
import { Badge, BadgeRow, Card, ListRow, Text } from '@/components/ui';
import type { Order } from '@/services/orders';
import { isRefundOwed } from '@/services/payments';
import { SPACING } from '@/theme';
import { formatDateTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { isOrderActive } from '@/utils/orderStatus';

interface OrderCardProps {
  order: Order;
}

export function OrderCard({ order }: OrderCardProps): ReactElement {
  const { items, pickupAt, utcOffsetMinutes } = order;

  return (
    <Card padded={false}>
      <ListRow
        strong
        leading={<DishThumbnail dish={items[0]!} size={56} />}
        title={order.restaurant.name}
        subtitle={`${formatDateTime(pickupAt, utcOffsetMinutes)} · ${formatMoney(order.totalCents)}`}
        chevron={false}
        onPress={() => router.push(`/orders/${order.id}`)}
      >
        <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.items}>
          {items.map(({ qty, name }) => `${qty} × ${name}`).join(', ')}
        </Text>
        <BadgeRow>
          <OrderStateBadge state={order.state} />
          {order.payment.refunds.length > 0 &&
            (isRefundOwed(order) ? (
              <Badge tone="info" label="Refund on its way" />
            ) : (
              <Badge icon="return-down-back" label="Refunded" />
            ))}
        </BadgeRow>
      </ListRow>
      {!isOrderActive(order) && (
        <View style={styles.actions}>
          {/* The key resets the button's state when the list recycles this card. */}
          <OrderAgainButton key={order.id} order={order} compact />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  items: { marginBottom: SPACING.xs },
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
