// The main screens at 200% text size, with a name of 60 characters.
import type { Page } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { pressFirstButton } from '../support/controls';
import { pickCountry } from '../support/directory';
import { expect, test } from '../support/fixtures';
import { fillCart, openCheckout } from '../support/orderingScreens';
import { createPaidOrder, createPartnerRestaurant } from '../support/orders';
import { advanceOrder } from '../support/partner';
import { SEEDED_BARCODES } from '../support/scanning';

const RESTAURANT_NAME = 'Kedai Makan Selera Kampung Hajjah Maimunah dan Anak-Anak Dua';
const PERSON_NAME = 'Nur Aisyah Humaira binti Muhammad Abdul Rahman Al-Haddad Zin';

test.use({ isMobile: true });

test.beforeEach(async ({ page }) => {
  await page.addInitScript(() => {
    // The initial about:blank has no localStorage.
    if (location.protocol === 'http:') localStorage.setItem('dulang.fontScale', '2');
  });
});

/** Fails if a time on the screen is clipped, or takes more than one line, on a small phone. */
async function expectUnwrappedTimes(page: Page) {
  await page.setViewportSize({ width: 320, height: 568 });
  const times = page.getByText(/\d\s[ap]m/).filter({ visible: true });
  await times.first().waitFor();
  const wrappedTimes = await times.evaluateAll((elements) =>
    elements
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node instanceof Text)
      .flatMap((node) =>
        [...node.data.matchAll(/[\d:]+\s[ap]m/g)].flatMap(({ 0: time, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + time.length);
          const isClipped = range.getBoundingClientRect().right > innerWidth;
          return range.getClientRects().length > 1 || isClipped ? [time] : [];
        })
      )
  );
  expect.soft(wrappedTimes, `wrapped times at ${page.url()}`).toEqual([]);
}

test('browsing', async ({ page, signIn }) => {
  await signIn({ profile: { displayName: PERSON_NAME } });
  for (const [name, url, text] of [
    ['home', '/', 'Restaurants'],
    ['search', '/search', 'restaurants'],
    ['account', '/account', PERSON_NAME],
    ['scan', '/scan', 'Scan with your camera'],
    ['product', `/products/${SEEDED_BARCODES.doubtful}`, 'Doubtful'],
    ['contribute', '/contribute', 'Barcode'],
    ['services', '/services', 'Qurban'],
    ['registration-form', '/services/aqiqah', 'Shares'],
  ] as const) {
    await page.goto(url);
    await captureScreen(page, `large-text-${name}`, text);
  }
});

test('the longest country name is whole on a small phone', async ({ page }) => {
  await page.goto('/search');
  await pickCountry(page, 'United States');
  await captureScreen(page, 'large-text-search-country', 'restaurants');

  await page.setViewportSize({ width: 320, height: 568 });
  const title = page.getByRole('button', { name: /^Country: / }).getByText('United States');
  await expect(title).toBeInViewport({ ratio: 1 });
  expect(await title.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
});

test('ordering', async ({ page, signIn }) => {
  const customer = await signIn();
  const shop = await createPartnerRestaurant({ name: RESTAURANT_NAME });
  await page.goto(`/restaurants/${shop.restaurant.id}`);
  await captureScreen(page, 'large-text-restaurant', RESTAURANT_NAME);
  await page.getByText('Report an error').scrollIntoViewIfNeeded();
  await captureScreen(page, 'large-text-restaurant-scrolled', 'Report an error');
  await fillCart(page, shop);
  await captureScreen(page, 'large-text-menu', 'S$6.50');
  await pressFirstButton(page, /^View cart/);
  await captureScreen(page, 'large-text-checkout', 'Total');

  const order = await createPaidOrder(customer, shop);
  await advanceOrder(shop.partner, order.id, 'ready');
  await page.goto(`/orders/${order.id}`);
  await captureScreen(page, 'large-text-order', /^\d{3} \d{3}$/);
});

test('the widest times stay on one line', async ({ page, signIn }) => {
  const day = [['10:30', '22:30']];
  const hours = { mon: day, tue: day, wed: day, thu: day, fri: day, sat: day, sun: day };
  const { restaurant } = await createPartnerRestaurant({ hours });
  await signIn({ role: 'partner', restaurantId: restaurant.id });
  await page.goto(`/restaurants/${restaurant.id}`);
  await page.getByRole('button', { expanded: false, name: /Open|Close/ }).click();
  await page.getByText('Thursday').scrollIntoViewIfNeeded();
  await captureScreen(page, 'large-text-restaurant-hours', 'Thursday');
  await expectUnwrappedTimes(page);

  await page.goto('/partner/hours');
  await captureScreen(page, 'large-text-partner-hours', /10:30\spm/);
  await expectUnwrappedTimes(page);

  const slots = { slots: ['2099-01-01T14:30:00Z'], utcOffsetMinutes: 480 };
  await openCheckout(page, await createPartnerRestaurant());
  await page.route('**/pickup-slots', (route) => route.fulfill({ json: slots }));
  await page.reload();
  await pressFirstButton(page, 'Change pickup time');
  await page.getByRole('radio', { name: '10:30 pm' }).click();
  await captureScreen(page, 'large-text-checkout-time', 'Change');
  await expectUnwrappedTimes(page);
});

test('the partner console', async ({ page, signIn }) => {
  const shop = await createPartnerRestaurant({ name: RESTAURANT_NAME });
  await createPaidOrder(await createAccount(), shop);
  await signIn({ role: 'partner', restaurantId: shop.restaurant.id });
  await page.goto('/partner');
  await captureScreen(page, 'large-text-partner', 'to accept');
});

test('the staff home', async ({ page, signIn }) => {
  await signIn({ role: 'staff' });
  await page.goto('/staff');
  await captureScreen(page, 'large-text-staff-home', 'Waiting for you');
});
