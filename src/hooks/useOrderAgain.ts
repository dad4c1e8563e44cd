import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { getErrorMessage } from '@/services/api/errors';
import { fetchMenu, type Menu } from '@/services/menus';
import type { Order } from '@/services/orders';
import { useCartStore } from '@/stores/cartStore';
import { reviseLines, type Cart } from '@/utils/cart';

interface Proposal {
  cart: Cart;
  /** What the user must agree to first. */
  warnings: string[];
  /** Why nothing can be ordered. */
  refusal: string | null;
}

interface OrderAgain {
  start: () => void;
  isLoading: boolean;
  errorMessage: string | null;
  confirmation: { message: string; confirm: () => void; cancel: () => void } | null;
}

function buildProposal(order: Order, menu: Menu, currentCart: Cart | null): Proposal {
  const { id, name, acceptsPreOrders } = menu.restaurant;
  const { lines, changes } = reviseLines(order.items, menu);
  const warnings = currentCart
    ? [...changes, `This replaces your cart from ${currentCart.restaurantName}.`]
    : changes;
  const soldOutRefusal = lines.length === 0 ? changes.join(' ') : null;
  return {
    cart: { restaurantId: id, restaurantName: name, lines, pickupAt: null },
    warnings,
    refusal: acceptsPreOrders ? soldOutRefusal : `${name} isn't taking orders right now.`,
  };
}

/** Fills the cart from a past order at today's prices, and opens Checkout. */
export function useOrderAgain(order: Order): OrderAgain {
  const { mutate, reset, data, error, isPending } = useMutation({
    mutationFn: async () =>
      buildProposal(order, await fetchMenu(order.restaurantId), useCartStore.getState().cart),
  });

  function openCheckout(cart: Cart): void {
    reset();
    useCartStore.getState().setCart(cart);
    router.navigate('/checkout');
  }

  function handleProposal({ cart, warnings, refusal }: Proposal): void {
    if (!refusal && warnings.length === 0) openCheckout(cart);
  }

  const needsConfirmation = data !== undefined && !data.refusal && data.warnings.length > 0;
  return {
    start: () => mutate(undefined, { onSuccess: handleProposal }),
    isLoading: isPending,
    errorMessage: error ? getErrorMessage(error) : (data?.refusal ?? null),
    confirmation: needsConfirmation
      ? { message: data.warnings.join('\n'), confirm: () => openCheckout(data.cart), cancel: reset }
      : null,
  };
}
