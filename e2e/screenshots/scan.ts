import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { createBarcode } from '../support/contributions';
import { expect, setOffline, test } from '../support/fixtures';
import {
  checkIngredients,
  getStatusCard,
  openCamera,
  scanBarcode,
  SEEDED_BARCODES,
  typeBarcode,
} from '../support/scanning';
import { API_URL } from '../support/settings';

const PRODUCTS_PATTERN = `${API_URL}/products/*`;

async function captureText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

test('camera permission and manual entry', async ({ page }) => {
  await page.goto('/scan');
  await captureText(page, 'Scan with your camera', 'scan-permission');
  await pressButton(page, 'Continue');
  await captureText(page, 'Hold the barcode', 'scan-camera');
  await pressButton(page, 'Simulate denied permission');
  await captureText(page, 'Camera access is off', 'scan-denied');
  await typeBarcode(page, '12345678');
  await captureText(page, 'Invalid barcode', 'scan-entry');
});

test('scans that open no product', async ({ page }) => {
  await openCamera(page);
  await scanBarcode(page, '12345678');
  await captureText(page, 'Invalid barcode', 'scan-invalid');
  await pressButton(page, 'Scan again');
  await scanBarcode(page, createBarcode());
  await captureText(page, 'Not in database yet', 'scan-not-found');
  await pressButton(page, 'Scan another');
  await setOffline(page, true);
  await scanBarcode(page, createBarcode());
  await captureText(page, "You're offline", 'scan-offline');
});

test('failed and pending lookups', async ({ page }) => {
  await page.route(PRODUCTS_PATTERN, (route) => route.fulfill({ status: 502 }));
  await openCamera(page);
  await scanBarcode(page, SEEDED_BARCODES.certified);
  await captureText(page, "We couldn't look this up", 'scan-error');
  await page.goto(`/products/${SEEDED_BARCODES.certified}`);
  await captureText(page, "We couldn't load this", 'product-error');

  await page.route(PRODUCTS_PATTERN, () => {});
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'product-loading');
  await page.goto('/scan');
  await scanBarcode(page, SEEDED_BARCODES.certified);
  await captureText(page, 'Looking it up', 'scan-pending');
});

for (const [name, barcode] of Object.entries(SEEDED_BARCODES)) {
  test(`product: ${name}`, async ({ page }) => {
    await page.goto(`/products/${barcode}`);
    await expect(getStatusCard(page)).toBeVisible();
    await captureScreen(page, `product-${name}`);
  });
}

test('product: not in the database', async ({ page }) => {
  await page.goto(`/products/${createBarcode()}`);
  await captureText(page, 'Not in database yet', 'product-not-found');
});

test('scan history and a saved product', async ({ page }) => {
  await page.goto('/scans');
  await captureText(page, 'No scans yet', 'scans-empty');
  await openCamera(page);
  const { certified, expired, doubtful, likelyNotHalal } = SEEDED_BARCODES;
  for (const barcode of [certified, createBarcode(), expired, likelyNotHalal, doubtful]) {
    await scanBarcode(page, barcode);
    await pressButton(page, 'Scan another');
  }
  await pressButton(page, 'Scan history');
  await captureText(page, 'Kaya Spread', 'scans');
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Fruit Gummies' }).click();
  await captureText(page, 'Last updated', 'product-offline');
});

test('ingredient check', async ({ page }) => {
  await page.goto('/ingredients');
  await captureText(page, 'Ingredients or E number', 'ingredients-empty');
  await checkIngredients(page, 'Wheat flour, sugar, lard, emulsifier (E471), salt');
  await captureText(page, 'Prohibited ingredient', 'ingredients-flagged');
  await checkIngredients(page, 'Ruisjauho, vesi, suola, hiiva, väri E120');
  await captureText(page, 'could not be checked', 'ingredients-partial');
  await setOffline(page, true);
  await checkIngredients(page, 'E471');
  await captureText(page, "You're offline", 'ingredients-offline');
});
