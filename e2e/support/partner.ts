import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/settings';
import type { Account } from './accounts';

/** Clicks the first button with exactly this name. */
export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

/** Accepts an order through the API, and for `ready` also marks it ready. */
export async function advanceOrder({ api }: Account, orderId: string, state: 'accepted' | 'ready') {
  const params = { path: { order_id: orderId } };
  await api.POST('/partner/orders/{order_id}/accept', { params });
  if (state === 'ready') await api.POST('/partner/orders/{order_id}/ready', { params });
}

/** Picks an image from the gallery for the open menu item form. */
export async function addMenuItemPhoto(page: Page) {
  await page.getByRole('button', { name: 'Add photo' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Gallery' }).click();
  await (await chooser).setFiles(path.join(ROOT_DIRECTORY, 'assets/icon.png'));
  await page.getByRole('button', { name: 'View Photo 1' }).waitFor();
}
