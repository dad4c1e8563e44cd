import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CartSummary } from '@/components/checkout/CartSummary';
import { CheckoutNotice } from '@/components/checkout/CheckoutNotice';
import { getCheckoutStep } from '@/components/checkout/getCheckoutStep';
import { PickupDetails } from '@/components/checkout/PickupDetails';
import { PickupTimePicker } from '@/components/menu/PickupTimePicker';
import { OrderPaymentSheet } from '@/components/orders/OrderPaymentSheet';
import { PaymentDeclinedBanner } from '@/components/payments/PaymentDeclinedBanner';
import { Button, ConfirmationDialog, Screen, Sheet } from '@/components/ui';
import { useCheckout } from '@/hooks/useCheckout';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePickupSlots } from '@/hooks/useMenu';
import { useArePaymentsAvailable } from '@/hooks/usePayment';
import type { Menu } from '@/services/menus';
import { useCartStore } from '@/stores/cartStore';
import { useIsSignedIn } from '@/stores/sessionStore';
import { getTotalCents, reviseLines, type Cart } from '@/utils/cart';
import { formatDateTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

interface CheckoutViewProps {
  cart: Cart;
  menu: Menu;
  onPaid: (orderId: string) => void;
}

export function CheckoutView({ cart, menu, onPaid }: CheckoutViewProps): ReactElement {
  const { restaurant } = menu;
  const setCart = useCartStore((state) => state.setCart);
  const slotsQuery = usePickupSlots(cart.restaurantId);
  const [openSheet, setOpenSheet] = useState<'time' | 'secondOrder' | 'payment' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { payment, isSubmitted, unconfirmedOrderId, refusal } = useCheckout({
    cart,
    onPaid,
    onRefused: closeSheet,
  });

  const slots = slotsQuery.data?.slots ?? [];
  const pickupAt = cart.pickupAt ?? slots[0] ?? null;
  const pickupText = pickupAt
    ? formatDateTime(pickupAt, restaurant.utcOffsetMinutes)
    : 'Earliest pickup time';
  const totalCents = getTotalCents(cart.lines);
  const revision = reviseLines(cart.lines, menu);
  const step = getCheckoutStep({
    paymentStatus: payment.status,
    isOnline: useIsOnline(),
    arePaymentsAvailable: useArePaymentsAvailable(),
    acceptsPreOrders: restaurant.acceptsPreOrders,
    isSubmitted,
    hasMenuChanges: revision.changes.length > 0,
    areSlotsLoading: slotsQuery.isPending,
    isSlotOffered: pickupAt !== null && slots.includes(pickupAt),
    isSignedIn: useIsSignedIn(),
  });
  const isEditable = step !== 'confirming';

  function openPaymentSheet(): void {
    // "Earliest" moves with the clock, and a retry must send the same request.
    setCart({ ...cart, pickupAt });
    payment.clearError();
    setOpenSheet('payment');
  }

  function renderAction(): ReactElement {
    switch (step) {
      case 'confirming':
        return <Button variant="secondary" label="Check payment" onPress={openPaymentSheet} />;
      case 'reviewChanges':
        return (
          <Button
            label="Update cart"
            trailingText={formatMoney(getTotalCents(revision.lines))}
            onPress={() => setCart({ ...cart, lines: revision.lines })}
          />
        );
      case 'pickTime':
        return <Button label="See pickup times" onPress={() => setOpenSheet('time')} />;
      case 'signIn':
        return <Button label="Sign in to pay" onPress={() => router.navigate('/sign-in')} />;
      default:
        return (
          <Button
            label="Continue to payment"
            trailingText={formatMoney(totalCents)}
            disabled={step !== 'pay'}
            onPress={unconfirmedOrderId ? () => setOpenSheet('secondOrder') : openPaymentSheet}
          />
        );
    }
  }

  return (
    <Screen title="Checkout" footer={renderAction()}>
      {openSheet !== 'payment' && (
        <CheckoutNotice step={step} changes={revision.changes} refusal={refusal} />
      )}
      {openSheet !== 'payment' && step === 'pay' && payment.status === 'declined' && (
        <PaymentDeclinedBanner />
      )}
      <PickupDetails
        restaurant={restaurant}
        pickupText={pickupText}
        onChangeTime={isEditable ? () => setOpenSheet('time') : undefined}
      />
      <CartSummary cart={cart} menu={menu} isEditable={isEditable} />

      <Sheet visible={openSheet === 'time'} title="Pickup time" onClose={closeSheet}>
        <PickupTimePicker
          wrap
          query={slotsQuery}
          value={cart.pickupAt}
          onChange={(slot) => {
            setCart({ ...cart, pickupAt: slot });
            closeSheet();
          }}
        />
      </Sheet>
      <ConfirmationDialog
        visible={openSheet === 'secondOrder'}
        title="An earlier payment may still go through"
        message="We're still confirming the payment for your last order. If it goes through and you pay for this cart too, you'll have two orders."
        confirmLabel="Pay for a new order"
        cancelLabel="Wait"
        destructive
        onConfirm={openPaymentSheet}
        onCancel={closeSheet}
      />
      <OrderPaymentSheet
        visible={openSheet === 'payment'}
        payment={payment}
        amountCents={totalCents}
        restaurantName={restaurant.name}
        pickupText={pickupText}
        onClose={closeSheet}
      />
    </Screen>
  );
}
