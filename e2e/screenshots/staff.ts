import type { Locator, Page } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { confirmDialog, getButton, getTextField } from '../support/controls';
import { test } from '../support/fixtures';
import { createPartnerRestaurant } from '../support/orders';
import { openPerson } from '../support/staffScreens';

const LISTS = [
  { name: 'staff-restaurants', url: '/staff/restaurants' },
  { name: 'staff-people', url: '/staff/people' },
];

async function captureFrom(page: Page, locator: Locator, name: string) {
  await locator.evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

for (const { name, url } of LISTS) {
  test(`${name} with and without matches`, async ({ page, signIn }) => {
    await signIn({ role: 'staff' });
    await page.goto(url);
    await getButton(page, /Halal certified|@dulang/)
      .first()
      .waitFor();
    await captureScreen(page, name);
    await page.getByRole('searchbox').fill('qqqqqq');
    await captureScreen(page, `${name}-no-match`, /^No .* match/);
  });
}

test('due certificates', async ({ page, signIn }) => {
  await signIn({ role: 'staff' });
  await page.goto('/staff/restaurants?certificates=due');
  await page
    .getByText(/^Expired \d/)
    .first()
    .waitFor();
  await captureScreen(page, 'staff-certificates');
});

test('a restaurant and its form', async ({ page, signIn }) => {
  const { restaurant } = await createPartnerRestaurant({
    name: 'Restoran Nasi Padang Sederhana Warisan Nenek Hajjah Fatimah',
    certificateNumber: 'EERN-2027-0412',
    certExpiry: '2040-08-31',
    muslimOwned: true,
    servesAlcohol: false,
  });
  await signIn({ role: 'staff' });
  await page.goto(`/staff/restaurants/${restaurant.id}`);
  await page.getByText('History').waitFor();
  await captureScreen(page, 'staff-restaurant');

  await getButton(page, 'Edit details').click();
  await captureScreen(page, 'staff-restaurant-form');
  for (const title of ['Halal status', 'Location', 'Opening hours']) {
    const name = `staff-restaurant-form-${title.split(' ').at(-1)!.toLowerCase()}`;
    await captureFrom(page, page.getByRole('heading', { name: title }), name);
  }
  await getTextField(page, 'Position').fill('3.14, 101.69');
  await getButton(page, 'Save changes').click();
  await captureScreen(page, 'staff-restaurant-form-refused', 'The pin is outside Singapore');

  await page.goto(`/staff/restaurants/${restaurant.id}`);
  await getButton(page, 'Archive restaurant').click();
  await captureScreen(page, 'staff-restaurant-archive');
  await confirmDialog(page, 'Archive');
  await captureFrom(page, page.getByText('Archived.'), 'staff-restaurant-archived');
});

test('a new restaurant', async ({ page, signIn }) => {
  const { restaurant } = await createPartnerRestaurant({ lat: 1.4402, lng: 103.7011 });
  await signIn({ role: 'staff' });
  await page.goto('/staff/restaurants/new');
  await getButton(page, 'Add restaurant').click();
  await captureScreen(page, 'staff-restaurant-new-invalid', 'Still needed:');

  await getTextField(page, 'Name').fill(restaurant.name);
  await page.getByRole('radio', { name: /^Muslim-friendly/ }).click();
  await getTextField(page, 'Position').fill('1.4403, 103.7012');
  await page.getByText('This may already be listed.').waitFor();
  await captureFrom(page, getTextField(page, 'Position'), 'staff-restaurant-duplicate');
});

test('a person', async ({ page, signIn }) => {
  const { email } = await createAccount();
  await signIn({ role: 'staff' });
  await page.goto('/staff/people');
  await openPerson(page, email);
  await getButton(page, /Make a partner/).click();
  await page.getByRole('radio').first().waitFor();
  await captureScreen(page, 'staff-person-picker');
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'staff-person-confirmation');
  await confirmDialog(page, 'Make partner');
  await captureScreen(page, 'staff-person', 'Role: Customer → Partner');
});
