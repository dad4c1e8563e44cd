import { expect, type Page } from '@playwright/test';

import type { paths } from '../../src/services/api/schema';
import { createApiClient } from './api';

type SearchQuery = paths['/restaurants']['get']['parameters']['query'];

export const KAMPONG_GLAM = { latitude: 1.3021, longitude: 103.859 };

export async function fetchRestaurants(query: SearchQuery) {
  const { data } = await createApiClient().GET('/restaurants', { params: { query } });
  return data!.items;
}

export function getRestaurantCards(page: Page) {
  return page
    .getByRole('button')
    .filter({ hasText: /Halal certified|Muslim-friendly|Certificate expired/ });
}

export function getMapPins(page: Page) {
  return page.getByRole('button', {
    name: /, (Halal certified|Muslim-friendly|Certificate expired)$/,
  });
}

export function getMapClusters(page: Page) {
  return page.getByRole('button', { name: /^[\d,]+ restaurants$/ });
}

export async function pickCountry(page: Page, name: string) {
  await page.getByRole('button', { name: /^Country: / }).click();
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function grantLocation(page: Page, geolocation = KAMPONG_GLAM) {
  await page.context().setGeolocation(geolocation);
  await page.context().grantPermissions(['geolocation']);
}

/** Types `text`, and waits for the server's answer to be displayed. */
export async function searchFor(page: Page, text: string) {
  const response = page.waitForResponse((candidate) => {
    const { pathname, searchParams } = new URL(candidate.url());
    return pathname === '/restaurants' && searchParams.get('q') === text;
  });
  await page.getByRole('searchbox').fill(text);
  await response;
  await expect(page.getByText('Searching…')).toBeHidden();
}
