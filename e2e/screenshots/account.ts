import { createEmailAddress } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { expect, setOffline, test } from '../support/fixtures';
import { requestCodeOnScreen } from '../support/signInScreen';

test('sign-in steps', async ({ page }) => {
  await page.goto('/account');
  await captureScreen(page, 'account-guest', 'Do more with an account');
  await page.getByRole('button', { name: 'Sign in or sign up' }).click();
  await captureScreen(page, 'sign-in-email', 'Welcome to Dulang');

  const code = await requestCodeOnScreen(page, createEmailAddress());
  await page.getByLabel('Six-digit code').fill('048');
  await captureScreen(page, 'sign-in-code');
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '000001' : '000000');
  await captureScreen(page, 'sign-in-wrong-code', "That code isn't right.");
  await page.getByLabel('Six-digit code').fill(code);
  await captureScreen(page, 'sign-in-name', 'What should we call you?');
});

test('sign-in offline', async ({ page }) => {
  await page.goto('/sign-in');
  await setOffline(page, true);
  await page.getByRole('textbox', { name: 'Email' }).fill(createEmailAddress());
  await page.getByRole('button', { name: 'Send code' }).click();
  await captureScreen(page, 'sign-in-offline', "We can't reach Dulang.");
});

test('account screens', async ({ page, signIn }) => {
  await signIn({ profile: { displayName: 'Nur Aisyah binti Abdul Rahman', defaultCountry: 'SG' } });
  for (const [path, text] of [
    ['account', 'Your activity'],
    ['profile', 'Joined'],
    ['delete-account', 'What we keep'],
    ['privacy', 'no ads'],
    ['licences', 'Artwork and type'],
  ]) {
    await page.goto(`/${path}`);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, path);
  }
});

test('staff home', async ({ page, signIn }) => {
  await signIn({ role: 'staff' });
  await page.goto('/account');
  await captureScreen(page, 'account-staff', 'Staff tools');
  await page.getByText('Staff tools').click();
  await captureScreen(page, 'staff-home', 'Waiting for you');
});

test('staff home without the role', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/staff');
  await captureScreen(page, 'staff-home-forbidden', "You don't have access");
});
