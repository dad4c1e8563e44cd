import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { RESTAURANTS_QUERY_KEY } from '@/hooks/useRestaurants';
import { queryClient } from '@/services/api/queryClient';

import { createErrorReply, createPage, type Replies } from '../../support/fakeNetwork';
import { advanceTime, type RenderedApp } from '../../support/render';
import { buildStaffRestaurant, renderRestaurantTool } from '../../support/staffRestaurants';

const RECORD_PATH = '/staff/restaurants/restaurant-1';
const CREATE_ROUTE = 'POST /staff/restaurants';
const UPDATE_ROUTE = `PUT ${RECORD_PATH}`;
const PHOTO_ROUTE = `PUT ${RECORD_PATH}/photo`;

async function pressControl(app: RenderedApp, name: string | RegExp, role = 'button') {
  await app.pressControl(name, role);
  await advanceTime(300);
}

async function openForm(url: string, replies?: Replies) {
  const app = await renderRestaurantTool(url, replies);
  await screen.findByLabelText('Name');
  return app;
}

function openEditForm(replies?: Replies) {
  return openForm(`${RECORD_PATH}/edit`, replies);
}

async function fillNewForm(replies?: Replies) {
  const app = await openForm('/staff/restaurants/new', replies);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Warung Baru');
  fireEvent.changeText(screen.getByLabelText('Position'), '1.31, 103.86');
  await pressControl(app, /^Muslim-friendly/, 'radio');
  return app;
}

async function saveChanges(app: RenderedApp) {
  await pressControl(app, 'Save changes');
  return app.network.getRequests(UPDATE_ROUTE).at(-1)?.body;
}

test('a new restaurant has no Halal status until one is chosen', async () => {
  const app = await openForm('/staff/restaurants/new');

  await pressControl(app, 'Add restaurant');

  expect(screen.getByText('Choose the Halal status')).toBeVisible();
  expect(screen.getByText('name, Halal status, position')).toBeVisible();
  expect(app.network.getRequests(CREATE_ROUTE)).toHaveLength(0);
});

test('creating sends every field, with null for what is unknown', async () => {
  const app = await fillNewForm();

  await pressControl(app, 'Add Indian');
  await pressControl(app, 'Serves alcohol: No', 'radio');
  await pressControl(app, 'Add restaurant');

  expect(app.network.getRequests(CREATE_ROUTE)[0]!.body).toEqual({
    name: 'Warung Baru',
    localName: null,
    cuisines: ['Indian'],
    phone: null,
    halalType: 'muslim_friendly',
    certifier: null,
    certificateNumber: null,
    certExpiry: null,
    muslimOwned: null,
    servesAlcohol: false,
    wholeMenuHalal: null,
    dataSource: null,
    country: 'SG',
    city: null,
    address: null,
    lat: 1.31,
    lng: 103.86,
    timezone: null,
    hours: null,
    isPartner: false,
  });
  expect(app.getPathname()).toBe(RECORD_PATH);
});

test('a certifier is required only while the status is certified', async () => {
  const app = await openEditForm();
  fireEvent.changeText(screen.getByLabelText('Certifier'), ' ');

  expect(await saveChanges(app)).toBeUndefined();
  expect(screen.getByText('Enter who certified this restaurant')).toBeVisible();

  await pressControl(app, /^Muslim-friendly/, 'radio');
  expect(screen.queryByText('Still needed:')).toBeNull();
});

test('a likely duplicate is created only after a confirmation', async () => {
  const app = await fillNewForm({
    'GET /staff/restaurants/duplicates': createPage([buildStaffRestaurant({ id: 'other' })]),
  });
  await screen.findByText('This may already be listed.');

  await pressControl(app, 'Add restaurant');
  expect(app.network.getRequests(CREATE_ROUTE)).toHaveLength(0);
  await pressControl(app, 'Add anyway');

  expect(app.network.getRequests(CREATE_ROUTE)).toHaveLength(1);
});

test('dragging the pin changes the position and leaves the map where it is', async () => {
  const app = await openEditForm();

  fireEvent(screen.getByLabelText('Restaurant pin'), 'dragEnd', { lat: 1.306, lng: 103.86 });
  await advanceTime(300);

  expect(await saveChanges(app)).toMatchObject({ lat: 1.306, lng: 103.86, version: 3 });
  expect(app.adapters.MapView.moveToRegion).not.toHaveBeenCalled();
});

