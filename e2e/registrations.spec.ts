import { randomInt, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';

import { formatMoney } from '../src/utils/money';
import { createAccount, type Account } from './support/accounts';
import { addPhoto, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/mail';
import { payThroughApi, payThroughSheet } from './support/payments';
import {
  chooseDate,
  createOffering,
  createPaidRegistration,
  fillRegistrationForm,
  getSeasonDate,
  openRegistrationForm,
} from './support/registrations';
import { signUpOnScreen } from './support/signInScreen';

const CONTINUE_LABEL = /^Continue to payment/;

let staff: Account;

test.beforeAll(async () => {
  staff = await createAccount({ role: 'staff' });
});

async function fetchRegistrations(account: Account) {
  return (await account.api.GET('/registrations')).data!.items;
}

test('a Qurban outside its season shows "Registration closed" and blocks submission', async ({
  page,
  signIn,
}) => {
  const season = { seasonStart: await getSeasonDate(30), seasonEnd: await getSeasonDate(60) };
  const offering = await createOffering(staff, { type: 'qurban', ...season });
  await signIn();
  await openRegistrationForm(page, offering);
  await fillRegistrationForm(page, ['Ahmad bin Ismail']);

  await expect(page.getByText('Registration closed')).toBeVisible();
  await expect(page.getByRole('button', { name: CONTINUE_LABEL })).toBeDisabled();
});

test('an Aqiqah with 2 shares and 3 names fails with "At most 2 names"', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  await openRegistrationForm(page, await createOffering(staff));
  await fillRegistrationForm(page, ['Yusuf', 'Maryam', 'Ibrahim']);
  await pressButton(page, CONTINUE_LABEL);

  await expect(page.getByText('At most 2 names')).toBeInViewport();
  expect(await fetchRegistrations(account)).toEqual([]);
});

test('a registration goes from the form to distributed, with proof', async ({
  page,
  signIn,
  openPage,
}) => {
  const offering = await createOffering(staff);
  const account = await signIn();
  await openRegistrationForm(page, offering);
  await fillRegistrationForm(page, ['Yusuf bin Ahmad']);
  await pressButton(page, `Continue to payment, ${formatMoney(offering.priceCents * 2)}`);
  await payThroughSheet(page);
  await expect(page.getByLabel(/^Paid, done/)).toBeVisible();

  const [registration] = await fetchRegistrations(account);
  const staffPage = await openPage(staff);
  await staffPage.goto('/staff/registrations');
  await staffPage.getByRole('searchbox').fill(String(registration!.number));
  await pressButton(staffPage, new RegExp(`No\\. ${registration!.number} `));
  await pressButton(staffPage, 'Schedule');
  await chooseDate(staffPage, 'Date at the farm', await getSeasonDate(0));
  await pressButton(staffPage, 'Confirm date');
  await expect(page.getByLabel(/^Scheduled, done/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel and refund' })).toBeHidden();

  await addPhoto(staffPage);
  await pressButton(staffPage, 'Mark performed');
  await staffPage.getByRole('textbox', { name: /^Proof note/ }).fill('Performed at 9 am.');
  await pressButton(staffPage, 'Confirm performed');
  await pressButton(staffPage, 'Mark distributed');
  await pressButton(staffPage, 'Confirm distributed');

  await expect(page.getByLabel(/^Distributed, done/)).toBeVisible();
  await expect(page.getByText('Performed at 9 am.')).toBeVisible();
  await pressButton(page, 'View Photo 1');
  const photo = page.getByLabel('Photo viewer').locator('img').first();
  await expect.poll(() => photo.evaluate((image: any) => image.naturalWidth)).toBeGreaterThan(0);
  await waitForMail(account.email, /Your Aqiqah is complete/);
});

test("a guest's form survives signing in", async ({ page }) => {
  await openRegistrationForm(page, await createOffering(staff));
  await fillRegistrationForm(page, ['Yusuf', 'Maryam']);
  await pressButton(page, /^Sign in to continue/);
  await signUpOnScreen(page);
  await pressButton(page, CONTINUE_LABEL);
  await payThroughSheet(page);

  await expect(page.getByLabel(/^Paid, done/)).toBeVisible();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  await expect(page.getByText('Maryam', { exact: true })).toBeVisible();
});

test('a declined payment is retried on the same registration', async ({ page, signIn }) => {
  const account = await signIn();
  await openRegistrationForm(page, await createOffering(staff));
  await fillRegistrationForm(page, ['Yusuf']);
  await pressButton(page, CONTINUE_LABEL);
  await payThroughSheet(page, 'Decline');
  await expect(page.getByText('Payment declined.')).toBeVisible();
  await payThroughSheet(page);

  await expect(page.getByLabel(/^Paid, done/)).toBeVisible();
  expect(await fetchRegistrations(account)).toHaveLength(1);
});

test('a payment that timed out is shown as paid once it is confirmed', async ({ page, signIn }) => {
  const account = await signIn();
  await openRegistrationForm(page, await createOffering(staff));
  await fillRegistrationForm(page, ['Yusuf']);
  await pressButton(page, CONTINUE_LABEL);
  await payThroughSheet(page, 'Time out');
  await expect(page.getByRole('button', { name: 'Reopen payment page' })).toBeVisible();

  const [registration] = await fetchRegistrations(account);
  await payThroughApi(account, { registrationId: registration!.id });
  await expect(page.getByLabel(/^Paid, done/)).toBeVisible();
});

test('cancelling a paid registration refunds it in full', async ({ page, signIn }) => {
  const account = await signIn();
  const offering = await createOffering(staff);
  const { totalCents } = await createPaidRegistration(account, offering, ['Yusuf']);
  await page.goto('/registrations');
  await pressButton(page, /Yusuf/);
  await pressButton(page, 'Cancel and refund');
  await pressButton(page, 'Yes, cancel it');

  await expect(page.getByText(`${formatMoney(totalCents)} refunded.`)).toBeVisible();
  await expect(page.getByLabel(/^Refunded, done/)).toBeVisible();
});

test("staff schedule two registrations together and export the farm's list", async ({
  openPage,
}) => {
  const account = await createAccount();
  const offering = await createOffering(staff);
  const familyName = `Family-${randomUUID().slice(0, 8)}`;
  const first = await createPaidRegistration(account, offering, [`Yusuf ${familyName}`]);
  await createPaidRegistration(account, offering, [`Maryam ${familyName}`]);
  const page = await openPage(staff);
  await page.goto('/staff/registrations');
  await page.getByRole('searchbox').fill(familyName);
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await page.getByRole('checkbox', { name: `Select registration ${first.number}` }).click();
  await pressButton(page, 'Select all');
  await pressButton(page, 'Schedule');
  await chooseDate(page, 'Date at the farm', await getSeasonDate(7));
  await pressButton(page, 'Confirm date');
  await expect(page.getByText(/^Scheduled for/)).toHaveCount(2);

  await pressButton(page, "Export the farm's list");
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share CSV file');
  const lines = (await fs.readFile(await (await download).path(), 'utf8')).trim().split('\n');
  expect(lines).toHaveLength(3);
  expect(lines[1]).toContain(`${first.number},Aqiqah,Goat,2,Yusuf ${familyName}`);
});

test('an offering that staff create is open to a guest', async ({ page, openPage }) => {
  const price = `${randomInt(901, 1000)}.${randomInt(10, 100)}`;
  const description = `Offering ${randomUUID().slice(0, 8)}`;
  const staffPage = await openPage(staff);
  await staffPage.goto('/staff/offerings');
  await pressButton(staffPage, 'Add an offering');
  await staffPage.getByRole('radio', { name: 'Sheep' }).click();
  await staffPage.getByRole('textbox', { name: 'Price of one share' }).fill(price);
  await chooseDate(staffPage, 'First day', await getSeasonDate(-1));
  await chooseDate(staffPage, 'Last day', await getSeasonDate(30));
  await staffPage.getByRole('textbox', { name: /^Description/ }).fill(description);
  await pressButton(staffPage, 'Save offering');
  await expect(staffPage).toHaveURL('/staff/offerings');

  await page.goto('/services');
  await pressButton(page, /^Qurban/);
  await page.getByRole('radio', { name: `Sheep, S$${price}` }).click();
  await expect(page.getByText(description)).toBeVisible();
  await expect(page.getByRole('button', { name: `Sign in to continue, S$${price}` })).toBeEnabled();
});
