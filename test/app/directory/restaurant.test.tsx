import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import type { Restaurant } from '@/services/restaurants';
import { formatDate } from '@/utils/dates';

import { createErrorReply, withholdReply } from '../../support/fakeNetwork';
import { advanceTime } from '../../support/render';
import { buildDailyHours } from '../../support/restaurants';
import { NASI_LEMAK, pressControl, renderDirectory } from './support';

const renderNothing = () => null;

async function openRestaurant(overrides: Partial<Restaurant> = {}) {
  const app = await renderDirectory('/restaurants/nasi', {
    replies: { 'GET /restaurants/nasi': { ...NASI_LEMAK, ...overrides } },
    routes: { report: renderNothing, 'restaurants/[id]/menu': renderNothing },
  });
  await screen.findByText(NASI_LEMAK.name);
  return app;
}

function scrollTo(y: number) {
  const [scrollView] = screen.UNSAFE_getAllByType(ScrollView);
  fireEvent.scroll(scrollView!, { nativeEvent: { contentOffset: { y } } });
}

test.each(['Back', 'Share', 'Save'])('%s is outside the scrolling content', async (name) => {
  await openRestaurant();
  const content = within(screen.UNSAFE_getAllByType(ScrollView)[0]!);

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  expect(content.getByText(NASI_LEMAK.name)).toBeOnTheScreen();
  expect(content.queryByRole('button', { name })).toBeNull();
});

test('the header shows the name only while the hero is scrolled away', async () => {
  await openRestaurant();

  const nameCounts = [50, 300, 0].map((y) => {
    scrollTo(y);
    return screen.getAllByText(NASI_LEMAK.name).length;
  });

  expect(nameCounts).toEqual([1, 2, 1]);
});

test("the detail opens from the list's data before its own request is answered", async () => {
  const app = await renderDirectory('/search', {
    replies: { 'GET /restaurants/nasi': withholdReply },
  });
  await pressControl(app, 'button', /Nasi Lemak/);

  expect(screen.getByText('12 Example Street')).toBeOnTheScreen();
});

test('the Halal card gives the certifier, expiry, number, check date and source', async () => {
  await openRestaurant({
    certExpiry: '2099-08-31',
    certificateNumber: 'EE-1234',
    verifiedAt: '2027-01-04T03:00:00Z',
    dataSource: 'Example register',
  });

  expect(screen.getByLabelText('Halal status')).toHaveTextContent(
    /MUIS · valid until 31 Aug 2099.*EE-1234.*4 Jan 2027.*Source: Example register/
  );
});

test('Muslim-friendly is explained as not certified', async () => {
  await openRestaurant({ halalType: 'muslim_friendly', halalStatus: 'muslim_friendly' });

  expect(screen.getByText(/^Not certified Halal/)).toBeOnTheScreen();
});

test('unfavourable facts are shown and unknown facts are omitted', async () => {
  await openRestaurant({ servesAlcohol: true, wholeMenuHalal: false });

  expect(screen.getByText('Serves alcohol')).toBeOnTheScreen();
  expect(screen.getByText('Not every dish is Halal')).toBeOnTheScreen();
  expect(screen.queryByText(/Muslim-owned/)).toBeNull();
});

test("the open state expands to the week's hours", async () => {
  const app = await openRestaurant({ hours: { ...buildDailyHours(['11:00', '22:00']), fri: [] } });
  await app.events.press(screen.getByRole('button', { expanded: false, name: /Open|Close/ }));

  expect(screen.getAllByText('11 am – 10 pm')).toHaveLength(6);
});

test('Pre-order opens the menu of a partner that is accepting orders', async () => {
  const app = await openRestaurant({ isPartner: true, acceptsPreOrders: true });
  await pressControl(app, 'button', 'Pre-order');

  expect(app.getPathname()).toBe('/restaurants/nasi/menu');
});

test('a partner that has paused orders has no Pre-order button', async () => {
  await openRestaurant({ isPartner: true, acceptsPreOrders: false });

  expect(screen.queryByRole('button', { name: 'Pre-order' })).toBeNull();
});

test('Directions hands the destination to the maps app', async () => {
  const app = await openRestaurant();
  await pressControl(app, 'button', 'Directions');

  const { name, country, lat, lng } = NASI_LEMAK;
  expect(app.adapters.externalApps.openDirections).toHaveBeenCalledWith({
    name,
    country,
    lat,
    lng,
  });
});

test('a call that cannot be started is reported inline', async () => {
  const app = await openRestaurant();
  app.adapters.externalApps.openDialer.mockResolvedValue(false);
  await pressControl(app, 'button', 'Call +65 6000 0000');

  expect(await screen.findByRole('alert')).toHaveTextContent("This device can't make calls.");
});

test('the shared text states the Halal status, its limits and its date', async () => {
  const app = await openRestaurant({
    halalStatus: 'certificate_expired',
    certExpiry: '2020-01-01',
    wholeMenuHalal: false,
  });
  await pressControl(app, 'button', 'Share');

  expect(app.adapters.externalApps.shareText).toHaveBeenCalledWith(
    [
      'Nasi Lemak Daun Pandan',
      'Certificate expired (MUIS)',
      'Not every dish is Halal',
      '12 Example Street',
      `From Dulang, ${formatDate(Date.now())}`,
    ].join('\n')
  );
});

test('Report an error identifies the restaurant', async () => {
  const app = await openRestaurant();
  await pressControl(app, 'button', 'Report an error');

  expect(app.getSearchParams()).toEqual({ restaurantId: 'nasi', name: NASI_LEMAK.name });
});

test('an archived restaurant is shown as closed, without a status or directions', async () => {
  await openRestaurant({ isArchived: true });

  expect(screen.getByText('Permanently closed.')).toBeOnTheScreen();
  expect(screen.queryByText('Halal certified')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Directions' })).toBeNull();
});

test('an unknown restaurant is not found', async () => {
  await renderDirectory('/restaurants/missing', {
    replies: { 'GET /restaurants/missing': createErrorReply(404) },
  });

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

describe('Saved', () => {
  test('a removed restaurant leaves the list', async () => {
    const app = await openRestaurant();
    await pressControl(app, 'button', 'Save');
    await pressControl(app, 'button', 'Remove from Saved');
    await app.restart('/saved');

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  test('the list refetches an old copy', async () => {
    const app = await openRestaurant();
    await pressControl(app, 'button', 'Save');
    await advanceTime(20 * 60_000);
    await app.restart('/saved', {
      replies: { 'GET /restaurants/nasi': { ...NASI_LEMAK, isArchived: true } },
    });

    expect(await screen.findByText('Permanently closed')).toBeOnTheScreen();
  });
});