test('typing coordinates moves the map to them', async () => {
  const app = await fillNewForm();

  const [region] = app.adapters.MapView.moveToRegion.mock.lastCall!;

  expect((region.north + region.south) / 2).toBeCloseTo(1.31);
});

test("changing the country clears the time zone and offers that country's zones", async () => {
  const app = await openEditForm();
  const perth = { timezone: 'Australia/Perth', region: 'Western', utcOffsetMinutes: 480 };
  const sydney = { timezone: 'Australia/Sydney', region: 'Eastern', utcOffsetMinutes: 660 };
  app.network.setReplies({ 'GET /staff/timezones': createPage([sydney, perth]) });

  await pressControl(app, 'Country, Singapore');
  await pressControl(app, 'Australia', 'radio');
  expect(screen.getByRole('switch', { name: 'Pre-order partner' })).toBeDisabled();
  await pressControl(app, 'Time zone, Choose');
  await pressControl(app, /Perth time/, 'radio');

  expect(await saveChanges(app)).toMatchObject({ country: 'AU', timezone: 'Australia/Perth' });
});

test("the server's refusal is shown, and the typing stays", async () => {
  const app = await openEditForm({
    [UPDATE_ROUTE]: createErrorReply(422, 'Enter one phone number'),
  });
  fireEvent.changeText(screen.getByLabelText('Phone (optional)'), '12');

  await saveChanges(app);

  expect(screen.getByText('Enter one phone number')).toBeVisible();
  expect(screen.getByLabelText('Phone (optional)')).toHaveDisplayValue('12');
});

test("after a 409 the next save has the typing, the colleague's change and the new version", async () => {
  const app = await openEditForm({ [UPDATE_ROUTE]: createErrorReply(409, 'Stale', 'stale_edit') });
  fireEvent.changeText(screen.getByLabelText('City (optional)'), 'Bedok');
  const latest = buildStaffRestaurant({ certExpiry: '2030-01-31', version: 4 });
  app.network.setReplies({ [`GET ${RECORD_PATH}`]: latest });

  await saveChanges(app);
  await screen.findByText('Someone else changed this while you were editing.');

  const expectedBody = { city: 'Bedok', certExpiry: '2030-01-31', version: 4 };
  expect(await saveChanges(app)).toMatchObject(expectedBody);
});

test('a save invalidates the public restaurant queries', async () => {
  const app = await openEditForm();
  const queryKey = [...RESTAURANTS_QUERY_KEY, 'search', 'nasi'];
  queryClient.setQueryData(queryKey, createPage([]));

  await saveChanges(app);

  expect(queryClient.getQueryState(queryKey)!.isInvalidated).toBe(true);
});

test('retrying a failed photo does not create the restaurant again', async () => {
  const app = await fillNewForm({ [PHOTO_ROUTE]: createErrorReply(503) });
  await pressControl(app, 'Add photo');
  await pressControl(app, /^Gallery/);
  await pressControl(app, 'Add restaurant');
  await screen.findByText('Saved, except the photo.');

  app.network.setReplies({ [PHOTO_ROUTE]: buildStaffRestaurant() });
  await pressControl(app, 'Add restaurant');

  await waitFor(() => expect(app.getPathname()).toBe(RECORD_PATH));
  expect(app.network.getRequests(CREATE_ROUTE)).toHaveLength(1);
  expect(app.network.getRequests(UPDATE_ROUTE)[0]!.body.version).toBe(3);
});

test('a removed photo is deleted on saving', async () => {
  const deleteRoute = `DELETE ${RECORD_PATH}/photo`;
  const app = await openEditForm({
    [`GET ${RECORD_PATH}`]: buildStaffRestaurant({ photoUrl: '/media/1.jpg' }),
    [deleteRoute]: buildStaffRestaurant(),
  });

  await pressControl(app, 'Remove Photo 1');
  expect(app.network.getRequests(deleteRoute)).toHaveLength(0);
  await saveChanges(app);

  expect(app.network.getRequests(deleteRoute)).toHaveLength(1);
});
