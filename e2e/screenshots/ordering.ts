import { captureScreen } from '../support/captureScreen';
import { expect, setOffline, test } from '../support/fixtures';
import { fillCart, getButton, openCheckout, openPaymentSheet } from '../support/orderingScreens';
import { createPaidOrder, createPartnerRestaurant } from '../support/orders';
import { payThroughSheet } from '../support/payments';
import { API_URL } from '../support/settings';

test('menu and checkout', async ({ page, signIn }) => {
  await signIn();
  await fillCart(page, await createPartnerRestaurant());
  await getButton(page, /^Nasi lemak ayam/).click();
  await page.getByLabel('Note for the kitchen').fill('Less sambal');
  await captureScreen(page, 'menu-item');
  await getButton(page, /^Update cart/).click();
  await captureScreen(page, 'menu');

  await getButton(page, /^View cart/).click();
  await captureScreen(page, 'checkout');
  await getButton(page, 'Change pickup time').click();
  await captureScreen(page, 'checkout-time');
  await getButton(page, 'Close').click();
  await openPaymentSheet(page);
  await payThroughSheet(page, 'Decline');
  await expect(page.getByText('Payment declined.')).toBeVisible();
  await captureScreen(page, 'payment-declined');
  await payThroughSheet(page, 'Time out');
  await expect(getButton(page, 'Reopen payment page')).toBeVisible();
  await captureScreen(page, 'payment-confirming');
  await payThroughSheet(page);
  await expect(page.getByText('Order placed')).toBeVisible();
  await captureScreen(page, 'order-paid');
});

test('a long menu, an expired certificate, offline and paused', async ({ page }) => {
  const partnerRestaurant = await createPartnerRestaurant({
    name: 'Restoran Nasi Kandar Haji Mohamed Ibrahim dan Anak-Anak Baru',
    certExpiry: '2020-01-01',
  });
  const { api } = partnerRestaurant.partner;
  for (const category of ['Noodles', 'Satay', 'Soups', 'Desserts']) {
    for (const size of ['Small', 'Regular', 'Family']) {
      const body = { category, name: `${size} portion`, description: '', priceCents: 900 };
      await api.POST('/partner/menu/items', { body: { ...body, available: true } });
    }
  }
  await fillCart(page, partnerRestaurant);
  await page.getByRole('tab', { name: 'Satay' }).click();
  await expect(page.getByRole('heading', { name: 'Satay' })).toBeInViewport();
  await expect(page.getByRole('tab', { name: 'Satay', selected: true })).toBeVisible();
  await captureScreen(page, 'menu-long');
  await getButton(page, /^View cart/).click();
  await captureScreen(page, 'checkout-signed-out');
  await setOffline(page, true);
  await captureScreen(page, 'checkout-offline');
  await setOffline(page, false);

  await api.PUT('/partner/restaurant/accepting-orders', { body: { acceptingOrders: false } });
  await page.goto(`/restaurants/${partnerRestaurant.restaurant.id}/menu`);
  await expect(page.getByText("isn't taking orders")).toBeVisible();
  await captureScreen(page, 'menu-paused');
});

test('a changed menu', async ({ page }) => {
  const partnerRestaurant = await createPartnerRestaurant();
  await openCheckout(page, partnerRestaurant);
  await partnerRestaurant.partner.api.PATCH('/partner/menu/items/{item_id}', {
    params: { path: { item_id: partnerRestaurant.items[0]!.id } },
    body: { priceCents: 700 },
  });
  await page.reload();
  await expect(page.getByText('The menu has changed.')).toBeVisible();
  await captureScreen(page, 'checkout-changed');
});

test('orders', async ({ page, signIn }) => {
  const customer = await signIn();
  await page.goto('/orders');
  await expect(page.getByText('No orders yet')).toBeVisible();
  await captureScreen(page, 'orders-empty');

  const partnerRestaurant = await createPartnerRestaurant();
  const { api } = partnerRestaurant.partner;
  const rejected = await createPaidOrder(customer, partnerRestaurant);
  await api.POST('/partner/orders/{order_id}/reject', {
    params: { path: { order_id: rejected.id } },
    body: { reason: 'We have run out of chicken' },
  });
  const ready = await createPaidOrder(customer, partnerRestaurant);
  const params = { path: { order_id: ready.id } };
  await api.POST('/partner/orders/{order_id}/accept', { params });
  await api.POST('/partner/orders/{order_id}/ready', { params });

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Active 1' })).toBeVisible();
  await captureScreen(page, 'orders-active');
  await page.getByRole('tab', { name: 'Past' }).click();
  await captureScreen(page, 'orders-past');
  await getButton(page, /Rejected/).click();
  await captureScreen(page, 'order-rejected');
  await page.goto(`/orders/${ready.id}`);
  await expect(page.getByText('Ready to collect')).toBeVisible();
  await captureScreen(page, 'order-ready');
  await setOffline(page, true);
  await captureScreen(page, 'order-offline');
});

test('states without content', async ({ page }) => {
  await page.goto('/orders');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'orders-signed-out');
  await page.goto('/checkout');
  await expect(page.getByText('Your cart is empty')).toBeVisible();
  await captureScreen(page, 'checkout-empty');

  await page.route(`${API_URL}/restaurants/**`, () => {});
  await page.goto('/restaurants/unanswered/menu');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'menu-loading');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'menu-error');
});
