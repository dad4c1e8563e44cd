import { createEmailAddress } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { expect, setOffline, test } from '../support/fixtures';
import { requestCodeOnScreen } from '../support/signInScreen';

test('sign-in steps', async ({ page }) => {
  await page.goto('/account');
  await expect(page.getByText('Do more with an account')).toBeVisible();
  await captureScreen(page, 'account-guest');
  await page.getByRole('button', { name: 'Sign in or sign up' }).click();
  await expect(page.getByText('Welcome to Dulang')).toBeVisible();
  await captureScreen(page, 'sign-in-email');

  const code = await requestCodeOnScreen(page, createEmailAddress());
  await page.getByLabel('Six-digit code').fill('048');
  await captureScreen(page, 'sign-in-code');
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByText("That code isn't right.")).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');
  await page.getByLabel('Six-digit code').fill(code);
  await expect(page.getByText('What should we call you?')).toBeVisible();
  await captureScreen(page, 'sign-in-name');
});

test('sign-in offline', async ({ page }) => {
  await page.goto('/sign-in');
  await setOffline(page, true);
  await page.getByRole('textbox', { name: 'Email' }).fill(createEmailAddress());
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText("We can't reach Dulang.")).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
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
  await expect(page.getByText('Staff tools')).toBeVisible();
  await captureScreen(page, 'account-staff');
  await page.getByText('Staff tools').click();
  await expect(page.getByText('Waiting for you')).toBeVisible();
  await captureScreen(page, 'staff-home');
  await setOffline(page, true);
  await page.reload();
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'staff-home-offline');
});

test('staff home without the role', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/staff');
  await expect(page.getByText("You don't have access")).toBeVisible();
  await captureScreen(page, 'staff-home-forbidden');
});
