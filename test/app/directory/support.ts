import { screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../support/fakeAdapters';
import type { RecordedRequest } from '../../support/fakeNetwork';
import { advanceTime, renderApp, type RenderedApp } from '../../support/render';
import { buildRestaurant, buildRestaurantPage } from '../../support/restaurants';

export const NASI_LEMAK = buildRestaurant({ id: 'nasi', name: 'Nasi Lemak Daun Pandan' });
export const SATAY = buildRestaurant({
  id: 'satay',
  name: 'Satay Bara',
  halalType: 'muslim_friendly',
  halalStatus: 'muslim_friendly',
  certifier: null,
  lat: 1.31,
});

export const DIRECTORY_REPLIES = {
  'GET /restaurants': ({ query }: RecordedRequest) =>
    buildRestaurantPage(
      [NASI_LEMAK, SATAY].filter(({ name }) => name.toLowerCase().includes(query.q!))
    ),
  'GET /restaurants/nasi': NASI_LEMAK,
  'GET /restaurants/satay': SATAY,
  'GET /restaurants/cuisines': { items: [{ cuisine: 'Malay', restaurantCount: 2 }] },
  'GET /restaurants/nearest-country': { country: 'SG' },
  'GET /orders': { items: [], nextCursor: null },
};

export function renderDirectory(url: string, options: Parameters<typeof renderApp>[1] = {}) {
  return renderApp(url, { ...options, replies: { ...DIRECTORY_REPLIES, ...options.replies } });
}

export function createLocatedAdapters() {
  const adapters = createFakeAdapters();
  adapters.location.setPermission('granted');
  return adapters;
}

export async function pressControl(app: RenderedApp, role: string, name: string | RegExp) {
  await app.pressControl(name, role);
  await advanceTime(0);
}

/** Types into the search field and waits for the debounce. */
export async function enterSearchText(app: RenderedApp, text: string) {
  await app.events.paste(screen.getByRole('searchbox'), text);
  await advanceTime(300);
  await advanceTime(0);
}

export function getLastSearch(app: RenderedApp) {
  return app.network.getRequests('GET /restaurants').at(-1)?.query;
}
