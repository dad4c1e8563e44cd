import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/settings';
import { DEFAULT_VIEWPORT } from './settings';

// The default is last, so that the test continues in it.
const VIEWPORTS = [{ width: 320, height: 568 }, DEFAULT_VIEWPORT];
// Sheets and lists move from JavaScript after a resize, which Playwright cannot wait for.
const LAYOUT_DELAY_MS = 500;

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // A phone has no Tab key to scroll with.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, help, nodes }) => nodes.map(({ html }) => `${id}: ${help}: ${html}`));
}

/** Saves screenshots/NAME-390.png and NAME-320.png, and fails on a serious axe violation. */
export async function captureScreen(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    const fileName = `${name}-${viewport.width}.png`;
    await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', fileName) });
  }
  expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
}
