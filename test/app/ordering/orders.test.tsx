import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { ActiveOrderCard } from '@/components/orders/ActiveOrderCard';
import type { Order } from '@/services/orders';
import { useCartStore } from '@/stores/cartStore';
import { useCountryStore } from '@/stores/countryStore';
import { useSessionStore } from '@/stores/sessionStore';

import { changeAppState } from '../../support/changeAppState';
import { createErrorReply, createPage, type RecordedRequest } from '../../support/fakeNetwork';
import { FakeWebSocket, sendLiveEvent } from '../../support/fakeWebSocket';
import {
  buildCart,
  buildMenu,
  buildMenuItem,
  buildMenuReplies,
  MENU_ROUTE,
} from '../../support/menus';
import { buildOrder, buildPaymentSummary, buildRefund, TEST_INTENT } from '../../support/orders';
import { advanceTime, renderApp, renderComponent } from '../../support/render';
import { buildRestaurantPage } from '../../support/restaurants';
import { buildUser } from '../../support/users';

const ORDER_ROUTE = 'GET /orders/order-1';

async function renderOrder(overrides: Partial<Order> = {}) {
  const replies = { ...buildMenuReplies(), [ORDER_ROUTE]: buildOrder(overrides) };
  const app = await renderApp('/orders/order-1', { user: buildUser(), replies });
  await screen.findByText(/^Pickup .+ at /);
  return app;
}

function buildListOptions(orders: { active?: Order[]; past?: Order[] }) {
  const listOrders = ({ query }: RecordedRequest) =>
    createPage(orders[query.group as 'active' | 'past'] ?? []);
  return { user: buildUser(), replies: { 'GET /orders': listOrders } };
}

