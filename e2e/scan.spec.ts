import { createAccount } from './support/accounts';
import { createBarcode } from './support/contributions';
import { expect, setOffline, test } from './support/fixtures';
import {
  checkIngredients,
  getStatusCard,
  openCamera,
  saveProduct,
  scanBarcode,
  SEEDED_BARCODES,
  typeBarcode,
} from './support/scanning';

test('a typed barcode with a wrong check digit shows "Invalid barcode"', async ({ page }) => {
  await page.goto('/scan');
  await typeBarcode(page, '12345678');
  await expect(page.getByRole('alert')).toHaveText('Invalid barcode');
});

test('a barcode that is not in the database opens Contribute prefilled', async ({
  page,
  signIn,
}) => {
  const barcode = createBarcode();
  await signIn();
  await openCamera(page);
  await scanBarcode(page, barcode);
  await expect(page.getByRole('heading', { name: 'Not in database yet' })).toBeVisible();
  await page.getByRole('button', { name: 'Contribute photos' }).click();
  await expect(page.getByRole('textbox', { name: 'Barcode', exact: true })).toHaveValue(barcode);
});

test('each camera scan sends one request and shows the current status', async ({ page }) => {
  const staff = await createAccount({ role: 'staff' });
  const { barcode, version } = await saveProduct(staff, {});
  let requestCount = 0;
  page.on('request', (request) => {
    if (request.url().endsWith(`/products/${barcode}`)) requestCount += 1;
  });
  await openCamera(page);
  await scanBarcode(page, barcode);
  await expect(getStatusCard(page)).toContainText('Likely Halal');
  expect(requestCount).toBe(1);

  const reasons = [{ ingredient: 'Lard', note: 'The new recipe has pork fat.' }];
  await saveProduct(staff, { barcode, version, status: 'likely_not_halal', reasons });
  await page.getByRole('button', { name: 'Scan another' }).click();
  await scanBarcode(page, barcode);
  await expect(getStatusCard(page)).toContainText('Likely not Halal');
  await expect(page.getByText('The new recipe has pork fat.')).toBeVisible();
  expect(requestCount).toBe(2);
});

test('denied permission keeps manual entry and links to Settings', async ({ page }) => {
  await openCamera(page);
  await page.getByRole('button', { name: 'Simulate denied permission' }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await typeBarcode(page, SEEDED_BARCODES.certified);
  await expect(getStatusCard(page)).toContainText('Halal certified');

  await page.getByRole('button', { name: 'Scan another' }).click();
  await page.getByRole('button', { name: 'Open Settings' }).click();
  await expect(page.getByLabel('Simulated barcode')).toBeVisible();
});

test('an offline scan after a restart shows the saved product with its date', async ({ page }) => {
  await openCamera(page);
  await scanBarcode(page, SEEDED_BARCODES.doubtful);
  await page.getByRole('button', { name: 'Scan another' }).click();
  await setOffline(page, true);
  await page.reload();
  await scanBarcode(page, SEEDED_BARCODES.doubtful);
  await expect(getStatusCard(page)).toContainText('Doubtful');
  await expect(page.getByText(/You're offline\. Last updated (today|yesterday)/)).toBeVisible();
});

test('an offline scan of an unsaved product succeeds on retry after reconnecting', async ({
  page,
}) => {
  await openCamera(page);
  await setOffline(page, true);
  await scanBarcode(page, SEEDED_BARCODES.likelyHalal);
  await expect(page.getByText("You're offline")).toBeVisible();
  await setOffline(page, false);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(getStatusCard(page)).toContainText('Likely Halal');
});

test('scans appear on Home and in a history that can be cleared', async ({ page }) => {
  await openCamera(page);
  await scanBarcode(page, SEEDED_BARCODES.expired);
  await expect(getStatusCard(page)).toContainText('Certificate expired');

  const scanButton = page.getByRole('button', { name: /Kaya Spread.*Certificate expired/ });
  await page.goto('/');
  await expect(scanButton).toBeVisible();
  await page.getByRole('button', { name: 'See all' }).last().click();
  await expect(page).toHaveURL('/scans');
  await expect(scanButton).toBeVisible();
  await page.getByRole('button', { name: 'Clear', exact: true }).click();
  await page.getByRole('button', { name: 'Clear history' }).click();
  await expect(page.getByText('No scans yet')).toBeVisible();
});

test('the ingredient check flags a list and an E number without a verdict', async ({ page }) => {
  await page.goto('/scan');
  await page.getByRole('button', { name: 'Check ingredients' }).click();
  await checkIngredients(page, 'Wheat flour, sugar, lard, salt');
  await expect(page.getByText('Prohibited ingredient')).toBeVisible();
  await expect(page.getByText(/No one has reviewed this check/)).toBeVisible();
  await expect(page.getByText(/Likely (not )?Halal/)).toBeHidden();

  await page.getByRole('button', { name: 'Check another' }).click();
  await checkIngredients(page, 'E471');
  await expect(page.getByText('Needs checking')).toBeVisible();
});
