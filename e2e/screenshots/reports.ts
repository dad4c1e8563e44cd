import { captureScreen } from '../support/captureScreen';
import { expect, setOffline, test } from '../support/fixtures';
import { SEEDED_BARCODES } from '../support/scanning';

test('report form', async ({ page }) => {
  await page.goto(`/report?barcode=${SEEDED_BARCODES.doubtful}&name=Fruit%20Gummies`);
  await expect(page.getByText('What is wrong?')).toBeVisible();
  await captureScreen(page, 'report');
  await setOffline(page, true);
  await page.getByRole('radio', { name: 'The name is wrong' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText("We can't reach Dulang")).toBeVisible();
  await captureScreen(page, 'report-offline');
});

test('staff reports', async ({ page, signIn }) => {
  const { api } = await signIn({ role: 'staff' });
  const { data: restaurants } = await api.GET('/restaurants', {
    params: { query: { country: 'MY', halalType: 'certified' } },
  });
  await api.POST('/reports', {
    body: { barcode: SEEDED_BARCODES.likelyHalal, reason: 'wrong_ingredients' },
  });
  const { data: report } = await api.POST('/reports', {
    body: {
      restaurantId: restaurants!.items[0]!.id,
      reason: 'wrong_halal_status',
      message: 'The certificate is no longer on the wall, and the cashier said it was not renewed.',
    },
  });

  await page.goto('/staff/reports');
  await expect(page.getByText('The ingredients are wrong').first()).toBeVisible();
  await captureScreen(page, 'staff-reports');
  await page.getByRole('tab', { name: 'Dismissed' }).click();
  await captureScreen(page, 'staff-reports-dismissed');
  await page.goto(`/staff/reports/${report!.id}`);
  await expect(page.getByText('The listing now')).toBeVisible();
  await captureScreen(page, 'staff-report');
  await page.getByRole('button', { name: 'Resolve' }).click();
  await expect(page.getByText('Report resolved')).toBeVisible();
  await page.goto(`/staff/reports/${report!.id}`);
  await expect(page.getByText('Resolved:')).toBeVisible();
  await captureScreen(page, 'staff-report-resolved');
});

test('staff reports, signed out', async ({ page }) => {
  await page.goto('/staff/reports');
  await expect(page.getByText('Sign in to continue')).toBeVisible();
  await captureScreen(page, 'staff-reports-signed-out');
});
