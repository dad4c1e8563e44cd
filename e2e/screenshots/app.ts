import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('not found', async ({ page }) => {
  await page.goto('/no-such-screen');
  await captureScreen(page, 'not-found', 'This link leads nowhere');
});