describe('Order Status', () => {
  test.each<[Partial<Order>, RegExp]>([
    [{ state: 'rejected', rejectReason: 'Too busy' }, /couldn't take your order: Too busy/],
    [{ state: 'expired' }, /didn't accept your order within 15 minutes/],
    [{ state: 'cancelled', cancellationCause: 'customer' }, /You cancelled/],
    [{ state: 'cancelled', cancellationCause: 'restaurant', rejectReason: 'No gas' }, /No gas/],
    [{ state: 'cancelled', cancellationCause: 'payment_timeout' }, /wasn't paid in time/],
  ])('%j is explained, and hides the pickup code', async (overrides, expectedText) => {
    await renderOrder(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('048 213')).toBeNull();
  });

  test('polling continues while a refund is owed, and then stops', async () => {
    const payment = buildPaymentSummary('succeeded', [buildRefund()]);
    const app = await renderOrder({ state: 'expired', payment });
    expect(screen.getByText('Refund of S$13.00 on its way.')).toBeOnTheScreen();

    payment.refunds = [buildRefund({ state: 'succeeded', refundedAt: '2027-01-04T04:20:00Z' })];
    await advanceTime(10_000);
    expect(await screen.findByText('S$13.00 refunded.')).toBeOnTheScreen();
    await advanceTime(60_000);
    expect(app.network.getRequests(ORDER_ROUTE)).toHaveLength(2);
  });

  test('a live event refreshes it before the next poll', async () => {
    const app = await renderOrder();
    app.network.setReplies({ [ORDER_ROUTE]: buildOrder({ state: 'ready' }) });
    await sendLiveEvent({ type: 'order', id: 'order-1' });

    expect(await screen.findByText('Ready to collect')).toBeOnTheScreen();
  });

  test('the socket closes in the background and reopens afterwards', async () => {
    await renderOrder();
    await changeAppState('background');
    expect(FakeWebSocket.instances[0]!.close).toHaveBeenCalled();
    await changeAppState('active');
    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  test('a cancellation that loses to the acceptance says so', async () => {
    const app = await renderOrder();
    await app.pressControl('Cancel order');
    app.network.setReplies({
      'POST /orders/order-1/cancel': createErrorReply(409, 'This order has been accepted.'),
      [ORDER_ROUTE]: buildOrder({ state: 'accepted' }),
    });
    await app.pressControl('Cancel and refund');

    expect(await screen.findByText('Being prepared')).toBeOnTheScreen();
    expect(screen.getByText('This order has been accepted.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
  });

  test('an unpaid order can be paid here', async () => {
    const payment = buildPaymentSummary('declined');
    const app = await renderOrder({ state: 'pending_payment', pickupCode: null, payment });
    await app.pressControl('Continue to payment');
    await screen.findByText('Payment declined.');
    app.network.setReplies({ 'POST /payments/intents': TEST_INTENT, [ORDER_ROUTE]: buildOrder() });
    await app.pressControl('Try again');

    expect(await screen.findByText('048 213')).toBeOnTheScreen();
  });

  test('Directions and Call hand the restaurant to other apps', async () => {
    const app = await renderOrder();
    await app.pressControl('Directions');
    await app.pressControl('Call');

    const { openDirections, openDialer } = app.adapters.externalApps;
    expect(openDirections).toHaveBeenCalledWith(expect.objectContaining({ lat: 1.3052 }));
    expect(openDialer).toHaveBeenCalledWith('+65 6000 0000');
  });
});

describe('Order again', () => {
  test("it says what changed, and uses today's prices", async () => {
    const app = await renderOrder({ state: 'collected' });
    app.network.setReplies({ [MENU_ROUTE]: buildMenu([buildMenuItem({ priceCents: 700 })]) });
    await app.pressControl('Order again');
    expect(await screen.findByText(/is now S\$7.00/)).toBeOnTheScreen();
    await app.pressControl('Continue');

    expect(await screen.findByLabelText('Continue to payment, S$14.00')).toBeOnTheScreen();
  });

  test('it asks before replacing a cart', async () => {
    const cart = buildCart({ restaurantId: 'restaurant-2', restaurantName: 'Prata Pagi' });
    useCartStore.getState().setCart(cart);
    const app = await renderOrder({ state: 'collected' });
    await app.pressControl('Order again');

    expect(await screen.findByText('This replaces your cart from Prata Pagi.')).toBeOnTheScreen();
    expect(useCartStore.getState().cart).toEqual(cart);
  });

  test('it stays on the order when nothing is left', async () => {
    const app = await renderOrder({ state: 'collected' });
    app.network.setReplies({ [MENU_ROUTE]: buildMenu([]) });
    await app.pressControl('Order again');

    expect(await screen.findByText(/is no longer on the menu/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/orders/order-1');
  });
});

describe('Orders', () => {
  test('past orders are shown first when none is active', async () => {
    await renderApp('/orders', buildListOptions({ past: [buildOrder({ state: 'collected' })] }));
    expect(await screen.findByText('Collected')).toBeOnTheScreen();
  });

  test('an order that was only listed shows its code after an offline restart', async () => {
    const app = await renderApp('/orders', buildListOptions({ active: [buildOrder()] }));
    await screen.findByText('Paid');
    const restarted = await app.restart('/orders', { isOnline: false });
    await restarted.pressControl(/Nasi Lemak Daun/);

    expect(await screen.findByText('048 213')).toBeOnTheScreen();
  });

  test('signing out removes an opened order from the device', async () => {
    const app = await renderApp('/orders', buildListOptions({ active: [buildOrder()] }));
    app.network.setReplies({ [ORDER_ROUTE]: buildOrder() });
    await app.pressControl(/Nasi Lemak Daun/);
    await screen.findByText('048 213');
    const refusal = createErrorReply(401);
    app.network.setReplies({ 'GET /orders': refusal, [ORDER_ROUTE]: refusal });
    await act(async () => useSessionStore.getState().endSession());
    await advanceTime(3000);

    expect(await AsyncStorage.getItem('dulang.queryCache')).not.toContain('048213');
  });

  test('Find a restaurant searches Singapore whichever country was picked', async () => {
    useCountryStore.setState({ pickedCountry: 'JP' });
    const app = await renderApp('/orders', buildListOptions({}));
    app.network.setReplies({
      'GET /restaurants': buildRestaurantPage([]),
      'GET /restaurants/cuisines': { items: [] },
    });
    await app.pressControl('Find a restaurant');
    await advanceTime(100);

    const { query } = app.network.getRequests('GET /restaurants').at(-1)!;
    expect(query).toMatchObject({ country: 'SG', acceptsPreOrders: 'true' });
  });
});

describe('ActiveOrderCard', () => {
  test('it opens the active order', async () => {
    const options = buildListOptions({ active: [buildOrder({ state: 'ready' })] });
    const app = await renderComponent(<ActiveOrderCard />, options);
    app.network.setReplies({ [ORDER_ROUTE]: buildOrder() });
    await app.pressControl(/^Ready to collect/);

    await waitFor(() => expect(app.getPathname()).toBe('/orders/order-1'));
  });

  test('it requests and renders nothing for a guest', async () => {
    const app = await renderComponent(<ActiveOrderCard />);

    expect(app.network.getRequests('GET /orders')).toEqual([]);
    expect(screen.queryByRole('button')).toBeNull();
  });
});
