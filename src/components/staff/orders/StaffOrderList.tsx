import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PaginatedList } from '@/components/app/PaginatedList';
import { OrderStateBadge } from '@/components/orders/OrderStateBadge';
import { Card, SearchField, StateView, Text } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useStaffOrders } from '@/hooks/useStaffOrders';
import type { StaffOrder } from '@/services/staffOrders';
import { SPACING } from '@/theme';
import { formatDateTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

interface StaffOrderListProps {
  header: ReactNode;
}

// A longer number could overflow the server's 32-bit column.
const MAX_DIGIT_COUNT = 9;

function renderOrder({ item: order }: { item: StaffOrder }): ReactElement {
  return (
    <Card onPress={() => router.push(`/staff/orders/${order.id}`)} style={styles.card}>
      <View style={styles.heading}>
        <Text variant="subheading">Order {order.number}</Text>
        <OrderStateBadge state={order.state} />
      </View>
      <Text>{order.restaurantName}</Text>
      <Text variant="caption" tone="secondary">
        {formatDateTime(order.createdAt, order.utcOffsetMinutes)} · {formatMoney(order.totalCents)}
      </Text>
    </Card>
  );
}

export function StaffOrderList({ header }: StaffOrderListProps): ReactElement {
  const [digits, setDigits] = useState('');
  const searchedDigits = useDebouncedValue(digits);
  const query = useStaffOrders(searchedDigits ? Number(searchedDigits) : undefined);

  const emptyState = searchedDigits ? (
    <StateView
      illustration="magnifier"
      title={`No order ${searchedDigits}`}
      message="Check the number on the customer's receipt. It is not the pickup code."
      action={{ label: 'Show all orders', onPress: () => setDigits('') }}
    />
  ) : (
    <StateView illustration="receipt" title="No orders yet" message="Pre-orders appear here." />
  );

  return (
    <PaginatedList
      query={query}
      keyExtractor={(order) => order.id}
      renderItem={renderOrder}
      empty={emptyState}
      header={
        <>
          {header}
          <SearchField
            placeholder="Order number"
            inputMode="numeric"
            value={digits}
            onChangeText={(text) => setDigits(text.replace(/\D/g, '').slice(0, MAX_DIGIT_COUNT))}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
