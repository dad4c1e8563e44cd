import { captureScreen } from '../support/captureScreen';
import { expect, setOffline, test } from '../support/fixtures';
import { SEEDED_BARCODES } from '../support/scanning';

test('report form', async ({ page }) => {
  await page.goto(`/report?barcode=${SEEDED_BARCODES.doubtful}&name=Fruit%20Gummies`);
  await captureScreen(page, 'report', 'What is wrong?');
  await setOffline(page, true);
  await page.getByRole('radio', { name: 'The name is wrong' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await captureScreen(page, 'report-offline', "We can't reach Dulang");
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
  await captureScreen(page, 'staff-reports', 'The ingredients are wrong');
  await page.getByRole('tab', { name: 'Dismissed' }).click();
  await captureScreen(page, 'staff-reports-dismissed');
  await page.goto(`/staff/reports/${report!.id}`);
  await captureScreen(page, 'staff-report', 'The listing now');
  await page.getByRole('button', { name: 'Resolve' }).click();
  await expect(page.getByText('Report resolved')).toBeVisible();
  await page.goto(`/staff/reports/${report!.id}`);
  await captureScreen(page, 'staff-report-resolved', /^Resolved .+ at /);
});
