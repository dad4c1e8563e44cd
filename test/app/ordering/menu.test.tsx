import { act, screen } from '@testing-library/react-native';

import { useCartStore } from '@/stores/cartStore';
import { useSessionStore } from '@/stores/sessionStore';

import type { Replies } from '../../support/fakeNetwork';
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
import { advanceTime, renderApp } from '../../support/render';
import { buildUser } from '../../support/users';

const MENU_PATH = '/restaurants/restaurant-1/menu';
const ADD_BUTTON = { name: 'Add Nasi lemak ayam' };

function renderMenu(replies: Replies = {}) {
  return renderApp(MENU_PATH, {
    user: buildUser(),
    replies: { ...buildMenuReplies(), ...replies },
  });
}

test('quantities add up in the cart button', async () => {
  const app = await renderMenu();
  await app.pressControl(ADD_BUTTON.name);
  await app.pressControl('Increase Nasi lemak ayam');

  expect(screen.getByRole('button', { name: 'View cart · 2 items, S$13.00' })).toBeOnTheScreen();
});

test('a note and a time chosen first survive a restart', async () => {
  const app = await renderMenu();
  await app.events.press(await screen.findByRole('radio', { name: '12:45 pm' }));
  await app.pressControl(/^Nasi lemak ayam/);
  await app.events.type(screen.getByLabelText(/^Note for the kitchen/), 'Less sambal');
  await app.pressControl('Add to cart, S$6.50');
  await app.restart(MENU_PATH);

  expect(await screen.findByText('Note: Less sambal')).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: '12:45 pm' })).toBeChecked();
});

test('a sold-out item cannot be added', async () => {
  await renderMenu({ [MENU_ROUTE]: buildMenu([buildMenuItem({ available: false })]) });

  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
  expect(screen.queryByRole('button', ADD_BUTTON)).toBeNull();
});

test('the limit of 20 stops the stepper and is explained', async () => {
  useCartStore.getState().setCart(buildCart({ lines: [{ ...buildCart().lines[0]!, qty: 19 }] }));
  const app = await renderMenu();
  await app.pressControl('Increase Nasi lemak ayam');

  expect(screen.getByRole('button', { name: 'Increase Nasi lemak ayam' })).toBeDisabled();
  expect(screen.getByText('You can order up to 20 of each item.')).toBeOnTheScreen();
});

test("declining to clear another restaurant's cart keeps it", async () => {
  const otherCart = buildCart({ restaurantId: 'restaurant-2' });
  useCartStore.getState().setCart(otherCart);
  const app = await renderMenu();
  await app.pressControl(ADD_BUTTON.name);
  await app.pressControl('Keep my cart');

  expect(useCartStore.getState().cart).toEqual(otherCart);
});

test.each([
  [/Payments are not available/, { 'GET /health': { arePaymentsAvailable: false } }],
  [/isn't taking orders/, { [MENU_ROUTE]: buildMenu(undefined, { acceptsPreOrders: false }) }],
])('nothing can be added while the menu says %s', async (expectedText, replies) => {
  await renderMenu(replies);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', ADD_BUTTON)).toBeNull();
});

test('the lack of slots is explained', async () => {
  await renderMenu({ [SLOTS_ROUTE]: buildSlots([]) });
  expect(await screen.findByText('No pickup times in the next 3 hours.')).toBeOnTheScreen();
});

test('a chosen slot that lapses is not replaced silently', async () => {
  const app = await renderMenu();
  await app.events.press(await screen.findByRole('radio', { name: '12:30 pm' }));
  app.network.setReplies({ [SLOTS_ROUTE]: buildSlots(SLOTS.slice(1)) });
  await advanceTime(30_000);

  expect(await screen.findByText('Pick another time.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '12:45 pm' })).not.toBeChecked();
});

test('signing out empties the cart', async () => {
  const app = await renderMenu();
  await app.pressControl(ADD_BUTTON.name);
  await act(async () => useSessionStore.getState().endSession());

  expect(screen.queryByRole('button', { name: /^View cart/ })).toBeNull();
});

test('a menu that is only partly Halal says so above its dishes', async () => {
  await renderMenu({ [MENU_ROUTE]: buildMenu(undefined, { wholeMenuHalal: false }) });

  expect(await screen.findByText('Not every dish is Halal.')).toBeOnTheScreen();
});
