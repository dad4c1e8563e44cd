import { createAccount, createEmailAddress } from './support/accounts';
import { expect, test } from './support/fixtures';
import { requestCodeOnScreen, signUpOnScreen } from './support/signInScreen';

test('signing up by emailed code starts a session that survives a restart', async ({ page }) => {
  await page.goto('/account');
  await page.getByRole('button', { name: 'Sign in or sign up' }).click();
  const email = await signUpOnScreen(page);
  await page.reload();

  await expect(page.getByRole('button', { name: `Profile: Nur Aisyah, ${email}` })).toBeVisible();
});

test('signing in returns to the screen that asked for it', async ({ page, advanceClock }) => {
  const { email } = await createAccount();
  await advanceClock(30);
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Sign in' }).click();
  const code = await requestCodeOnScreen(page, email);
  await page.getByLabel('Six-digit code').fill(code);

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Aisyah');
});

test('a wrong code shows an error', async ({ page }) => {
  await page.goto('/sign-in');
  const code = await requestCodeOnScreen(page, createEmailAddress());
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '000001' : '000000');

  await expect(page.getByText("That code isn't right.")).toBeVisible();
});

test('signing out revokes the session', async ({ page, signIn }) => {
  const { api } = await signIn();
  await page.goto('/account');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in or sign up' })).toBeVisible();
  await expect(api.GET('/me')).rejects.toThrow('401');
});

test("a deleted account's address signs up as a new user", async ({
  page,
  signIn,
  advanceClock,
}) => {
  const { email } = await signIn();
  await page.goto('/account');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('button', { name: 'Sign in or sign up' }).click();
  await advanceClock(30);
  const code = await requestCodeOnScreen(page, email);
  await page.getByLabel('Six-digit code').fill(code);

  await expect(page.getByText('What should we call you?')).toBeVisible();
});

test('a deletion whose response is lost is still confirmed', async ({ page, signIn }) => {
  await signIn();
  await page.route('**/me', async (route) => {
    if (route.request().method() !== 'DELETE') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await page.goto('/delete-account');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in or sign up' })).toBeVisible();
});

test('a deletion on another device is reported at the next start', async ({ page, signIn }) => {
  const { api } = await signIn();
  await api.DELETE('/me');
  await page.goto('/account');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in or sign up' })).toBeVisible();
});
