import type { Page } from '@playwright/test';

import type { Schemas } from '../../src/services/api/types';
import type { Account } from './accounts';
import { createBarcode } from './contributions';

/** Barcodes of the dev seed. Tests read these products and never change them. */
export const SEEDED_BARCODES = {
  certified: '2000000000015',
  expired: '2000000000022',
  likelyHalal: '2000000000039',
  doubtful: '2001234567893',
  likelyNotHalal: '2000000000053',
  flagged: '2000000000060',
  unflagged: '2000000000077',
  unrecognized: '2000000000084',
  incomplete: '2000000000091',
};

/** Creates a product, or edits the one whose `barcode` and `version` are given. */
export async function saveProduct(
  staff: Account,
  { barcode = createBarcode(), ...fields }: Partial<Schemas['ProductEdit']> & { barcode?: string }
) {
  const { data } = await staff.api.PUT('/staff/products/{barcode}', {
    params: { path: { barcode } },
    body: { name: `Wafers ${barcode.slice(-5)}`, status: 'likely_halal', version: 0, ...fields },
  });
  return data!;
}

/** Opens Scan on a device that has not been asked for the camera, and grants it. */
export async function openCamera(page: Page) {
  await page.goto('/scan');
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** The camera stand-in reports `barcode` five times, as a real scanner does. */
export async function scanBarcode(page: Page, barcode: string) {
  await page.getByLabel('Simulated barcode').fill(barcode);
  await page.getByLabel('Simulated barcode').press('Enter');
}

export async function typeBarcode(page: Page, barcode: string) {
  await page.getByRole('button', { name: 'Type the barcode' }).click();
  await page.getByRole('textbox', { name: 'Barcode', exact: true }).fill(barcode);
  await page.getByRole('button', { name: 'Check product' }).click();
}

export function getStatusCard(page: Page) {
  return page.getByRole('group', { name: 'Halal status' });
}

export async function checkIngredients(page: Page, text: string) {
  await page.getByLabel('Ingredients or E number').fill(text);
  await page.getByRole('button', { name: 'Check', exact: true }).click();
}
