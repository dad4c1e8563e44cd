import { screen, within } from '@testing-library/react-native';

import { createFakeAdapters } from '../../support/fakeAdapters';
import { createErrorReply, withholdReply } from '../../support/fakeNetwork';
import { advanceTime } from '../../support/render';
import { buildRestaurantPage } from '../../support/restaurants';
import {
  createLocatedAdapters,
  DIRECTORY_REPLIES,
  enterSearchText,
  getLastSearch,
  NASI_LEMAK,
  pressControl,
  renderDirectory,
  SATAY,
} from './support';

async function openSearch(options?: Parameters<typeof renderDirectory>[1]) {
  const app = await renderDirectory('/search', options);
  await screen.findByText(NASI_LEMAK.name);
  return app;
}

test('the view tabs wrap below the country name instead of shortening it', async () => {
  await openSearch();

  let row = screen.UNSAFE_getAllByProps({ role: 'tablist' })[0]!.parent!;
  while (typeof row.type !== 'string') row = row.parent!;

  expect(row).toHaveStyle({ flexWrap: 'wrap' });
  expect(within(row).getByText('Singapore')).not.toHaveProp('numberOfLines');
});

test('the previous results stay while a new search loads', async () => {
  const app = await openSearch();
  app.network.setReplies({ 'GET /restaurants': withholdReply });
  await enterSearchText(app, 'satay');

  expect(screen.getByText('Searching…')).toBeOnTheScreen();
  expect(screen.getByText(NASI_LEMAK.name)).toBeOnTheScreen();
});

test('a late answer to an older search does not replace the newer results', async () => {
  const app = await openSearch();
  let answerOlderSearch = (_page: unknown) => {};
  app.network.setReplies({
    'GET /restaurants': () => new Promise((resolve) => (answerOlderSearch = resolve)),
  });
  await enterSearchText(app, 'nasi');
  app.network.setReplies(DIRECTORY_REPLIES);
  await enterSearchText(app, 'satay');
  answerOlderSearch(buildRestaurantPage([NASI_LEMAK]));
  await advanceTime(100);

  expect(screen.getByText(SATAY.name)).toBeOnTheScreen();
  expect(screen.queryByText(NASI_LEMAK.name)).toBeNull();
});

test('the count line names a corrected query and a capped count', async () => {
  const overrides = { totalCount: 500, isTotalCountCapped: true, correctedQuery: 'nasi' };
  await openSearch({
    replies: { 'GET /restaurants': buildRestaurantPage([NASI_LEMAK], overrides) },
  });

  expect(screen.getByText('Over 500 restaurants for “nasi”')).toBeOnTheScreen();
});

test('the filter sheet sends each filter to the server', async () => {
  const app = await openSearch({ adapters: createLocatedAdapters() });
  await pressControl(app, 'button', 'Filters');
  await pressControl(app, 'radio', 'Muslim-friendly');
  await pressControl(app, 'switch', 'Open now');
  await pressControl(app, 'switch', 'Taking pre-orders');
  await pressControl(app, 'radio', '5 km');
  await pressControl(app, 'radio', 'Malay');

  expect(getLastSearch(app)).toMatchObject({
    halalType: 'muslim_friendly',
    openNow: 'true',
    acceptsPreOrders: 'true',
    radius: '5',
    cuisine: 'Malay',
  });
});

test('Clear filters removes the text and the filters', async () => {
  const app = await openSearch();
  await pressControl(app, 'checkbox', 'Certified');
  await enterSearchText(app, 'zzz');
  expect(await screen.findByText('No restaurants match')).toBeOnTheScreen();
  await pressControl(app, 'button', 'Clear filters');

  expect(await screen.findByText(SATAY.name)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Certified' })).not.toBeChecked();
});

test('a country without restaurants offers no filters to clear', async () => {
  await renderDirectory('/search', { replies: { 'GET /restaurants': buildRestaurantPage([]) } });

  expect(await screen.findByText('No restaurants here yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Clear filters' })).toBeNull();
});

test('a failed search without cached results can be retried', async () => {
  const app = await renderDirectory('/search', {
    replies: { 'GET /restaurants': createErrorReply(500) },
  });
  await screen.findByText("We couldn't load this");
  app.network.setReplies(DIRECTORY_REPLIES);
  await pressControl(app, 'button', 'Try again');

  expect(await screen.findByText(NASI_LEMAK.name)).toBeOnTheScreen();
});

describe('location', () => {
  test('the system prompt follows the explanation, and the results become nearest first', async () => {
    const app = await openSearch();
    await pressControl(app, 'button', 'Near me');
    expect(app.adapters.location.requestPermission).not.toHaveBeenCalled();
    await pressControl(app, 'button', 'Use my location');

    expect(await screen.findByText('2 restaurants, nearest first')).toBeOnTheScreen();
    expect(screen.getByText('Malay · Singapore · 350 m')).toBeOnTheScreen();
  });

  test('a refusal keeps the results without a position', async () => {
    const adapters = createFakeAdapters();
    adapters.location.setPermission('denied');
    const app = await openSearch({ adapters });
    await pressControl(app, 'button', 'Near me');
    await pressControl(app, 'button', 'Use my location');

    expect(screen.queryByText('See what is near you')).toBeNull();
    expect(getLastSearch(app)).toEqual({ q: '', country: 'SG' });
  });

  test('the distance filter leads to Settings when the permission is blocked', async () => {
    const adapters = createFakeAdapters();
    adapters.location.setPermission('blocked');
    const app = await openSearch({ adapters });
    await pressControl(app, 'button', 'Distance');
    await pressControl(app, 'button', 'Open Settings');

    expect(adapters.externalApps.openSettings).toHaveBeenCalled();
  });

  test('disabled location services are explained', async () => {
    const adapters = createLocatedAdapters();
    adapters.location.getPosition.mockResolvedValue({ status: 'servicesDisabled' });
    const app = await openSearch({ adapters });
    await pressControl(app, 'button', 'Near me');

    expect(await screen.findByText(/Turn on your phone's location services/)).toBeOnTheScreen();
  });

  test('picking another country removes the distance filter', async () => {
    const app = await openSearch({ adapters: createLocatedAdapters() });
    await pressControl(app, 'button', 'Distance');
    await pressControl(app, 'radio', '5 km');
    await pressControl(app, 'button', 'Country: Singapore');
    await pressControl(app, 'radio', 'Japan');

    expect(getLastSearch(app)).toEqual({ q: '', country: 'JP', lat: '1.3021', lng: '103.859' });
  });

  test('the distance filter is in miles in the US', async () => {
    const app = await openSearch({
      adapters: createLocatedAdapters(),
      replies: { 'GET /restaurants/nearest-country': { country: 'US' } },
    });
    await pressControl(app, 'button', 'Distance');
    await pressControl(app, 'radio', '5 mi');

    expect(screen.getByRole('button', { name: 'Within 5 mi' })).toBeOnTheScreen();
    expect(Number(getLastSearch(app)!.radius)).toBeCloseTo(8.047);
  });
});

test('the list shows a status correction that the detail has fetched', async () => {
  const app = await openSearch();
  const corrected = { ...SATAY, id: NASI_LEMAK.id, name: NASI_LEMAK.name };
  app.network.setReplies({
    'GET /restaurants': buildRestaurantPage([corrected]),
    'GET /restaurants/nasi': corrected,
  });
  await pressControl(app, 'button', /Nasi Lemak/);
  await advanceTime(100);
  await pressControl(app, 'button', 'Back');

  const card = await screen.findByRole('button', { name: /Nasi Lemak/ });
  expect(card).toHaveTextContent(/Muslim-friendly/);
});
