import { screen } from '@testing-library/react-native';

import { failConnection, withholdReply } from '../../support/fakeNetwork';
import { advanceTime } from '../../support/render';
import { buildRestaurantPage } from '../../support/restaurants';
import { enterSearchText, NASI_LEMAK, pressControl, renderDirectory, SATAY } from './support';

const DAY_MS = 24 * 60 * 60_000;

async function cacheResults(options?: Parameters<typeof renderDirectory>[1]) {
  const app = await renderDirectory('/search', options);
  await screen.findByText(NASI_LEMAK.name);
  return app;
}

function createExpiringReplies() {
  const certExpiresAt = new Date(Date.now() + DAY_MS).toISOString();
  const restaurant = { ...NASI_LEMAK, certExpiry: certExpiresAt.slice(0, 10), certExpiresAt };
  return {
    'GET /restaurants': buildRestaurantPage([restaurant]),
    'GET /restaurants/nasi': restaurant,
  };
}

test('the last results are searched after an offline restart, under a banner', async () => {
  const app = await (await cacheResults()).restart('/search', { isOnline: false });
  await screen.findByText(NASI_LEMAK.name);
  await enterSearchText(app, 'satey');

  expect(screen.getByText(/Searching results saved (at|on) /)).toBeOnTheScreen();
  expect(screen.getByText(SATAY.name)).toBeOnTheScreen();
  expect(screen.queryByText(NASI_LEMAK.name)).toBeNull();
});

test('a cold start shows the cached results before the server answers', async () => {
  const app = await cacheResults();
  await app.restart('/search', { replies: { 'GET /restaurants': withholdReply } });

  expect(await screen.findByText(NASI_LEMAK.name)).toBeOnTheScreen();
  expect(screen.queryByText(/results saved/)).toBeNull();
});

test('a failed search falls back to the cached results and says so', async () => {
  const app = await cacheResults();
  app.network.setReplies({ 'GET /restaurants': failConnection });
  await enterSearchText(app, 'satay');

  expect(await screen.findByText("We can't reach Dulang.")).toBeOnTheScreen();
  expect(screen.getByText(SATAY.name)).toBeOnTheScreen();
});

test('offline without cached results is not reported as no matches', async () => {
  await renderDirectory('/search', { isOnline: false });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('an opened restaurant survives an offline restart', async () => {
  const app = await renderDirectory('/restaurants/satay');
  await screen.findByText(SATAY.name);
  await app.restart('/restaurants/satay', { isOnline: false });

  expect(await screen.findByText(SATAY.name)).toBeOnTheScreen();
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
});

test.each(['/search', '/saved', '/restaurants/nasi', '/'])(
  'a certificate that expired after it was cached is shown as expired on %s',
  async (url) => {
    const app = await renderDirectory('/restaurants/nasi', { replies: createExpiringReplies() });
    await screen.findByText('Halal certified');
    await pressControl(app, 'button', 'Save');
    await advanceTime(100);
    const restartedApp = await app.restart(url, { isOnline: false });
    jest.setSystemTime(Date.now() + 2 * DAY_MS);
    await advanceTime(60_000);

    expect(restartedApp.getPathname()).toBe(url);
    expect(screen.getByText('Certificate expired')).toBeOnTheScreen();
    expect(screen.queryByText('Halal certified')).toBeNull();
  }
);
