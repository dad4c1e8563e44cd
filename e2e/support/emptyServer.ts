import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

import type { Page } from '@playwright/test';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../../dev/scripts/settings';
import { createEmailAddress } from './accounts';
import { test as baseTest, expect } from './fixtures';
import { ENVIRONMENT, SETTINGS } from './settings';

interface EmptyServer {
  /** The address of the only account, which is staff. */
  staffEmail: string;
  /** Opens a signed-out device that uses this server. */
  openPage: () => Promise<Page>;
}

const PORT = String(Number(SETTINGS.API_PORT) + 1);
const STARTUP_TIMEOUT_MS = 90_000;

const databaseUrl = new URL(SETTINGS.DATABASE_URL);
databaseUrl.pathname += '_empty';

const PROCESS_OPTIONS = {
  cwd: SERVER_DIRECTORY,
  env: { ...process.env, ...ENVIRONMENT, DATABASE_URL: databaseUrl.href },
};

function runPythonModule(...moduleArguments: string[]) {
  return promisify(execFile)(PYTHON_PATH, ['-m', ...moduleArguments], PROCESS_OPTIONS);
}

async function isHealthy() {
  const response = await fetch(`http://127.0.0.1:${PORT}/health`).catch(() => null);
  return response?.ok;
}

/** Adds `emptyServer`: a second API, at API_PORT + 1, on a database that has not been seeded. */
export const test = baseTest.extend<{ emptyServer: EmptyServer }>({
  emptyServer: async ({ openPage }, use) => {
    const staffEmail = createEmailAddress();
    await runPythonModule('dev.database', 'recreate');
    await runPythonModule('dulang', 'grant-role', staffEmail, 'staff');
    const server = spawn(
      PYTHON_PATH,
      ['-m', 'uvicorn', 'dev.main:app', '--port', PORT, '--log-level', 'warning'],
      { ...PROCESS_OPTIONS, stdio: 'inherit' }
    );
    const exit = once(server, 'exit');

    try {
      await expect.poll(isHealthy, { timeout: STARTUP_TIMEOUT_MS }).toBe(true);
      await use({
        staffEmail,
        openPage: async () => {
          const page = await openPage();
          await page.addInitScript((port) => localStorage.setItem('dulang.apiPort', port), PORT);
          // Other tests advance the shared server's clock, but not this server's.
          await page.clock.setSystemTime(new Date());
          return page;
        },
      });
    } finally {
      server.kill();
      await exit;
      await runPythonModule('dev.database', 'drop');
    }
  },
});
