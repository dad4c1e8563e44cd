import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { addPackPhotos, createBarcode, uploadContribution } from '../support/contributions';
import { expect, setOffline, test } from '../support/fixtures';
import { API_URL } from '../support/settings';

async function captureWithText(page: Page, text: string, name: string) {
  const element = page.getByText(text).filter({ visible: true }).first();
  await element.waitFor({ timeout: 90_000 });
  await element.scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function captureLoadingAndError(page: Page, path: string, apiPath: string, name: string) {
  const pattern = `${API_URL}${apiPath}*`;
  await page.route(pattern, () => {});
  await page.goto(path);
  await page.waitForRequest(pattern);
  await captureScreen(page, `${name}-loading`);
  await captureWithText(page, "We couldn't load this", `${name}-error`);
  await page.unroute(pattern);
}

test('contribute as a guest', async ({ page }) => {
  await page.goto('/contribute');
  await captureWithText(page, 'What to photograph', 'contribute-guest');
  await pressButton(page, 'Scan the barcode');
  await pressButton(page, 'Allow camera');
  await captureWithText(page, 'Point the camera', 'contribute-scanning');
  await page.goto('/contributions');
  await captureWithText(page, 'Follow the product photos', 'contributions-signed-out');
});

test('contribute and upload', async ({ page, signIn }) => {
  await signIn();
  await captureLoadingAndError(page, '/contributions', '/contributions', 'contributions');
  await pressButton(page, 'Try again');
  await captureWithText(page, 'No contributions yet', 'contributions-empty');
  await pressButton(page, 'Contribute photos');
  await pressButton(page, 'Send photos');
  await captureWithText(page, 'Invalid barcode', 'contribute-errors');
  await page.getByRole('textbox', { name: 'Barcode' }).fill(createBarcode());
  await addPackPhotos(page);
  await captureWithText(page, 'Your photos', 'contribute-photos');
  await setOffline(page, true);
  await pressButton(page, 'Send photos');
  await captureWithText(page, 'Waiting to upload', 'contributions-offline');

  await page.route(`${API_URL}/contributions/*/photos`, (route) =>
    route.fulfill({
      status: 413,
      json: { code: 'photo_too_large', message: 'That photo is too large.', detail: '' },
    })
  );
  await setOffline(page, false);
  await captureWithText(page, 'Upload failed', 'contributions-failed');
  await pressButton(page, 'Delete');
  await captureWithText(page, 'Delete these photos?', 'contributions-delete');
});

test('review', async ({ page, signIn }) => {
  const reviewer = await signIn({ role: 'staff' });
  const rejected = await uploadContribution(page, reviewer);
  const approved = await uploadContribution(page, reviewer);
  await uploadContribution(page, reviewer);
  await captureLoadingAndError(page, '/staff/contributions', '/staff/contributions', 'reviews');
  await pressButton(page, 'Try again');
  await captureWithText(page, 'Start with the oldest', 'reviews');

  await page.goto(`/staff/contributions/${approved.id}`);
  await captureWithText(page, 'Read automatically from the front', 'review');
  await page.getByLabel('Use Berry Chews as the name').click();
  await page.getByRole('radio', { name: 'Doubtful' }).click();
  await captureWithText(page, 'Reasons shown to shoppers', 'review-status');
  await pressButton(page, 'Approve');
  await expect(page).not.toHaveURL(RegExp(approved.id));
  await page.goto(`/staff/contributions/${approved.id}`);
  await captureWithText(page, 'already been reviewed', 'review-unavailable');

  await page.goto(`/staff/contributions/${rejected.id}`);
  await pressButton(page, 'Reject');
  await pressButton(page, 'Blurred');
  await captureScreen(page, 'review-rejection');
  await pressButton(page, 'Reject and send note');
  await expect(page).not.toHaveURL(RegExp(rejected.id));

  await page.goto('/contributions');
  await captureWithText(page, 'Uploaded', 'contributions');
  await captureWithText(page, 'Send new photos', 'contributions-rejected');

  await page.route(`${API_URL}/staff/contributions*`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } })
  );
  await page.goto('/staff/contributions');
  await captureWithText(page, 'Nothing to review', 'reviews-empty');
});

test('staff products', async ({ page, signIn }) => {
  await signIn({ role: 'staff' });
  await captureLoadingAndError(page, '/staff/products', '/staff/products', 'staff-products');
  await pressButton(page, 'Try again');
  await captureWithText(page, 'Chicken Curry Noodles', 'staff-products');
  await page.getByLabel('Name, brand or barcode').fill('zzzz');
  await captureWithText(page, 'No products match', 'staff-products-empty');
  await pressButton(page, 'Add a product');
  await captureWithText(page, 'Type or scan the barcode', 'staff-product-new');
  await page.goto('/staff/products/2000000000015');
  await captureWithText(page, 'Product name', 'staff-product');
  await captureWithText(page, 'History', 'staff-product-history');
});
