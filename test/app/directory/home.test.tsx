import { act, screen } from '@testing-library/react-native';

import { useCartStore } from '@/stores/cartStore';
import { useSavedRestaurantsStore } from '@/stores/savedRestaurantsStore';
import { useSessionStore } from '@/stores/sessionStore';

import { buildCart, buildMenuReplies } from '../../support/menus';
import {
  buildCertifiedProduct,
  buildProduct,
  PRODUCT_ROUTE,
  seedScan,
} from '../../support/products';
import { buildUser } from '../../support/users';
import {
  createLocatedAdapters,
  getLastSearch,
  NASI_LEMAK,
  pressControl,
  renderDirectory,
} from './support';

const NEAR_JAPAN = { 'GET /restaurants/nearest-country': { country: 'JP' } };

async function expectCountry(name: string) {
  expect(await screen.findByRole('button', { name: `Country: ${name}` })).toBeOnTheScreen();
}

test('the Pre-order tile opens the partners that are accepting orders', async () => {
  const app = await renderDirectory('/');
  await pressControl(app, 'button', /^Pre-order/);

  expect(await screen.findByRole('checkbox', { name: 'Pre-order' })).toBeChecked();
  expect(getLastSearch(app)).toMatchObject({ country: 'SG', acceptsPreOrders: 'true' });
});

test('the Pre-order tile is hidden outside Singapore', async () => {
  const app = await renderDirectory('/');
  await pressControl(app, 'button', 'Country: Singapore');
  await pressControl(app, 'radio', 'Malaysia');

  await expectCountry('Malaysia');
  expect(screen.queryByRole('button', { name: /^Pre-order/ })).toBeNull();
});

test('Home never asks for the location', async () => {
  const app = await renderDirectory('/');

  await expectCountry('Singapore');
  expect(app.adapters.location.requestPermission).not.toHaveBeenCalled();
});

test('a located guest gets the country of the nearest restaurant, offline too', async () => {
  const app = await renderDirectory('/', {
    adapters: createLocatedAdapters(),
    replies: NEAR_JAPAN,
  });
  await expectCountry('Japan');

  await app.restart('/', { isOnline: false });
  await expectCountry('Japan');
});

test("the profile's country precedes the nearest one", async () => {
  const user = buildUser({ defaultCountry: 'VN' });
  await renderDirectory('/', { user, adapters: createLocatedAdapters(), replies: NEAR_JAPAN });

  await expectCountry('Vietnam');
});

test("a picked country precedes the profile's after a restart", async () => {
  const app = await renderDirectory('/', { user: buildUser({ defaultCountry: 'VN' }) });
  await pressControl(app, 'button', 'Country: Vietnam');
  await pressControl(app, 'radio', 'China');
  await app.restart('/');

  await expectCountry('China');
});

test("changing the profile's country replaces an earlier pick", async () => {
  const user = buildUser({ defaultCountry: 'VN' });
  const app = await renderDirectory('/', { user });
  await pressControl(app, 'button', 'Country: Vietnam');
  await pressControl(app, 'radio', 'China');
  await act(async () => useSessionStore.getState().updateUser({ ...user, defaultCountry: 'AU' }));

  await expectCountry('Australia');
});

test('choosing the same default country again replaces an earlier pick', async () => {
  const user = buildUser({ defaultCountry: 'VN' });
  const app = await renderDirectory('/', { user, replies: { 'PATCH /me': user } });
  await pressControl(app, 'button', 'Country: Vietnam');
  await pressControl(app, 'radio', 'China');
  const restartedApp = await app.restart('/account');
  await pressControl(restartedApp, 'button', /Default country/);
  await pressControl(restartedApp, 'radio', 'Vietnam');
  await restartedApp.restart('/');

  await expectCountry('Vietnam');
});

test("one user's pick does not hide the next user's default country", async () => {
  const app = await renderDirectory('/', { user: buildUser() });
  await pressControl(app, 'button', 'Country: Singapore');
  await pressControl(app, 'radio', 'China');
  const user = buildUser({ id: 'user-2', defaultCountry: 'AU' });
  await act(async () => useSessionStore.getState().startSession({ token: 'token-2', user }));

  await expectCountry('Australia');
});

test('offline, the saved restaurants carry the date of their details', async () => {
  const fetchedAt = Date.parse('2020-03-10T12:00:00Z');
  useSavedRestaurantsStore.getState().saveRestaurant({ restaurant: NASI_LEMAK, fetchedAt });
  await renderDirectory('/', { isOnline: false });

  expect(await screen.findByText(/Showing details saved on 10 Mar 2020/)).toBeOnTheScreen();
});

test('a saved cart opens Checkout', async () => {
  useCartStore.getState().setCart(buildCart());
  const app = await renderDirectory('/', { replies: buildMenuReplies() });
  await pressControl(app, 'button', /^Your cart/);

  expect(app.getPathname()).toBe('/checkout');
});

test('signing out offline does not revert a corrected product status', async () => {
  seedScan(buildCertifiedProduct(), Date.parse('2020-03-10T12:00:00Z'));
  const app = await renderDirectory('/', {
    user: buildUser(),
    replies: { [PRODUCT_ROUTE]: buildProduct({ status: 'likely_not_halal' }) },
  });
  await screen.findByText('Likely not Halal');
  await app.setOnline(false);
  await act(async () => useSessionStore.getState().endSession());
  await pressControl(app, 'button', /Fruit Gummies/);

  expect(await screen.findByText(/^Our reviewer flagged/)).toBeOnTheScreen();
});
