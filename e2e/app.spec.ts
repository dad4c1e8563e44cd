import { createAccount } from './support/accounts';
import { expect, getServerTime, setOffline, test } from './support/fixtures';
import { API_URL } from './support/settings';

test('an unknown link shows Not found and leads to Home', async ({ page }) => {
  await page.goto('/no-such-screen');
  await page.getByRole('button', { name: 'Go to Home' }).click();

  await expect(page).toHaveURL('/');
});

test('a saved session is sent to the server when the app starts', async ({ page, signIn }) => {
  const { email } = await signIn({ role: 'staff' });
  const profileResponse = page.waitForResponse(`${API_URL}/me`);
  await page.goto('/');

  expect(await (await profileResponse).json()).toMatchObject({ email, role: 'staff' });
});

test('a revoked session returns the user to sign-in', async ({ openPage }) => {
  const account = await createAccount();
  await account.api.POST('/auth/sign-out');
  const page = await openPage(account);
  await page.goto('/');

  await expect(page).toHaveURL('/sign-in');
});

test('the app refetches its data when the connection returns', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');
  await setOffline(page, true);
  await page.reload();
  await setOffline(page, true);
  const profileResponse = page.waitForResponse(`${API_URL}/me`);
  await setOffline(page, false);

  expect((await profileResponse).status()).toBe(200);
});

test("a page's clock follows the server's", async ({ page, openPage, advanceClock }) => {
  await page.goto('/');
  await advanceClock(3600);
  const laterPage = await openPage();
  await laterPage.goto('/');

  const serverTime = (await getServerTime()).getTime();
  for (const openedPage of [page, laterPage]) {
    const pageTime = await openedPage.evaluate(() => Date.now());
    expect(Math.abs(pageTime - serverTime)).toBeLessThan(60_000);
  }
});
