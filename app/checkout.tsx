import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { CheckoutView } from '@/components/checkout/CheckoutView';
import { ListSkeleton, Screen, StateView } from '@/components/ui';
import { useMenu } from '@/hooks/useMenu';
import { useCartStore } from '@/stores/cartStore';
import { useIsHydrated } from '@/stores/persistence';
import type { Cart } from '@/utils/cart';

interface CartCheckoutProps {
  cart: Cart;
  onPaid: (orderId: string) => void;
}

function CartCheckout({ cart, onPaid }: CartCheckoutProps): ReactElement {
  const menuQuery = useMenu(cart.restaurantId);
  return (
    <QueryBoundary query={menuQuery} screenTitle="Checkout" skeleton={<ListSkeleton count={2} />}>
      {(menu) => <CheckoutView cart={cart} menu={menu} onPaid={onPaid} />}
    </QueryBoundary>
  );
}

export default function CheckoutRoute(): ReactElement {
  const cart = useCartStore((state) => state.cart);
  const isHydrated = useIsHydrated(useCartStore);
  // Keeps "Your cart is empty" from flashing while the screen leaves.
  const [isPaid, setIsPaid] = useState(false);

  function showOrder(orderId: string): void {
    setIsPaid(true);
    // Going back from the order then leads to the tabs, not to an empty cart.
    router.dismissAll();
    router.push(`/orders/${orderId}`);
  }

  if (cart) return <CartCheckout cart={cart} onPaid={showOrder} />;
  return (
    <Screen title="Checkout">
      {isHydrated && !isPaid && (
        <StateView
          illustration="cart"
          title="Your cart is empty"
          message="Add dishes from a restaurant's menu, and they'll appear here."
          action={{ label: 'Go back', onPress: () => router.back() }}
        />
      )}
    </Screen>
  );
}
