import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/settings';
import { DEFAULT_VIEWPORT } from './settings';

const SMALL_VIEWPORT = { width: 320, height: 568 };
// Sheets and lists move from JavaScript after a resize, which Playwright cannot wait for.
const LAYOUT_DELAY_MS = 400;

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second page to merge their results in.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // A phone has no Tab key to scroll with.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, help, nodes }) => nodes.map(({ html }) => `${id}: ${help}: ${html}`));
}

/**
 * Saves screenshots/NAME-320.png and NAME-390.png, and fails on a serious axe violation.
 * With `text`, it first waits for that text, and scrolls to it at each size.
 */
export async function captureScreen(page: Page, name: string, text?: string | RegExp) {
  const target = text ? page.getByText(text).filter({ visible: true }).first() : undefined;
  await target?.waitFor();
  // The default is last, so that the test continues in it.
  for (const viewport of [SMALL_VIEWPORT, DEFAULT_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await target?.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
    const fileName = `${name}-${viewport.width}.png`;
    await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', fileName) });
  }
  expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
}
