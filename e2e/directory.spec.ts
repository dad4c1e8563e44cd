import type { Page } from '@playwright/test';

import {
  fetchRestaurants,
  getMapClusters,
  getMapPins,
  getRestaurantCards,
  grantLocation,
  KAMPONG_GLAM,
  pickCountry,
  searchFor,
} from './support/directory';
import { expect, setOffline, test } from './support/fixtures';

const MAX_MOUNTED_ROW_COUNT = 40;

/** The list recycles its rows, so their order in the document is not their order on screen. */
async function expectFirstCards(page: Page, restaurants: { name: string }[]) {
  const readNames = () =>
    getRestaurantCards(page).evaluateAll((cards) =>
      cards
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .slice(0, 4)
        .map((card) => (card as HTMLElement).innerText.split('\n')[0])
    );
  await expect.poll(readNames).toEqual(restaurants.slice(0, 4).map(({ name }) => name));
}

async function sumMapMarkers(page: Page) {
  const clusterCounts = await getMapClusters(page).allInnerTexts();
  return clusterCounts.reduce((sum, text) => sum + Number(text), await getMapPins(page).count());
}

test('a guest with location denied finds Malaysian "nasi" restaurants by relevance, with badges', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto('/');
  await page.getByRole('button', { name: 'Search Halal restaurants' }).click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await pickCountry(page, 'Malaysia');
  await searchFor(page, 'nasi');

  const expected = await fetchRestaurants({ q: 'nasi', country: 'MY' });
  expect(expected[0]).toMatchObject({ country: 'MY', name: expect.stringMatching(/nasi/i) });
  await expect(page.getByText(/restaurants, best match first/)).toBeVisible();
  await expectFirstCards(page, expected);
});

test('a certified restaurant in Tokyo has no Pre-order button', async ({ page }) => {
  await page.goto('/search');
  await pickCountry(page, 'Japan');
  await page.getByRole('checkbox', { name: 'Certified' }).click();
  await searchFor(page, 'tokyo');
  await getRestaurantCards(page).filter({ hasText: 'Tokyo' }).first().click();

  await expect(page.getByRole('group', { name: 'Halal status' })).toContainText('Halal certified');
  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pre-order' })).toHaveCount(0);
});

test('the Pre-order tile leads to a partner with a Pre-order button', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /^Pre-order/ }).click();
  await getRestaurantCards(page).first().click();

  await expect(page.getByRole('button', { name: 'Pre-order', exact: true })).toBeVisible();
});

test('Back and the name stay in view at the end of Restaurant Detail', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const [restaurant] = await fetchRestaurants({ acceptsPreOrders: true });
  await page.goto(`/restaurants/${restaurant!.id}`);
  await page.getByRole('button', { name: 'Report an error' }).scrollIntoViewIfNeeded();

  const backButton = page.getByRole('button', { name: 'Back', exact: true });
  await expect(backButton).toBeInViewport({ ratio: 1 });
  await expect(backButton.locator('..').getByText(restaurant!.name)).toBeInViewport();
  await backButton.click();
  await expect(page).toHaveURL('/');
});

test('with location granted the results are nearest first', async ({ page }) => {
  await grantLocation(page);
  await page.goto('/search');

  await expect(page.getByText(/restaurants, nearest first/)).toBeVisible();
  const { latitude: lat, longitude: lng } = KAMPONG_GLAM;
  await expectFirstCards(page, await fetchRestaurants({ country: 'SG', lat, lng }));
});

test('a guest in Tokyo starts in Japan, without the Pre-order tile', async ({ page }) => {
  await grantLocation(page, { latitude: 35.69, longitude: 139.7 });
  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Country: Japan' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Pre-order/ })).toHaveCount(0);
});

test('"No restaurants match" is cleared by its button', async ({ page }) => {
  await page.goto('/search');
  await searchFor(page, 'qqqqqq');
  await expect(page.getByText('No restaurants match')).toBeVisible();
  await page.getByRole('button', { name: 'Clear filters' }).click();

  await expect(getRestaurantCards(page).first()).toBeVisible();
});

test('the map represents every match, not only the loaded page', async ({ page }) => {
  await page.goto('/search');
  await searchFor(page, 'nasi');
  const matchCount = parseInt(await page.getByText(/^\d+ restaurants, /).innerText());
  await page.getByRole('tab', { name: 'Map' }).click();

  expect(matchCount).toBeGreaterThan(20);
  await expect.poll(() => sumMapMarkers(page)).toBe(matchCount);
});

test("a map pin shows a card that opens the restaurant's detail", async ({ page }) => {
  await page.goto('/search');
  const name = 'Nasi Lemak Daun Pandan';
  await searchFor(page, name);
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('button', { name: `${name}, Halal certified` }).click();
  await getRestaurantCards(page).click();

  await expect(page.getByRole('heading', { name })).toBeVisible();
});

test('at most 40 rows are mounted while scrolling through several pages', async ({ page }) => {
  let pageCount = 0;
  page.on('response', (response) => (pageCount += Number(response.url().includes('cursor='))));
  await page.goto('/search');
  await getRestaurantCards(page).first().hover();

  const rowCounts: number[] = [];
  while (pageCount < 5) {
    await page.mouse.wheel(0, 1200);
    rowCounts.push(await getRestaurantCards(page).count());
  }
  expect(Math.max(...rowCounts)).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('the last results are searched and opened after an offline restart', async ({ page }) => {
  const restaurant = (await fetchRestaurants({ country: 'MY' })).at(-1)!;
  await page.goto('/search');
  await pickCountry(page, 'Malaysia');
  await searchFor(page, restaurant.name);
  await setOffline(page, true);
  await page.reload();

  await expect(page.getByText(/You're offline\. Searching results saved/)).toBeVisible();
  await page.getByRole('searchbox').fill(restaurant.name);
  await getRestaurantCards(page).filter({ hasText: restaurant.name }).first().click();
  await expect(page.getByRole('heading', { name: restaurant.name })).toBeVisible();
});

test('a saved restaurant is reachable from Home after a restart', async ({ page }) => {
  const [restaurant] = await fetchRestaurants({ country: 'AU' });
  await page.goto(`/restaurants/${restaurant!.id}`);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.goto('/');
  await page.getByRole('button', { name: 'See all saved' }).click();

  await expect(page).toHaveURL('/saved');
  await expect(getRestaurantCards(page)).toContainText(restaurant!.name);
});
