import { randomInt, randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { normalizeBarcode } from '../../src/utils/barcode';
import type { Account } from './accounts';
import { pickFromGallery } from './controls';

const PACK_TEXTS = {
  front: 'Awan<br>Berry Chews',
  ingredients: 'INGREDIENTS: sugar, glucose syrup, gelatine, citric acid, water, salt.',
};

/** A valid EAN-13 with a prefix that is reserved for use inside stores. */
export function createBarcode() {
  const digits = `29${randomInt(1e9, 1e10)}`;
  return [...'0123456789'].map((digit) => digits + digit).find(normalizeBarcode)!;
}

/** Draws one side of a pack in a separate tab, and returns it as a JPEG. */
async function drawPackPhoto(page: Page, side: keyof typeof PACK_TEXTS) {
  const canvasPage = await page.context().newPage();
  await canvasPage.setViewportSize({ width: 1000, height: 1000 });
  await canvasPage.setContent(`
    <body style="margin: 0; padding: 240px 80px; background: #e9b7c4">
      <p style="margin: 0; padding: 60px; background: #fff; font: 56px/1.6 sans-serif">
        ${PACK_TEXTS[side]}
      </p>
    </body>`);
  const buffer = await canvasPage.screenshot({ type: 'jpeg' });
  await canvasPage.close();
  return buffer;
}

/** Adds a front and an ingredients photo on the open Contribute screen. */
export async function addPackPhotos(page: Page) {
  for (const side of ['front', 'ingredients'] as const) {
    const buffer = await drawPackPhoto(page, side);
    await page.getByRole('button', { name: `Add photo: ${side}` }).click();
    await pickFromGallery(page, { name: `${side}.jpg`, mimeType: 'image/jpeg', buffer });
    await page.getByRole('button', { name: RegExp(`^View Photo \\d, ${side}`, 'i') }).waitFor();
    await page.getByRole('button', { name: 'Gallery' }).waitFor({ state: 'hidden' });
  }
}

/** Uploads a contribution for a new barcode through the API. */
export async function uploadContribution(page: Page, { api }: Account) {
  const contribution = { id: randomUUID(), barcode: createBarcode() };
  const formData = new FormData();
  for (const side of ['front', 'ingredients'] as const) {
    const content = new Uint8Array(await drawPackPhoto(page, side));
    formData.append('photos', new Blob([content], { type: 'image/jpeg' }));
    formData.append('labels', side);
  }
  await api.POST('/contributions', { body: contribution });
  await api.POST('/contributions/{contribution_id}/photos', {
    params: { path: { contribution_id: contribution.id } },
    body: { photos: [], labels: [] },
    bodySerializer: () => formData,
  });
  return contribution;
}
