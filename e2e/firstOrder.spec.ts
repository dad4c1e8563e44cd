import type { Page } from '@playwright/test';

import { confirmDialog, getButton, getTextField } from './support/controls';
import { test } from './support/emptyServer';
import { expect } from './support/fixtures';
import { openPaymentSheet } from './support/orderingScreens';
import { payThroughSheet } from './support/payments';
import { signUpOnScreen } from './support/signInScreen';
import { openPerson } from './support/staffScreens';

const RESTAURANT_NAME = 'Warung Pertama';
const ITEM_NAME = 'Mee rebus';

async function signUp(page: Page, email?: string) {
  await page.goto('/account');
  await getButton(page, 'Sign in or sign up').click();
  return signUpOnScreen(page, email);
}

async function addPartnerRestaurant(page: Page) {
  await getTextField(page, 'Name').fill(RESTAURANT_NAME);
  await page.getByRole('radio', { name: /^Halal certified/ }).click();
  await getTextField(page, 'Certifier').fill('MUIS');
  await getTextField(page, 'Position').fill('1.3021, 103.859');
  await page.getByRole('checkbox', { name: 'Hours not listed' }).click();
  await getButton(page, /^Monday/).click();
  await page.getByRole('radio', { name: '24 hours' }).click();
  await getButton(page, 'Copy to other days').click();
  await page.getByRole('checkbox', { name: 'Every day' }).click();
  await confirmDialog(page, 'Copy');
  await page.getByRole('switch', { name: 'Pre-order partner' }).click();
  await getButton(page, 'Add restaurant').click();
}

test('from an empty database, staff add a partner restaurant whose first menu item is ordered', async ({
  emptyServer,
}) => {
  test.slow();
  const staffPage = await emptyServer.openPage();
  const partnerPage = await emptyServer.openPage();
  const customerPage = await emptyServer.openPage();

  await test.step('staff add the restaurant', async () => {
    await signUp(staffPage, emptyServer.staffEmail);
    await getButton(staffPage, /Staff tools/).click();
    await getButton(staffPage, 'Restaurants').click();
    await expect(staffPage.getByText('No restaurants yet')).toBeVisible();
    await getButton(staffPage, 'Add a restaurant').first().click();
    await addPartnerRestaurant(staffPage);
  });

  await test.step('staff make a new account its partner', async () => {
    const partnerEmail = await signUp(partnerPage);
    await getButton(staffPage, /Partner accounts/).click();
    await openPerson(staffPage, partnerEmail);
    await getButton(staffPage, /Make a partner/).click();
    await staffPage.getByRole('searchbox', { name: 'Search partners' }).fill('pertama');
    await staffPage.getByRole('radio', { name: RESTAURANT_NAME }).click();
    await confirmDialog(staffPage, 'Make partner');
    await expect(staffPage.getByText('Role: Customer → Partner')).toBeVisible();
  });

  await test.step('the partner adds an item and opens for orders', async () => {
    await partnerPage.reload();
    await getButton(partnerPage, /Partner console/).click();
    await partnerPage.getByRole('switch', { name: 'Accepting orders' }).click();
    await getButton(partnerPage, 'Menu').click();
    await getButton(partnerPage, 'Add item').click();
    await getTextField(partnerPage, 'Name').fill(ITEM_NAME);
    await getTextField(partnerPage, 'Price').fill('5.50');
    await getTextField(partnerPage, 'Category').fill('Noodles');
    await getButton(partnerPage, 'Save item').click();
    await expect(partnerPage.getByText('Item saved')).toBeVisible();
  });

  await test.step('a customer orders and pays', async () => {
    await signUp(customerPage);
    await customerPage.goto('/');
    await getButton(customerPage, /^Pre-order/).click();
    await customerPage.getByRole('button', { name: RESTAURANT_NAME }).click();
    await getButton(customerPage, 'Pre-order').click();
    // The first slot can lapse during a test.
    await customerPage.getByRole('radio').nth(1).click();
    await getButton(customerPage, `Add ${ITEM_NAME}`).click();
    await getButton(customerPage, /^View cart/).click();
    await openPaymentSheet(customerPage);
    await payThroughSheet(customerPage);
    await expect(customerPage.getByRole('listitem', { name: /^Paid, done/ })).toBeVisible();
  });

  await partnerPage.goto('/partner');
  await expect(partnerPage.getByText(ITEM_NAME)).toBeVisible();
  await expect(getButton(partnerPage, /^Accept/)).toBeVisible();
});
