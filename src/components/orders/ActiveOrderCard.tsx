import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card, Divider, ListRow, Thumbnail } from '@/components/ui';
import { flattenPages } from '@/hooks/useCursorQuery';
import { useOrderPages } from '@/hooks/useOrders';
import { useIsSignedIn } from '@/stores/sessionStore';
import { formatDateTime } from '@/utils/dates';
import { summarizeOrder } from '@/utils/orderStatus';
import { pluralize } from '@/utils/pluralize';

/** The newest active order, for Home. It renders nothing without one. */
export function ActiveOrderCard(): ReactElement | null {
  const isSignedIn = useIsSignedIn();
  const [order, ...otherOrders] = flattenPages(useOrderPages('active').data);
  if (!isSignedIn || !order) return null;

  const { title, illustration, tint } = summarizeOrder(order);
  const pickupText = formatDateTime(order.pickupAt, order.utcOffsetMinutes);

  return (
    <Card padded={false} tone={order.state === 'ready' ? 'success' : undefined}>
      <ListRow
        strong
        leading={<Thumbnail illustration={illustration} tint={tint} size={48} />}
        title={title}
        subtitle={`${order.restaurant.name} · ${pickupText}`}
        onPress={() => router.push(`/orders/${order.id}`)}
      />
      {otherOrders.length > 0 && (
        <>
          <Divider />
          <ListRow
            title={pluralize(otherOrders.length, 'more active order')}
            onPress={() => router.push('/orders')}
          />
        </>
      )}
    </Card>
  );
}
