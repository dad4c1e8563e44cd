import { useState } from 'react';

import type { Restaurant } from '@/services/restaurants';
import { useCartStore } from '@/stores/cartStore';
import { putLine, type Cart, type CartLine } from '@/utils/cart';

interface MenuCart {
  /** This restaurant's cart, which has no lines while the stored cart is another's. */
  cart: Cart;
  setLine: (line: CartLine) => void;
  setPickupAt: (pickupAt: string) => void;
  /** Set while a change waits for permission to clear another restaurant's cart. */
  replacement: { replacedName: string; confirm: () => void; cancel: () => void } | null;
}

/** The cart as one restaurant's menu sees it. */
export function useMenuCart({ id, name }: Restaurant): MenuCart {
  const storedCart = useCartStore((state) => state.cart);
  const setCart = useCartStore((state) => state.setCart);
  // A time can be chosen before there is a cart to hold it.
  const [draftPickupAt, setDraftPickupAt] = useState<string | null>(null);
  const [replacingCart, setReplacingCart] = useState<Cart | null>(null);

  const cart =
    storedCart?.restaurantId === id
      ? storedCart
      : { restaurantId: id, restaurantName: name, lines: [], pickupAt: draftPickupAt };
  const otherCart = storedCart === cart ? null : storedCart;

  return {
    cart,
    setLine: (line) => {
      const nextCart = { ...cart, lines: putLine(cart.lines, line) };
      if (otherCart) setReplacingCart(nextCart);
      else setCart(nextCart);
    },
    setPickupAt: (pickupAt) => {
      setDraftPickupAt(pickupAt);
      if (cart === storedCart) setCart({ ...cart, pickupAt });
    },
    replacement: replacingCart &&
      otherCart && {
        replacedName: otherCart.restaurantName,
        confirm: () => {
          setCart(replacingCart);
          setReplacingCart(null);
        },
        cancel: () => setReplacingCart(null),
      },
  };
}
