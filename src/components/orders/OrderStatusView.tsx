import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StaleDataBanner } from '@/components/app/StaleDataBanner';
import { CancelOrderButton } from '@/components/orders/CancelOrderButton';
import { OrderAgainButton } from '@/components/orders/OrderAgainButton';
import { OrderContactButtons } from '@/components/orders/OrderContactButtons';
import { OrderLines } from '@/components/orders/OrderLines';
import { OrderPaymentSheet } from '@/components/orders/OrderPaymentSheet';
import { PickupCodeCard } from '@/components/orders/PickupCodeCard';
import { RefundStatus } from '@/components/payments/RefundStatus';
import { Button, ListGroup, ListRow, Screen, Text, Thumbnail, Timeline } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePayment } from '@/hooks/usePayment';
import type { Order } from '@/services/orders';
import { SPACING } from '@/theme';
import { formatDateTime, formatDateTimePhrase } from '@/utils/dates';
import { buildOrderTimeline, isOrderActive, summarizeOrder } from '@/utils/orderStatus';

interface OrderStatusViewProps {
  order: Order;
  query: UseQueryResult<Order>;
}

export function OrderStatusView({ order, query }: OrderStatusViewProps): ReactElement {
  const { restaurant, pickupCode } = order;
  const isUnpaid = order.state === 'pending_payment';
  const [wasUnpaidWhenOpened] = useState(isUnpaid);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const payment = usePayment({
    kind: 'order',
    purchaseId: wasUnpaidWhenOpened ? order.id : undefined,
    onPaid: () => void query.refetch(),
  });
  const { title, explanation, illustration, tint } = summarizeOrder(order);
  const isLargeText = useIsLargeText();
  const pickupText = formatDateTime(order.pickupAt, order.utcOffsetMinutes);

  function renderFooter(): ReactElement {
    if (!isOrderActive(order)) return <OrderAgainButton order={order} />;
    if (!isUnpaid) return <OrderContactButtons restaurant={restaurant} />;
    const isConfirming = order.payment.state === 'pending';
    return (
      <Button
        variant={isConfirming ? 'secondary' : 'primary'}
        label={isConfirming ? 'Check payment' : 'Continue to payment'}
        onPress={() => {
          payment.clearError();
          setIsSheetOpen(true);
        }}
      />
    );
  }

  return (
    <Screen title={`Order ${order.number}`} onRefresh={query.refetch} footer={renderFooter()}>
      <StaleDataBanner query={query} />
      <View style={styles.summary}>
        {!isLargeText && <Thumbnail illustration={illustration} tint={tint} size={72} />}
        <View aria-live="polite" style={styles.summaryText}>
          <Text variant="title">{title}</Text>
          <Text variant="caption" tone="secondary">
            {isOrderActive(order) ? 'Pickup' : 'Pickup was due'}{' '}
            {formatDateTimePhrase(order.pickupAt, order.utcOffsetMinutes)}
          </Text>
        </View>
      </View>
      {explanation !== null && <Text>{explanation}</Text>}
      <RefundStatus refunds={order.payment.refunds} />
      {pickupCode !== null && isOrderActive(order) && <PickupCodeCard code={pickupCode} />}
      <Timeline steps={buildOrderTimeline(order)} />
      <ListGroup>
        <ListRow
          strong
          icon="storefront-outline"
          title={restaurant.name}
          subtitle={restaurant.address ?? undefined}
          onPress={() => router.push(`/restaurants/${restaurant.id}`)}
        />
      </ListGroup>
      <OrderLines
        order={order}
        totalLabel={order.payment.state === 'succeeded' ? 'Total paid' : 'Total'}
      />
      <CancelOrderButton order={order} />
      <OrderPaymentSheet
        visible={isSheetOpen && isUnpaid}
        payment={payment}
        amountCents={order.totalCents}
        restaurantName={restaurant.name}
        pickupText={pickupText}
        onClose={() => {
          setIsSheetOpen(false);
          void query.refetch();
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summaryText: { flex: 1 },
});
