import { screen } from '@testing-library/react-native';

import { dependencies } from '../../package.json';
import { failConnection } from '../support/fakeNetwork';
import { renderApp } from '../support/render';
import { buildUser } from '../support/users';

const ROLE_LINK_PATTERN = /Partner console|Staff tools/;

test('a guest is offered sign-in and no account links', async () => {
  await renderApp('/account');

  expect(screen.getByRole('button', { name: 'Sign in or sign up' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Orders' })).toBeNull();
});

test.each([
  ['customer', []],
  ['partner', ['Partner console']],
  ['staff', ['Staff tools']],
])('the role %s has only its own tools', async (role, expectedLinks) => {
  await renderApp('/account', { user: buildUser({ role }) });

  const links = screen.queryAllByText(ROLE_LINK_PATTERN).map((link) => link.props.children);
  expect(links).toEqual(expectedLinks);
});

test('the chosen default country is saved', async () => {
  const app = await renderApp('/account', {
    user: buildUser(),
    replies: { 'PATCH /me': buildUser({ defaultCountry: 'JP' }) },
  });

  await app.events.press(screen.getByRole('button', { name: /Default country/ }));
  await app.events.press(screen.getByRole('radio', { name: 'Japan' }));

  expect(app.network.getRequests('PATCH /me')[0].body).toEqual({ defaultCountry: 'JP' });
});

test('signing out works without a connection', async () => {
  const app = await renderApp('/account', {
    user: buildUser(),
    replies: { 'POST /auth/sign-out': failConnection },
  });

  await app.events.press(screen.getByRole('button', { name: 'Sign out' }));
  await app.events.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  expect(await screen.findByRole('button', { name: 'Sign in or sign up' })).toBeVisible();
});

test('a failed profile save keeps the typed name', async () => {
  const app = await renderApp('/profile', {
    user: buildUser({ displayName: 'Aisyah' }),
    replies: { 'PATCH /me': failConnection },
  });

  await app.events.type(screen.getByLabelText('Name'), ' Omar');
  await app.events.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/can't reach Dulang/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aisyah Omar');
});

test.each([
  [false, 'Order 1042 will be cancelled and refunded.'],
  [true, 'Collect order 1042 first.'],
])('a deletion notice with isBlocking=%s decides the button', async (isBlocking, message) => {
  await renderApp('/delete-account', {
    user: buildUser(),
    replies: { 'GET /me/deletion-preview': { notices: [{ message, isBlocking }] } },
  });

  expect(await screen.findByText(message)).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Delete my account', disabled: isBlocking })
  ).toBeVisible();
});

test('the licences screen lists every dependency', async () => {
  await renderApp('/licences');

  expect(Object.keys(dependencies).filter((name) => !screen.queryByText(name))).toEqual([]);
});
