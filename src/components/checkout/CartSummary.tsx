import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CartLineSheet } from '@/components/menu/CartLineSheet';
import { OrderLines } from '@/components/orders/OrderLines';
import { AddRow } from '@/components/ui';
import type { Menu } from '@/services/menus';
import { useCartStore } from '@/stores/cartStore';
import { getMaxQuantity, getTotalCents, putLine, type Cart, type CartLine } from '@/utils/cart';

interface CartSummaryProps {
  cart: Cart;
  menu: Menu;
  isEditable: boolean;
}

/** The cart's lines and total. A line opens a sheet that changes or removes it. */
export function CartSummary({ cart, menu, isEditable }: CartSummaryProps): ReactElement {
  const setCart = useCartStore((state) => state.setCart);
  const [openLine, setOpenLine] = useState<CartLine | null>(null);
  const { lines, restaurantId } = cart;
  const menuItems = menu.categories.flatMap(({ items }) => items);

  return (
    <>
      <OrderLines
        order={{ items: lines, totalCents: getTotalCents(lines) }}
        onEditLine={isEditable ? setOpenLine : undefined}
      />
      {isEditable && (
        <AddRow
          label="Add more items"
          onPress={() => router.dismissTo(`/restaurants/${restaurantId}/menu`)}
        />
      )}
      {openLine && (
        <CartLineSheet
          line={openLine}
          item={menuItems.find(({ id }) => id === openLine.menuItemId)}
          maxQuantity={getMaxQuantity(lines, openLine.menuItemId)}
          onSave={(line) => setCart({ ...cart, lines: putLine(lines, line) })}
          onClose={() => setOpenLine(null)}
        />
      )}
    </>
  );
}
