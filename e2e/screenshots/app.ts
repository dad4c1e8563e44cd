import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('not found', async ({ page }) => {
  await page.goto('/no-such-screen');
  await expect(page.getByText('This link leads nowhere')).toBeVisible();
  await captureScreen(page, 'not-found');
});
