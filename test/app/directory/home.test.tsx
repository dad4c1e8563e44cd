import { act, screen } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/sessionStore';

import { buildUser } from '../../support/users';
import { createLocatedAdapters, getLastSearch, pressControl, renderDirectory } from './support';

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
