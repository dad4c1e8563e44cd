import { fireEvent, screen } from '@testing-library/react-native';

import type { Person } from '@/services/people';

import { createErrorReply, createPage, type Replies } from '../../support/fakeNetwork';
import { renderApp, type RenderedApp } from '../../support/render';
import { buildStaffRestaurant } from '../../support/staffRestaurants';
import { buildUser, STAFF_USER } from '../../support/users';

const CUSTOMER: Person = {
  ...buildUser({ id: 'user-2', email: 'farid@dulang.test' }),
  partnerRestaurant: null,
};
const OWN_ACCOUNT: Person = { ...STAFF_USER, partnerRestaurant: null };

function openPerson(person: Person, replies: Replies) {
  return renderApp(`/staff/people/${person.id}`, {
    user: STAFF_USER,
    replies: {
      [`GET /staff/users/${person.id}`]: person,
      'GET /staff/history': createPage([]),
      ...replies,
    },
  });
}

async function takeRoleAway({ events }: RenderedApp) {
  await events.press(await screen.findByRole('button', { name: 'Take role away' }));
  await screen.findByText('Take the role away?');
  await events.press(screen.getAllByRole('button', { name: 'Take role away' }).at(-1)!);
}

test('an unknown address explains how an account is created', async () => {
  await renderApp('/staff/people', {
    user: STAFF_USER,
    replies: { 'GET /staff/users': ({ query }) => createPage(query.q ? [] : [OWN_ACCOUNT]) },
  });
  await screen.findByText(STAFF_USER.email);

  fireEvent.changeText(screen.getByRole('searchbox'), 'new@dulang.test');

  expect(await screen.findByText(/ask them to sign in to Dulang once/)).toBeVisible();
});

test('a customer becomes the partner of a restaurant from the list of active partners', async () => {
  const roleRoute = 'PUT /staff/users/user-2/role';
  const app = await openPerson(CUSTOMER, {
    'GET /staff/restaurants': createPage([buildStaffRestaurant()]),
    [roleRoute]: CUSTOMER,
  });

  await app.pressControl(/Make a partner/);
  await app.events.press(await screen.findByRole('radio', { name: /Nasi Lemak/ }));
  await app.pressControl('Make partner');
  await screen.findByText('Role changed');

  const expectedQuery = { q: '', isPartner: 'true', isArchived: 'false' };
  expect(app.network.getRequests('GET /staff/restaurants')[0]!.query).toEqual(expectedQuery);
  const expectedBody = { role: 'partner', partnerRestaurantId: 'restaurant-1' };
  expect(app.network.getRequests(roleRoute)[0]!.body).toEqual(expectedBody);
});

test('cancelling the confirmation leaves the role unchanged', async () => {
  const app = await openPerson(CUSTOMER, {});

  await app.pressControl(/Make staff/);
  await app.pressControl('Cancel');

  expect(app.network.getRequests('PUT /staff/users/user-2/role')).toHaveLength(0);
});

test("the last staff account is shown the server's refusal", async () => {
  const app = await openPerson(OWN_ACCOUNT, {
    'PUT /staff/users/user-1/role': createErrorReply(409, 'This is the only staff account.'),
  });

  await takeRoleAway(app);

  expect(await screen.findByText('This is the only staff account.')).toBeVisible();
});

test("giving up one's own role closes the staff tools", async () => {
  const app = await openPerson(OWN_ACCOUNT, {
    'PUT /staff/users/user-1/role': { ...OWN_ACCOUNT, role: 'customer' },
  });

  await takeRoleAway(app);

  expect(await screen.findByText("You don't have access")).toBeVisible();
});
