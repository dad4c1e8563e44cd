import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import type { Order } from '@/services/orders';
import { useCartStore } from '@/stores/cartStore';

import { createErrorReply, failConnection, type Replies } from '../../support/fakeNetwork';
import {
  buildCart,
  buildMenu,
  buildMenuItem,
  buildMenuReplies,
  buildSlots,
  MENU_ROUTE,
  SLOTS,
  SLOTS_ROUTE,
} from '../../support/menus';
import { buildOrder, buildPaymentSummary, TEST_INTENT } from '../../support/orders';
import { advanceTime, renderApp, type RenderedApp } from '../../support/render';
import { buildUser } from '../../support/users';

const PAID = buildOrder();
const CONFIRMING = buildUnpaidOrder('pending');
const DECLINED = buildUnpaidOrder('declined');

let serverOrder: Order;

function buildUnpaidOrder(paymentState: Order['payment']['state']) {
  const payment = buildPaymentSummary(paymentState);
  return buildOrder({ state: 'pending_payment', pickupCode: null, payment });
}

function renderCheckout(replies: Replies = {}) {
  serverOrder = buildUnpaidOrder(null);
  useCartStore.getState().setCart(buildCart());
  return renderApp('/checkout', {
    user: buildUser(),
    replies: {
      ...buildMenuReplies(),
      'POST /orders': () => serverOrder,
      'GET /orders/order-1': () => serverOrder,
      'POST /payments/intents': () => {
        serverOrder = CONFIRMING;
        return TEST_INTENT;
      },
      ...replies,
    },
  });
}

async function openPaymentSheet(app: RenderedApp) {
  const button = await screen.findByRole('button', {
    name: /^Continue to payment/,
    disabled: false,
  });
  await app.events.press(button);
}

/** Presses the sheet's button. The provider's page leaves the order as `outcome` on the server. */
async function attemptPayment(app: RenderedApp, outcome: Order, buttonName = 'Pay now') {
  app.adapters.paymentGateway.confirm.mockImplementation(async () => void (serverOrder = outcome));
  await app.pressControl(buttonName);
  await advanceTime(100);
}

async function pay(app: RenderedApp, outcome: Order) {
  await openPaymentSheet(app);
  await attemptPayment(app, outcome);
}

async function increaseQuantity(app: RenderedApp) {
  await app.pressControl(/Nasi lemak ayam/);
  await app.pressControl('Increase quantity');
  await app.pressControl(/^Update cart/);
}

function getIdempotencyKeys({ network }: RenderedApp) {
  return network.getRequests('POST /orders').map(({ headers }) => headers.get('Idempotency-Key'));
}

test('the order carries the earliest slot and the total that was shown', async () => {
  const app = await renderCheckout();
  await pay(app, PAID);

  expect(app.network.getRequests('POST /orders')[0]!.body).toEqual({
    restaurantId: 'restaurant-1',
    items: [{ menuItemId: 'item-1', qty: 2, note: '' }],
    pickupAt: SLOTS[0],
    expectedTotalCents: 1300,
  });
});

test('a payment opens the order, plays the haptic and empties the cart', async () => {
  const app = await renderCheckout();
  await pay(app, PAID);

  expect(await screen.findByText('048 213')).toBeOnTheScreen();
  expect(app.adapters.haptics.playSuccess).toHaveBeenCalledTimes(1);
  expect(useCartStore.getState().cart).toBeNull();
});

test('a decline is retried on the same order', async () => {
  const app = await renderCheckout();
  await pay(app, DECLINED);
  expect(await screen.findByText('Payment declined.')).toBeOnTheScreen();
  await attemptPayment(app, PAID, 'Try again');

  await waitFor(() => expect(app.getPathname()).toBe('/orders/order-1'));
  expect(getIdempotencyKeys(app)).toHaveLength(1);
});

test('a timeout offers no second payment, and polls until the server has the payment', async () => {
  const app = await renderCheckout();
  await pay(app, CONFIRMING);
  expect(await screen.findByText('Confirming payment')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Pay now|Try again|Continue to/ })).toBeNull();

  serverOrder = PAID;
  await waitFor(() => expect(app.getPathname()).toBe('/orders/order-1'));
});

test('a connection lost after a retry does not claim that nothing was charged', async () => {
  const app = await renderCheckout();
  await pay(app, DECLINED);
  app.adapters.paymentGateway.confirm.mockImplementation(async () =>
    app.network.setConnected(false)
  );
  await app.pressControl('Try again');

  expect(await screen.findByText('Confirming payment')).toBeOnTheScreen();
  expect(screen.queryByText(/You have not been charged/)).toBeNull();
});

test('the key survives a lost response and a restart, even once the slot has lapsed', async () => {
  const app = await renderCheckout({ 'POST /orders': failConnection });
  await pay(app, PAID);
  const restartedApp = await app.restart('/checkout');
  restartedApp.network.setReplies({ [SLOTS_ROUTE]: buildSlots(SLOTS.slice(1)) });
  await advanceTime(30_000);
  await pay(restartedApp, PAID);

  expect(getIdempotencyKeys(app)).toHaveLength(1);
  expect(getIdempotencyKeys(restartedApp)).toEqual(getIdempotencyKeys(app));
});

