// Renders the app icons and the splash image from assets/logo.svg.
// Usage: node scripts/render-brand-assets.mjs (needs `chromium` on PATH)
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

const ASSETS_DIRECTORY = new URL('../assets/', import.meta.url);
const CANVAS_SIZE = 1024;

// Android masks the adaptive icon and the splash image to a circle, so their logo is smaller.
const ASSETS = [
  { fileName: 'icon.png', logoSize: 760, background: '#FFF8E7' },
  { fileName: 'adaptive-icon.png', logoSize: 560, background: 'transparent' },
  { fileName: 'splash-icon.png', logoSize: 880, background: 'transparent' },
];

const logoSvg = readFileSync(new URL('logo.svg', ASSETS_DIRECTORY), 'utf8');
const browser = await chromium.launch({
  executablePath: execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: ['--disable-background-networking'],
});
const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });

for (const { fileName, logoSize, background } of ASSETS) {
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <div style="width: ${logoSize}px">${logoSvg}</div>
    </body>`);
  await page.screenshot({
    path: fileURLToPath(new URL(fileName, ASSETS_DIRECTORY)),
    omitBackground: background === 'transparent',
  });
}

await browser.close();
