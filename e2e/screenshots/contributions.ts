import { captureScreen } from '../support/captureScreen';
import { addPackPhotos, createBarcode, uploadContribution } from '../support/contributions';
import { pressFirstButton } from '../support/controls';
import { expect, setOffline, test } from '../support/fixtures';
import { API_URL } from '../support/settings';

const OCR_TIMEOUT_MS = 90_000;

test('contribute as a guest', async ({ page }) => {
  await page.goto('/contribute');
  await captureScreen(page, 'contribute-guest', 'What to photograph');
  await pressFirstButton(page, 'Scan the barcode');
  await pressFirstButton(page, 'Allow camera');
  await captureScreen(page, 'contribute-scanning', 'Point the camera');
});

test('contribute and upload', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/contributions');
  await pressFirstButton(page, 'Contribute photos');
  await pressFirstButton(page, 'Send photos');
  await captureScreen(page, 'contribute-errors', 'Invalid barcode');
  await page.getByRole('textbox', { name: 'Barcode' }).fill(createBarcode());
  await addPackPhotos(page);
  await captureScreen(page, 'contribute-photos', 'Your photos');
  await setOffline(page, true);
  await pressFirstButton(page, 'Send photos');
  await captureScreen(page, 'contributions-queued', 'Waiting to upload');

  await page.route(`${API_URL}/contributions/*/photos`, (route) =>
    route.fulfill({
      status: 413,
      json: { code: 'photo_too_large', message: 'That photo is too large.', detail: '' },
    })
  );
  await setOffline(page, false);
  await captureScreen(page, 'contributions-failed', 'Upload failed');
  await pressFirstButton(page, 'Delete');
  await captureScreen(page, 'contributions-delete', 'Delete these photos?');
});

test('review', async ({ page, signIn }) => {
  const reviewer = await signIn({ role: 'staff' });
  const rejected = await uploadContribution(page, reviewer);
  const approved = await uploadContribution(page, reviewer);
  await uploadContribution(page, reviewer);
  await page.goto('/staff/contributions');
  await captureScreen(page, 'reviews', 'Start with the oldest');

  await page.goto(`/staff/contributions/${approved.id}`);
  await page
    .getByText('Read automatically from the front')
    .first()
    .waitFor({ timeout: OCR_TIMEOUT_MS });
  await captureScreen(page, 'review');
  await page.getByLabel('Use Berry Chews as the name').click();
  await page.getByRole('radio', { name: 'Doubtful' }).click();
  await captureScreen(page, 'review-status', 'Reasons shown to shoppers');
  await pressFirstButton(page, 'Approve');
  await expect(page).not.toHaveURL(RegExp(approved.id));
  await page.goto(`/staff/contributions/${approved.id}`);
  await captureScreen(page, 'review-unavailable', 'already been reviewed');

  await page.goto(`/staff/contributions/${rejected.id}`);
  await pressFirstButton(page, 'Reject');
  await pressFirstButton(page, 'Blurred');
  await captureScreen(page, 'review-rejection');
  await pressFirstButton(page, 'Reject and send note');
  await expect(page).not.toHaveURL(RegExp(rejected.id));

  await page.goto('/contributions');
  await captureScreen(page, 'contributions', 'Uploaded');
  await captureScreen(page, 'contributions-rejected', 'Send new photos');
});

test('staff products', async ({ page, signIn }) => {
  await signIn({ role: 'staff' });
  await page.goto('/staff/products');
  await captureScreen(page, 'staff-products', 'Chicken Curry Noodles');
  await page.getByLabel('Name, brand or barcode').fill('zzzz');
  await captureScreen(page, 'staff-products-no-match', 'No products match');
  await pressFirstButton(page, 'Add a product');
  await captureScreen(page, 'staff-product-new', 'Type or scan the barcode');
  await page.goto('/staff/products/2000000000015');
  await captureScreen(page, 'staff-product', 'Product name');
  await captureScreen(page, 'staff-product-history', 'History');
});
