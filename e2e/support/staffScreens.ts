import { expect, type Page } from '@playwright/test';

import { getButton, getTextField } from './controls';

export async function openRestaurantForm(page: Page, restaurantId: string) {
  await page.goto(`/staff/restaurants/${restaurantId}`);
  await getButton(page, 'Edit details').click();
  await getTextField(page, 'Name').waitFor();
}

export async function saveRestaurantForm(page: Page) {
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Changes saved')).toBeVisible();
}

/** Opens the account with this address from the People screen. */
export async function openPerson(page: Page, email: string) {
  await page.getByRole('searchbox', { name: 'Find by email' }).fill(email);
  await page.getByRole('button', { name: email }).click();
}
