import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card, ListRow, Thumbnail } from '@/components/ui';
import { useCartStore } from '@/stores/cartStore';
import { countItems, getTotalCents } from '@/utils/cart';
import { formatMoney } from '@/utils/money';
import { pluralize } from '@/utils/pluralize';

/** Home's link to a saved cart. It renders nothing without one. */
export function CartCard(): ReactElement | null {
  const cart = useCartStore((state) => state.cart);
  if (!cart) return null;

  return (
    <Card padded={false}>
      <ListRow
        strong
        leading={<Thumbnail illustration="cart" tint="peach" size={48} />}
        title={`Your cart · ${formatMoney(getTotalCents(cart.lines))}`}
        subtitle={`${pluralize(countItems(cart.lines), 'item')} from ${cart.restaurantName}`}
        onPress={() => router.push('/checkout')}
      />
    </Card>
  );
}
