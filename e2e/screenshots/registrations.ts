import type { Page } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { createApiClient } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, setOffline, test } from '../support/fixtures';
import {
  addProofPhoto,
  chooseDate,
  createPaidRegistration,
  createRegistration,
  fillRegistrationForm,
  getSeasonDate,
  pressButton,
} from '../support/registrations';
import { API_URL } from '../support/settings';

const LONG_NAME = 'Muhammad Yusuf Al-Fatih bin Abdul Rahman Sulaiman Iskandar';

async function captureText(page: Page, text: string | RegExp, name: string) {
  const locator = page.getByText(text).filter({ visible: true }).first();
  await locator.scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

/** Captures the loading, empty and error states of the list at `url`. */
async function captureListStates(page: Page, url: string, apiPath: string, name: string) {
  const isListRequest = ({ origin, pathname }: URL) => origin === API_URL && pathname === apiPath;
  await page.route(isListRequest, () => {});
  await page.goto(url);
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  await page.route(isListRequest, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await captureText(page, 'Try again', `${name}-error`);

  await page.route(isListRequest, (route) => route.fulfill({ json: { items: [] } }));
  await pressButton(page, 'Try again');
  await captureText(page, /^No .* yet$/, `${name}-empty`);
}

async function fetchSeededOffering(type: string) {
  const { data } = await createApiClient().GET('/offerings');
  return data!.items.find((offering) => offering.type === type && offering.animal === 'goat')!;
}

test('services and the form', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/services');
  await captureText(page, 'Qurban', 'services');
  await captureText(page, /^Prices are for one share/, 'services-steps');

  await page.goto('/services/qurban');
  await page.getByRole('radio', { name: /^Cow share/ }).click();
  await captureText(page, 'Registration closed', 'registration-form-closed');

  await page.goto('/services/aqiqah');
  await captureText(page, 'Shares', 'registration-form');
  await fillRegistrationForm(page, ['Yusuf bin Ahmad', LONG_NAME, 'Maryam binti Ahmad']);
  await pressButton(page, /^Continue to payment/);
  await captureText(page, 'At most 2 names', 'registration-form-invalid');
  await pressButton(page, 'Remove name 3');
  await pressButton(page, /^Continue to payment/);
  await captureText(page, 'Pay now', 'registration-form-payment');
  await pressButton(page, 'Close');
  await setOffline(page, true);
  await captureText(page, /^I appoint/, 'registration-form-offline');
});

test('a registration in each state, for its registrant and for staff', async ({
  page,
  signIn,
  openPage,
}) => {
  const account = await signIn();
  const [aqiqah, nazar] = await Promise.all(['aqiqah', 'nazar'].map(fetchSeededOffering));
  const unpaid = await createRegistration(account, nazar!, ['Nguyễn Thị Aminah']);
  const cancelled = await createPaidRegistration(account, nazar!, ['Ahmad bin Ismail']);
  const paid = await createPaidRegistration(account, aqiqah!, ['Yusuf bin Ahmad', LONG_NAME]);

  await page.goto(`/registrations/${unpaid.id}`);
  await captureText(page, /^Pay by/, 'registration-unpaid');
  await page.goto(`/registrations/${cancelled.id}`);
  await pressButton(page, 'Cancel and refund');
  await captureText(page, 'Keep registration', 'registration-cancel');
  await pressButton(page, 'Yes, cancel it');
  await captureText(page, /refunded\./, 'registration-refunded');

  const staffPage = await openPage(await createAccount({ role: 'staff' }));
  await staffPage.goto('/staff/registrations');
  await staffPage.getByRole('checkbox', { name: `Select registration ${paid.number}` }).click();
  await captureText(staffPage, '1 selected', 'staff-registrations');
  await pressButton(staffPage, 'Schedule');
  await chooseDate(staffPage, 'Date at the farm', await getSeasonDate(0));
  await captureText(staffPage, 'Confirm date', 'staff-registrations-schedule');
  await pressButton(staffPage, 'Confirm date');

  await page.goto(`/registrations/${paid.id}`);
  await captureText(page, /^The farm will perform/, 'registration-scheduled');
  await staffPage.goto(`/staff/registrations/${paid.id}`);
  await addProofPhoto(staffPage);
  await captureText(staffPage, 'Move date', 'staff-registration');
  await captureText(staffPage, "Provider's reference", 'staff-registration-payment');
  await pressButton(staffPage, 'Mark performed');
  await staffPage.getByRole('textbox', { name: /^Proof note/ }).fill('Performed at 9 am.');
  await captureText(staffPage, 'Confirm performed', 'staff-registration-perform');
  await pressButton(staffPage, 'Confirm performed');
  await pressButton(staffPage, 'Mark distributed');
  await pressButton(staffPage, 'Confirm distributed');

  await captureText(page, 'Share summary', 'registration-distributed');
  await captureText(page, 'Total paid', 'registration-receipt');
  await page.goto('/registrations');
  await captureText(page, 'Awaiting payment', 'registrations');
  await setOffline(page, true);
  await captureText(page, "You're offline.", 'registrations-offline');
});

test('offerings', async ({ page, signIn }) => {
  await signIn({ role: 'staff' });
  await page.goto('/staff/offerings');
  await captureText(page, 'Aqiqah · Goat', 'staff-offerings');
  await pressButton(page, 'Add an offering');
  await pressButton(page, 'Save offering');
  await captureText(page, /^Enter a price/, 'staff-offering-invalid');
  await page.goto(`/staff/offerings/${(await fetchSeededOffering('qurban')).id}`);
  await captureText(page, 'Show in Services', 'staff-offering');
});

test('list states', async ({ page, signIn }) => {
  await signIn({ role: 'staff' });
  await captureListStates(page, '/services', '/offerings', 'services');
  for (const url of ['/registrations', '/staff/registrations', '/staff/offerings']) {
    await captureListStates(page, url, url, url.slice(1).replace('/', '-'));
  }
});

test('signed out', async ({ page }) => {
  await page.goto('/registrations');
  await captureText(page, 'Sign in to continue', 'registrations-signed-out');
});
