import path from 'node:path';

import type { FileChooser, Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/settings';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

/** For a name that several buttons on screen share. */
export function pressFirstButton(page: Page, name: string | RegExp) {
  return getButton(page, name).first().click();
}

export async function confirmDialog(page: Page, label: string) {
  await page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
}

/** Answers the open photo source sheet with `files` from the gallery. */
export async function pickFromGallery(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Gallery/);
  await (await fileChooser).setFiles(files);
}

/** Adds the first photo to the photo strip on screen. */
export async function addPhoto(page: Page) {
  await pressButton(page, 'Add photo');
  await pickFromGallery(page, path.join(ROOT_DIRECTORY, 'assets/icon.png'));
  await getButton(page, 'View Photo 1').waitFor();
}
