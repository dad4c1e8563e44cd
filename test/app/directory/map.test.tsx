import { fireEvent, screen } from '@testing-library/react-native';

import { isInRegion } from '@/utils/mapBounds';

import { advanceTime } from '../../support/render';
import { buildRestaurant, buildRestaurantPage } from '../../support/restaurants';
import {
  createLocatedAdapters,
  getLastSearch,
  NASI_LEMAK,
  pressControl,
  renderDirectory,
  SATAY,
} from './support';

const WIDE_BOUNDS = { south: 1.32, west: 103.8, north: 1.36, east: 103.84 };
const POINT_BOUNDS = { south: 1.3, west: 103.9, north: 1.3, east: 103.9 };
const MARKERS = {
  pins: [SATAY],
  clusters: [
    { count: 12, lat: 1.34, lng: 103.82, bounds: WIDE_BOUNDS },
    { count: 2, lat: 1.3, lng: 103.9, bounds: POINT_BOUNDS },
  ],
};

async function openMap(options: Parameters<typeof renderDirectory>[1] = {}) {
  const replies = { 'GET /restaurants/map': MARKERS, ...options.replies };
  const app = await renderDirectory('/search', { ...options, replies });
  await advanceTime(100);
  await pressControl(app, 'tab', 'Map');
  await screen.findByLabelText('Map of restaurants');
  return app;
}

test("a pin shows its restaurant's card, which opens the detail", async () => {
  const app = await openMap();
  await pressControl(app, 'button', 'Satay Bara, Muslim-friendly');
  await app.events.press(await screen.findByText('Satay Bara'));

  expect(app.getPathname()).toBe('/restaurants/satay');
});

test('a selected pin keeps its marker after it is merged into a cluster', async () => {
  const app = await openMap();
  await pressControl(app, 'button', 'Satay Bara, Muslim-friendly');
  app.network.setReplies({ 'GET /restaurants/map': { ...MARKERS, pins: [] } });
  fireEvent(screen.getByLabelText('Map of restaurants'), 'regionSettle', WIDE_BOUNDS);
  await advanceTime(100);

  expect(screen.getByRole('button', { name: 'Satay Bara, Muslim-friendly' })).toBeSelected();
});

test('a cluster zooms to its restaurants', async () => {
  const app = await openMap();
  await pressControl(app, 'button', '12 restaurants');

  const [region] = app.adapters.MapView.moveToRegion.mock.lastCall!;
  expect(region.south).toBeCloseTo(1.31);
  expect(region.east).toBeCloseTo(103.85);
});

test('a cluster in one building lists its restaurants', async () => {
  const app = await openMap();
  await pressControl(app, 'button', /^2 restaurants$/);

  expect(await screen.findByText(NASI_LEMAK.name)).toBeOnTheScreen();
  expect(getLastSearch(app)).toMatchObject({ south: '1.3', east: '103.9' });
});

test('a region without matches offers to return to them', async () => {
  const app = await openMap();
  app.network.setReplies({ 'GET /restaurants/map': { pins: [], clusters: [] } });
  fireEvent(screen.getByLabelText('Map of restaurants'), 'regionSettle', WIDE_BOUNDS);
  await pressControl(app, 'button', 'Show the matches');

  expect(isInRegion(SATAY, app.adapters.MapView.moveToRegion.mock.lastCall![0])).toBe(true);
});

describe('a located user who picks a distant country', () => {
  async function openJapanMap() {
    const app = await openMap({ adapters: createLocatedAdapters() });
    const fukuoka = buildRestaurant({ country: 'JP', lat: 33.6, lng: 130.4 });
    app.network.setReplies({
      'GET /restaurants': buildRestaurantPage([fukuoka], { nextCursor: 'next' }),
      'GET /restaurants/bounds': { bounds: { south: 33, west: 130, north: 43, east: 142 } },
    });
    await pressControl(app, 'button', 'Country: Singapore');
    await pressControl(app, 'radio', 'Japan');
    return app;
  }

  test("sees all of that country's matches", async () => {
    await openJapanMap();

    const { initialRegion } = (await screen.findByLabelText('Map of restaurants')).props;
    expect(initialRegion).toEqual({ south: 30.5, west: 127, north: 45.5, east: 145 });
  });

  test('returns to their own country with the locate button', async () => {
    const app = await openJapanMap();
    await pressControl(app, 'button', 'Show my location');

    expect(screen.getByRole('button', { name: 'Country: Singapore' })).toBeOnTheScreen();
  });
});

test('offline, the map shows the cached restaurants', async () => {
  const app = await openMap();
  await app.setOnline(false);

  expect(
    await screen.findByRole('button', { name: 'Nasi Lemak Daun Pandan, Halal certified' })
  ).toBeOnTheScreen();
});
