import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import {
  fetchRestaurants,
  getMapClusters,
  getMapPins,
  getRestaurantCards,
  grantLocation,
  pickCountry,
  searchFor,
} from '../support/directory';
import { expect, setOffline, test } from '../support/fixtures';

async function openRestaurant(page: Page, restaurant: { id: string; name: string } | undefined) {
  await page.goto(`/restaurants/${restaurant!.id}`);
  await expect(page.getByRole('heading', { name: restaurant!.name })).toBeVisible();
}

test('Home', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /^Pre-order/ }).waitFor();
  await captureScreen(page, 'home');
  await pickCountry(page, 'United States');
  await captureScreen(page, 'home-other-country');
  await page.getByRole('button', { name: /^Country/ }).click();
  await captureScreen(page, 'home-country-sheet');
});

test('Search with a location', async ({ page }) => {
  await grantLocation(page);
  await page.goto('/search');
  await searchFor(page, 'nasi');
  await captureScreen(page, 'search');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Certified' }).click();
  await captureScreen(page, 'search-filters');
  await page.getByRole('button', { name: 'Show results' }).click();
  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByText(/^Over \d+ restaurants, /).waitFor();
  await page.getByRole('tab', { name: 'Map' }).click();
  await getMapPins(page).first().click();
  await captureScreen(page, 'search-map');
});

test('Search without a location', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('button', { name: 'Near me' }).click();
  await captureScreen(page, 'search-location');
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('tab', { name: 'Map' }).click();
  await getMapClusters(page).first().waitFor();
  await captureScreen(page, 'search-map-clusters');
  await searchFor(page, 'qqqqqq');
  await captureScreen(page, 'search-map-empty');
});

test('Search offline', async ({ page }) => {
  await page.goto('/search');
  await getRestaurantCards(page).first().waitFor();
  await setOffline(page, true);
  await captureScreen(page, 'search-saved-offline');
  await page.getByRole('searchbox').fill('qqqqqq');
  await captureScreen(page, 'search-offline-empty', 'No restaurants match');
});

test('Restaurant Detail, scrolled', async ({ page }) => {
  await openRestaurant(page, (await fetchRestaurants({ acceptsPreOrders: true }))[0]);
  await page.getByRole('button', { expanded: false, name: /Open|Close/ }).click();
  await page.getByText('Report an error').scrollIntoViewIfNeeded();
  await captureScreen(page, 'restaurant-scrolled', 'Report an error');
});

test('Restaurant Detail and Saved', async ({ page }) => {
  await page.goto('/saved');
  await captureScreen(page, 'saved-empty', 'Nothing saved yet');

  const candidates = await fetchRestaurants({ country: 'JP', lat: 35.7, lng: 139.7, limit: 50 });
  const restaurants = {
    partner: (await fetchRestaurants({ acceptsPreOrders: true }))[0],
    expired: candidates.find(({ halalStatus }) => halalStatus === 'certificate_expired'),
    'muslim-friendly': candidates.find(
      ({ halalStatus, hours }) => hours && halalStatus === 'muslim_friendly'
    ),
  };
  for (const [name, restaurant] of Object.entries(restaurants)) {
    await openRestaurant(page, restaurant);
    await captureScreen(page, `restaurant-${name}`);
    await page.getByRole('button', { name: 'Save' }).click();
  }
  await setOffline(page, true);
  await page.getByRole('button', { expanded: false, name: /Open|Close/ }).click();
  await page.getByText('Sunday').scrollIntoViewIfNeeded();
  await captureScreen(page, 'restaurant-offline-hours');

  await page.goto('/');
  await page.getByRole('button', { name: 'See all saved' }).waitFor();
  await getRestaurantCards(page).first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-saved');
  await page.getByRole('button', { name: 'See all saved' }).click();
  await captureScreen(page, 'saved-offline');
});
