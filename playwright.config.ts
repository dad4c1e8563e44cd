import fs from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { DEV_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY } from './dev/scripts/settings';
import {
  DEFAULT_VIEWPORT,
  ENVIRONMENT,
  PREVIEW_URL,
  SETTINGS,
  USES_DEV_SERVERS,
} from './e2e/support/settings';

const STARTUP_TIMEOUT_MS = 600_000;

/** Undefined makes Playwright use the browser from `npx playwright install chromium`. */
function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name))
    );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => fs.existsSync(candidate));
}

const servers = [
  { cwd: DEV_DIRECTORY, port: SETTINGS.SMTP_PORT, command: 'npx tsx scripts/smtpSink.ts' },
  {
    cwd: SERVER_DIRECTORY,
    port: SETTINGS.API_PORT,
    command: [
      `${PYTHON_PATH} -m dev.database recreate`,
      `${PYTHON_PATH} -m dev.seed`,
      `${PYTHON_PATH} -m uvicorn dev.main:app --port ${SETTINGS.API_PORT} --log-level warning`,
    ].join(' && '),
  },
  {
    cwd: DEV_DIRECTORY,
    port: SETTINGS.EXPO_PORT,
    command:
      'npx expo export --platform web --no-minify && npx tsx ../e2e/support/previewServer.ts',
  },
];

export default defineConfig({
  // The server has one clock, so a test that advances it cannot run beside another.
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: DEFAULT_VIEWPORT,
    locale: 'en-SG',
    timezoneId: 'Asia/Singapore',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.ts', timeout: 600_000 },
  ],
  webServer: (USES_DEV_SERVERS ? [] : servers).map((server) => ({
    ...server,
    port: Number(server.port),
    env: ENVIRONMENT,
    timeout: STARTUP_TIMEOUT_MS,
  })),
});
