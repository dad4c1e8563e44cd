import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorReply, createPage } from '../../support/fakeNetwork';
import { advanceTime, renderApp } from '../../support/render';
import { buildStaffRestaurant, renderRestaurantTool } from '../../support/staffRestaurants';
import { buildUser } from '../../support/users';

const LIST_ROUTE = 'GET /staff/restaurants';
const RECORD_PATH = '/staff/restaurants/restaurant-1';

test('a customer is refused', async () => {
  await renderApp('/staff/restaurants', { user: buildUser() });

  expect(await screen.findByText("You don't have access")).toBeVisible();
});

test('the text and the filters are sent together', async () => {
  const app = await renderRestaurantTool('/staff/restaurants');

  fireEvent.changeText(await screen.findByRole('searchbox'), ' nasi ');
  await app.events.press(screen.getByRole('checkbox', { name: 'Archived' }));
  await app.events.press(screen.getByRole('button', { name: 'Country' }));
  await app.events.press(await screen.findByRole('radio', { name: 'Japan' }));
  await advanceTime(500);

  const expectedQuery = { q: 'nasi', country: 'JP', isArchived: 'true' };
  expect(app.network.getRequests(LIST_ROUTE).at(-1)!.query).toEqual(expectedQuery);
});

test('due certificates are listed with their expiry dates', async () => {
  const app = await renderRestaurantTool('/staff/restaurants?certificates=due', {
    [LIST_ROUTE]: createPage([
      buildStaffRestaurant({ halalStatus: 'certificate_expired', certExpiry: '2020-03-01' }),
      buildStaffRestaurant({ id: 'restaurant-2', certExpiry: '2099-02-05' }),
    ]),
  });

  expect(await screen.findByText('Expired 1 Mar 2020')).toBeVisible();
  expect(screen.getByText('Expires 5 Feb 2099')).toBeVisible();
  expect(app.network.getRequests(LIST_ROUTE)[0]!.query.certificates).toBe('due');
});

test('an empty directory offers to add a restaurant', async () => {
  const app = await renderRestaurantTool('/staff/restaurants', { [LIST_ROUTE]: createPage([]) });

  await screen.findByText('No restaurants yet');
  await app.events.press(screen.getByText('Add a restaurant'));

  expect(app.getPathname()).toBe('/staff/restaurants/new');
});

test.each([
  ['Mark as verified today', 'Mark as verified', 'verify', false, 'Last checked on 10 Jan 2027'],
  ['Archive restaurant', 'Archive', 'archive', false, 'Restore restaurant'],
  ['Restore restaurant', 'Restore', 'restore', true, 'Archive restaurant'],
])('"%s" applies after a confirmation', async (label, confirmLabel, action, isArchived, text) => {
  const route = `POST ${RECORD_PATH}/${action}`;
  const app = await renderRestaurantTool(RECORD_PATH, {
    [`GET ${RECORD_PATH}`]: buildStaffRestaurant({ isArchived }),
  });
  await app.pressControl(label);
  expect(app.network.getRequests(route)).toHaveLength(0);

  const edited = buildStaffRestaurant({
    isArchived: action === 'archive',
    verifiedAt: '2027-01-10T04:00:00Z',
  });
  app.network.setReplies({ [route]: edited, [`GET ${RECORD_PATH}`]: edited });
  await app.pressControl(confirmLabel);

  expect(await screen.findByText(text)).toBeVisible();
});

test('a failed archive keeps the dialog open with the reason', async () => {
  const app = await renderRestaurantTool(RECORD_PATH, {
    [`POST ${RECORD_PATH}/archive`]: createErrorReply(503, 'Please try again.'),
  });

  await app.pressControl('Archive restaurant');
  await app.pressControl('Archive');

  expect(await screen.findByText('Please try again.')).toBeVisible();
});
