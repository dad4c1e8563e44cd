import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { createAccount, type Account, type AccountOptions } from './accounts';
import { createClientAddressHeader, postDevRoute } from './api';
import { API_URL, PREVIEW_URL, SETTINGS } from './settings';

const MAX_CLOCK_SKEW_MS = 5000;

interface Fixtures {
  /** Signs a new user in on `page`. Call it before the first `page.goto`. */
  signIn: (options?: AccountOptions) => Promise<Account>;
  /** Opens a page on a second device, as `account` or as a guest. */
  openPage: (account?: Account) => Promise<Page>;
  /** Advances the server's clock and every page's, runs the due jobs, and returns the time. */
  advanceClock: (seconds: number) => Promise<Date>;
}

async function advanceServerClock(advanceSeconds: number) {
  return new Date((await postDevRoute('/dev/clock', { advanceSeconds })).now);
}

/** The server's clock never goes back, so derive times from this and not from Date.now(). */
export function getServerTime() {
  return advanceServerClock(0);
}

async function setDeviceStorage(context: BrowserContext, account?: Account) {
  const values = {
    'dulang.apiPort': SETTINGS.API_PORT,
    ...(account && {
      'dulang.sessionToken': account.token,
      'dulang.sessionUser': JSON.stringify(account.user),
    }),
  };
  const localStorage = Object.entries(values).map(([name, value]) => ({ name, value }));
  await context.setStorageState({ cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] });
}

async function prepareContext(context: BrowserContext, account?: Account) {
  context.on('weberror', (event) => expect.soft(event.error(), 'uncaught error').toBeUndefined());
  await context.setExtraHTTPHeaders(createClientAddressHeader());
  await setDeviceStorage(context, account);
  const serverTime = await getServerTime();
  if (serverTime.getTime() - Date.now() > MAX_CLOCK_SKEW_MS) {
    await context.clock.setSystemTime(serverTime);
  }
}

export const test = baseTest.extend<Fixtures>({
  context: async ({ context }, use) => {
    await prepareContext(context);
    await use(context);
  },
  signIn: async ({ context }, use) => {
    await use(async (options) => {
      const account = await createAccount(options);
      await setDeviceStorage(context, account);
      return account;
    });
  },
  openPage: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context, account);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  advanceClock: async ({ browser }, use) => {
    await use(async (seconds) => {
      const serverTime = await advanceServerClock(seconds);
      for (const context of browser.contexts()) await context.clock.setSystemTime(serverTime);
      return serverTime;
    });
  },
});

/**
 * Disconnects `page` from the API, or reconnects it, and waits until an open app has noticed.
 * Unlike `context.setOffline`, it allows `page.reload()`, which simulates an offline restart.
 */
export async function setOffline(page: Page, isOffline: boolean) {
  const pattern = `${API_URL}/**`;
  if (isOffline) await page.route(pattern, (route) => route.abort('internetdisconnected'));
  else await page.unroute(pattern);

  if (!page.url().startsWith(PREVIEW_URL)) return;
  const probe = await page.waitForRequest(`${API_URL}/health`);
  await probe.response();
}

export { expect };
