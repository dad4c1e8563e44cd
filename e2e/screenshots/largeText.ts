// The main screens at 200% text size, with a name of 60 characters.
import { createAccount } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { pressFirstButton } from '../support/controls';
import { test } from '../support/fixtures';
import { fillCart } from '../support/orderingScreens';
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
