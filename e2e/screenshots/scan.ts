import { captureScreen } from '../support/captureScreen';
import { createBarcode } from '../support/contributions';
import { pressFirstButton } from '../support/controls';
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

test('camera permission and manual entry', async ({ page }) => {
  await page.goto('/scan');
  await captureScreen(page, 'scan-permission', 'Scan with your camera');
  await pressFirstButton(page, 'Continue');
  await captureScreen(page, 'scan-camera', 'Hold the barcode');
  await pressFirstButton(page, 'Simulate denied permission');
  await captureScreen(page, 'scan-denied', 'Camera access is off');
  await typeBarcode(page, '12345678');
  await captureScreen(page, 'scan-entry', 'Invalid barcode');
});

test('scans that open no product', async ({ page }) => {
  await openCamera(page);
  await scanBarcode(page, '12345678');
  await captureScreen(page, 'scan-invalid', 'Invalid barcode');
  await pressFirstButton(page, 'Scan again');
  await scanBarcode(page, createBarcode());
  await captureScreen(page, 'scan-not-found', 'Not in database yet');
  await pressFirstButton(page, 'Scan another');
  await setOffline(page, true);
  await scanBarcode(page, createBarcode());
  await captureScreen(page, 'scan-offline', "You're offline");
});

test('failed and pending lookups', async ({ page }) => {
  await page.route(PRODUCTS_PATTERN, (route) => route.fulfill({ status: 502 }));
  await openCamera(page);
  await scanBarcode(page, SEEDED_BARCODES.certified);
  await captureScreen(page, 'scan-error', "We couldn't look this up");
  await page.route(PRODUCTS_PATTERN, () => {});
  await page.goto('/scan');
  await scanBarcode(page, SEEDED_BARCODES.certified);
  await captureScreen(page, 'scan-pending', 'Looking it up');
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
  await captureScreen(page, 'product-not-found', 'Not in database yet');
});

test('scan history and a saved product', async ({ page }) => {
  await page.goto('/scans');
  await captureScreen(page, 'scans-empty', 'No scans yet');
  await openCamera(page);
  const { certified, expired, doubtful, likelyNotHalal } = SEEDED_BARCODES;
  for (const barcode of [certified, createBarcode(), expired, likelyNotHalal, doubtful]) {
    await scanBarcode(page, barcode);
    await pressFirstButton(page, 'Scan another');
  }
  await pressFirstButton(page, 'Scan history');
  await captureScreen(page, 'scans', 'Kaya Spread');
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Fruit Gummies' }).click();
  await captureScreen(page, 'product-saved-offline', 'Last updated');
});

test('ingredient check', async ({ page }) => {
  await page.goto('/ingredients');
  await captureScreen(page, 'ingredients-empty', 'Ingredients or E number');
  await checkIngredients(page, 'Wheat flour, sugar, lard, emulsifier (E471), salt');
  await captureScreen(page, 'ingredients-flagged', 'Prohibited ingredient');
  await checkIngredients(page, 'Ruisjauho, vesi, suola, hiiva, väri E120');
  await captureScreen(page, 'ingredients-partial', 'could not be checked');
  await setOffline(page, true);
  await checkIngredients(page, 'E471');
  await captureScreen(page, 'ingredients-offline', "You're offline");
});
