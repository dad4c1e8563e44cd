// The states that all routes share. Each feature's file captures its content and its own states.
import type { Page, Route } from '@playwright/test';

import { createAccount, type Account } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { pressFirstButton } from '../support/controls';
import { setOffline, test } from '../support/fixtures';
import { fillCart } from '../support/orderingScreens';
import { createPartnerRestaurant } from '../support/orders';
import { SEEDED_BARCODES } from '../support/scanning';
import { API_URL } from '../support/settings';

type Role = 'guest' | 'customer' | 'partner' | 'staff';

/** Besides loading, error and offline, a `list` can be empty and a `record` can be missing. */
type Content = 'list' | 'record' | 'other' | 'none';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const UNKNOWN_BARCODE = '2999999999991';

const ROUTES: Record<Role, [name: string, url: string, content: Content][]> = {
  guest: [
    ['search', '/search', 'list'],
    ['restaurant', `/restaurants/${UNKNOWN_ID}`, 'record'],
    ['menu', `/restaurants/${UNKNOWN_ID}/menu`, 'record'],
    ['product', `/products/${SEEDED_BARCODES.certified}`, 'other'],
    ['services', '/services', 'list'],
    ['registration-form', '/services/aqiqah', 'list'],
  ],
  customer: [
    ['orders', '/orders', 'list'],
    ['order', `/orders/${UNKNOWN_ID}`, 'record'],
    ['contributions', '/contributions', 'list'],
    ['registrations', '/registrations', 'list'],
    ['registration', `/registrations/${UNKNOWN_ID}`, 'record'],
    ['profile', '/profile', 'none'],
    ['delete-account', '/delete-account', 'none'],
  ],
  partner: [
    ['partner', '/partner', 'other'],
    ['partner-menu', '/partner/menu', 'other'],
    ['partner-item', `/partner/menu/${UNKNOWN_ID}`, 'record'],
    ['partner-hours', '/partner/hours', 'other'],
  ],
  staff: [
    ['staff-home', '/staff', 'other'],
    ['reviews', '/staff/contributions', 'list'],
    ['review', `/staff/contributions/${UNKNOWN_ID}`, 'record'],
    ['staff-offerings', '/staff/offerings', 'list'],
    ['staff-offering', `/staff/offerings/${UNKNOWN_ID}`, 'record'],
    ['staff-orders', '/staff/orders', 'list'],
    ['staff-order', `/staff/orders/${UNKNOWN_ID}`, 'record'],
    ['staff-people', '/staff/people', 'other'],
    ['staff-person', `/staff/people/${UNKNOWN_ID}`, 'record'],
    ['staff-products', '/staff/products', 'list'],
    ['staff-product', `/staff/products/${UNKNOWN_BARCODE}`, 'other'],
    ['staff-product-new', '/staff/products/new', 'none'],
    ['staff-registrations', '/staff/registrations', 'list'],
    ['staff-registration', `/staff/registrations/${UNKNOWN_ID}`, 'record'],
    ['staff-reports', '/staff/reports', 'list'],
    ['staff-report', `/staff/reports/${UNKNOWN_ID}`, 'record'],
    ['staff-restaurants', '/staff/restaurants', 'list'],
    ['staff-restaurant', `/staff/restaurants/${UNKNOWN_ID}`, 'record'],
    ['staff-restaurant-form', `/staff/restaurants/${UNKNOWN_ID}/edit`, 'record'],
    ['staff-restaurant-new', '/staff/restaurants/new', 'none'],
  ],
};

const EMPTY_PAGE = { items: [], nextCursor: null, total: 0 };

const accounts: Partial<Record<Role, Account>> = {};

async function getAccount(role: Role) {
  if (role === 'guest') return undefined;
  return (accounts[role] ??=
    role === 'partner' ? (await createPartnerRestaurant()).partner : await createAccount({ role }));
}

function isContentUrl({ origin, pathname }: URL) {
  return origin === API_URL && !['/health', '/me'].includes(pathname);
}

/** Fails with a 4xx status, which the app does not retry, and without an error body. */
function failRequest(route: Route) {
  return route.fulfill({ status: 400 });
}

async function captureQueryStates(page: Page, name: string, url: string) {
  const pendingRoutes: Route[] = [];
  await page.route(isContentUrl, (route) => void pendingRoutes.push(route));
  await page.goto(url);
  await page.getByRole('progressbar').last().waitFor();
  await captureScreen(page, `${name}-loading`);

  await page.route(isContentUrl, failRequest);
  await Promise.all(pendingRoutes.map(failRequest));
  await captureScreen(page, `${name}-error`, "We couldn't load this");

  await setOffline(page, true);
  await pressFirstButton(page, 'Try again');
  await captureScreen(page, `${name}-offline`, "You're offline");
}

async function captureAbsentContent(page: Page, name: string, content: 'list' | 'record') {
  await page.unroute(isContentUrl);
  if (content === 'list') {
    await page.route(isContentUrl, (route) => route.fulfill({ json: EMPTY_PAGE }));
  }
  // Reconnecting refetches.
  await setOffline(page, false);
  const pendingState = page
    .getByRole('progressbar')
    .or(page.getByText('Try again', { exact: true }));
  await pendingState.last().waitFor({ state: 'hidden' });
  await captureScreen(page, `${name}-${content === 'list' ? 'empty' : 'not-found'}`);
}

for (const role of Object.keys(ROUTES) as Role[]) {
  for (const [name, url, content] of ROUTES[role]) {
    if (content !== 'none') {
      test(`${name} without content`, async ({ openPage }) => {
        const page = await openPage(await getAccount(role));
        await captureQueryStates(page, name, url);
        if (content !== 'other') await captureAbsentContent(page, name, content);
      });
    }
    if (role !== 'guest') {
      test(`${name} signed out`, async ({ page }) => {
        await page.goto(url);
        await captureScreen(page, `${name}-signed-out`, 'Sign in to continue');
      });
    }
  }
}

// Checkout requests nothing without a cart, so it is not in ROUTES.
test('checkout without content', async ({ page }) => {
  await fillCart(page, await createPartnerRestaurant());
  // A saved menu would be shown instead of these states.
  await page.addInitScript(() => localStorage.removeItem('dulang.queryCache'));
  await captureQueryStates(page, 'checkout', '/checkout');
});
