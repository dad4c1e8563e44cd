import { createAccount } from './support/accounts';
import { addPackPhotos, createBarcode, uploadContribution } from './support/contributions';
import { expect, setOffline, test } from './support/fixtures';
import { signUpOnScreen } from './support/signInScreen';

const OCR_TIMEOUT_MS = 90_000;

test('a contribution made offline is queued, survives a restart and uploads on reconnecting', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn();
  const barcode = createBarcode();
  await page.goto(`/contribute?barcode=${barcode}`);
  await setOffline(page, true);
  await addPackPhotos(page);
  await page.getByRole('button', { name: 'Send photos' }).click();
  await expect(page.getByText('Waiting to upload')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await expect(page.getByRole('button', { name: /^View Photo/ })).toHaveCount(2);
  await setOffline(page, false);

  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();
  const { data } = await api.GET('/contributions');
  expect(data!.items).toMatchObject([
    { barcode, state: 'uploaded', photos: [{ label: 'front' }, { label: 'ingredients' }] },
  ]);
});

test('a guest signs in and sends the photos that they had added', async ({ page }) => {
  const barcode = createBarcode();
  await page.goto(`/contribute?barcode=${barcode}`);
  await addPackPhotos(page);

  await page.getByRole('button', { name: 'Sign in to send' }).click();
  await signUpOnScreen(page);
  await page.getByRole('button', { name: 'Send photos' }).click();

  await expect(page.getByRole('group', { name: barcode })).toContainText('Uploaded');
});

test('deleting after a lost response leaves nothing on the server', async ({ page, signIn }) => {
  const { api } = await signIn();
  const countContributions = async () => (await api.GET('/contributions')).data!.items.length;
  // The server handles the upload, and its response never reaches the app.
  await page.addInitScript(() => {
    const sendRequest = window.fetch;
    window.fetch = async (request, options) => {
      const response = await sendRequest(request, options);
      return response.url.endsWith('/photos') ? new Promise(() => {}) : response;
    };
  });
  await page.goto(`/contribute?barcode=${createBarcode()}`);
  await addPackPhotos(page);
  await page.getByRole('button', { name: 'Send photos' }).click();
  await expect.poll(countContributions).toBe(1);

  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('button', { name: 'Delete photos' }).click();
  await expect(page.getByText('No contributions yet')).toBeVisible();
  await page.reload();

  await expect.poll(countContributions).toBe(0);
});

test("an approval as doubtful shows the reviewer's reasons to a guest who scans", async ({
  page,
  signIn,
  openPage,
}) => {
  await signIn({ role: 'staff' });
  const { id, barcode } = await uploadContribution(page, await createAccount());
  await page.goto(`/staff/contributions/${id}`);

  await page.getByLabel('Use Berry Chews as the name').click({ timeout: OCR_TIMEOUT_MS });
  await page.getByRole('button', { name: /^Gelatin/ }).click();
  await page.getByLabel('Why it matters').fill('The maker has not named the animal.');
  await page.getByRole('button', { name: 'Save reason' }).click();
  await page.getByRole('radio', { name: 'Doubtful Automatic suggestion' }).click();
  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page).not.toHaveURL(RegExp(id));

  const guestPage = await openPage();
  await guestPage.addInitScript(() =>
    localStorage.setItem('dulang.dev.cameraPermission', 'granted')
  );
  await guestPage.goto('/scan');
  await guestPage.getByLabel('Simulated barcode').fill(barcode);
  await guestPage.keyboard.press('Enter');
  await expect(guestPage.getByRole('heading', { name: 'Berry Chews' })).toBeVisible();
  await expect(guestPage.getByRole('heading', { name: 'Doubtful' })).toBeVisible();
  await expect(guestPage.getByText('The maker has not named the animal.')).toBeVisible();
});

test('a contributor sees a rejection and its note', async ({ page, signIn, openPage }) => {
  await signIn({ role: 'staff' });
  const contributor = await createAccount();
  const { id } = await uploadContribution(page, contributor);
  await page.goto(`/staff/contributions/${id}`);

  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByLabel('Note to the contributor').fill('The list is cut off at the edge.');
  await page.getByRole('button', { name: 'Reject and send note' }).click();
  await expect(page).not.toHaveURL(RegExp(id));

  const contributorPage = await openPage(contributor);
  await contributorPage.goto('/contributions');
  await expect(contributorPage.getByText('Not accepted')).toBeVisible();
  await expect(contributorPage.getByText('The list is cut off at the edge.')).toBeVisible();
});

test("a stale product edit keeps the typing and the colleague's change", async ({
  page,
  signIn,
}) => {
  const { api } = await signIn({ role: 'staff' });
  const params = { path: { barcode: createBarcode() } };
  const product = { name: 'Oat Bar', status: 'likely_halal' as const };
  await api.PUT('/staff/products/{barcode}', { params, body: { ...product, version: 0 } });
  await page.goto(`/staff/products/${params.path.barcode}`);
  await page.getByLabel('Product name').fill('Oat and Date Bar');
  await api.PUT('/staff/products/{barcode}', {
    params,
    body: { ...product, brand: 'Padi', version: 1 },
  });

  await page.getByRole('button', { name: 'Save product' }).click();
  await expect(page.getByText('Someone else changed this while you were editing.')).toBeVisible();
  await page.getByRole('button', { name: 'Save product' }).click();

  await expect(page.getByText('Product saved')).toBeVisible();
  const { data } = await api.GET('/staff/products/{barcode}', { params });
  expect(data).toMatchObject({ name: 'Oat and Date Bar', brand: 'Padi', version: 3 });
});
