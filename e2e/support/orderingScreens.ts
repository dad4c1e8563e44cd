import { expect, type Page } from '@playwright/test';

import { getButton } from './controls';
import type { PartnerRestaurant } from './orders';

/** Adds 2 × S$6.50 on the restaurant's menu. */
export async function fillCart(page: Page, { restaurant }: PartnerRestaurant) {
  await page.goto(`/restaurants/${restaurant.id}/menu`);
  // The first slot can lapse during a test.
  await page.getByRole('radio').nth(1).click();
  await getButton(page, 'Add Nasi lemak ayam').click();
  await getButton(page, 'Increase Nasi lemak ayam').click();
  await expect(getButton(page, 'View cart · 2 items, S$13.00')).toBeVisible();
}

export async function openCheckout(page: Page, partnerRestaurant: PartnerRestaurant) {
  await fillCart(page, partnerRestaurant);
  await getButton(page, /^View cart/).click();
}

export function openPaymentSheet(page: Page) {
  return getButton(page, /^Continue to payment/).click();
}