test('a changed cart gets a new key', async () => {
  const app = await renderCheckout();
  await pay(app, DECLINED);
  await app.pressControl('Close');
  await increaseQuantity(app);
  await pay(app, DECLINED);

  expect(new Set(getIdempotencyKeys(app)).size).toBe(2);
});

test('an order that was cancelled unpaid starts again with a new key', async () => {
  const app = await renderCheckout();
  await pay(app, { ...DECLINED, state: 'cancelled' });
  expect(await screen.findByText('The time to pay ran out.')).toBeOnTheScreen();
  await attemptPayment(app, DECLINED, 'Start again');

  expect(new Set(getIdempotencyKeys(app)).size).toBe(2);
});

test('paying for a changed cart warns of a payment that is still unconfirmed', async () => {
  const firstApp = await renderCheckout();
  await pay(firstApp, CONFIRMING);
  const app = await firstApp.restart('/restaurants/restaurant-1/menu');
  await app.pressControl('Increase Nasi lemak ayam');
  await app.pressControl(/^View cart/);
  await openPaymentSheet(app);

  expect(screen.getByText('An earlier payment may still go through')).toBeOnTheScreen();
});

test('a payment that went through while the app was closed empties the cart', async () => {
  const app = await renderCheckout();
  await pay(app, CONFIRMING);
  await app.restart('/restaurants/restaurant-1/menu', {
    replies: { ...buildMenuReplies(), 'GET /orders/order-1': PAID },
  });

  expect(await screen.findByRole('button', { name: 'Add Nasi lemak ayam' })).toBeOnTheScreen();
});

test('a late payment keeps the quantity that was added after ordering', async () => {
  const firstApp = await renderCheckout();
  await pay(firstApp, CONFIRMING);
  const app = await firstApp.restart('/restaurants/restaurant-1/menu');
  await app.pressControl('Increase Nasi lemak ayam');

  serverOrder = PAID;

  expect(await screen.findByRole('button', { name: /^View cart · 1 item/ })).toBeOnTheScreen();
});

test('a late payment keeps the other dishes of a cart in storage version 1', async () => {
  const teaLine = { menuItemId: 'item-2', name: 'Teh', unitPriceCents: 200, qty: 1, note: 'Hot' };
  const cart = buildCart({ lines: [...buildCart().lines, teaLine], pickupAt: SLOTS[0] });
  const request = {
    restaurantId: 'restaurant-1',
    items: [{ menuItemId: 'item-1', qty: 2, note: '' }],
    pickupAt: SLOTS[0],
    expectedTotalCents: 1300,
  };
  const state = { cart, submission: { idempotencyKey: 'key', request, orderId: 'order-1' } };
  await AsyncStorage.setItem('dulang.cart', JSON.stringify({ version: 1, state }));
  await useCartStore.persist.rehydrate();

  await renderApp('/privacy', { user: buildUser(), replies: { 'GET /orders/order-1': PAID } });

  await waitFor(() => expect(useCartStore.getState().cart).toEqual({ ...cart, lines: [teaLine] }));
});

test('a slot that the server refuses shows "Pick another time"', async () => {
  const app = await renderCheckout({ 'POST /orders': createErrorReply(409, 'Pick another time') });
  await openPaymentSheet(app);
  app.network.setReplies({ [SLOTS_ROUTE]: buildSlots(SLOTS.slice(1)) });
  await app.pressControl('Pay now');
  await app.pressControl('See pickup times');
  expect(screen.getByRole('alert', { name: 'Pick another time' })).toBeOnTheScreen();

  await app.events.press(screen.getByRole('radio', { name: '12:45 pm' }));
  expect(screen.getByRole('button', { name: /^Continue to payment/ })).toBeEnabled();
});

test('a 409 shows which item has sold out', async () => {
  const app = await renderCheckout({ 'POST /orders': createErrorReply(409) });
  await openPaymentSheet(app);
  app.network.setReplies({ [MENU_ROUTE]: buildMenu([buildMenuItem({ available: false })]) });
  await app.pressControl('Pay now');

  expect(await screen.findByText('Nasi lemak ayam has sold out.')).toBeOnTheScreen();
});

test('an expired Halal certificate is stated', async () => {
  const menu = buildMenu(undefined, { certExpiresAt: '2020-01-01T00:00:00Z' });
  await renderCheckout({ [MENU_ROUTE]: menu });

  expect(await screen.findByText(/Halal certificate has expired/)).toBeOnTheScreen();
});

test('checkout is disabled offline', async () => {
  const app = await renderCheckout();
  await screen.findByText('Halal certified');
  await app.setOnline(false);

  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Continue to payment/ })).toBeDisabled();
});

test('a menu that is only partly Halal is stated', async () => {
  await renderCheckout({ [MENU_ROUTE]: buildMenu(undefined, { wholeMenuHalal: false }) });

  expect(await screen.findByText('Not every dish is Halal.')).toBeOnTheScreen();
});

test('a saved cart whose order belongs to another account is emptied', async () => {
  const app = await renderCheckout();
  await pay(app, DECLINED);
  const notFound = createErrorReply(404, 'Not found', 'purchase_not_found');
  await app.restart('/checkout', {
    replies: { ...buildMenuReplies(), 'GET /orders/order-1': notFound },
  });

  expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
});
