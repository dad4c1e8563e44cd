import { captureScreen } from '../support/captureScreen';
import { getButton } from '../support/controls';
import { expect, setOffline, test } from '../support/fixtures';
import { fillCart, openCheckout, openPaymentSheet } from '../support/orderingScreens';
import { createPaidOrder, createPartnerRestaurant } from '../support/orders';
import { payThroughSheet } from '../support/payments';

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
  await captureScreen(page, 'payment-declined', 'Payment declined.');
  await payThroughSheet(page, 'Time out');
  await expect(getButton(page, 'Reopen payment page')).toBeVisible();
  await captureScreen(page, 'payment-confirming');
  await payThroughSheet(page);
  await captureScreen(page, 'order-paid', 'Order placed');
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
  await captureScreen(page, 'checkout-saved-offline');
  await setOffline(page, false);

  await api.PUT('/partner/restaurant/accepting-orders', { body: { acceptingOrders: false } });
  await page.goto(`/restaurants/${partnerRestaurant.restaurant.id}/menu`);
  await captureScreen(page, 'menu-paused', "isn't taking orders");
});

test('a changed menu', async ({ page }) => {
  const partnerRestaurant = await createPartnerRestaurant();
  await openCheckout(page, partnerRestaurant);
  await partnerRestaurant.partner.api.PATCH('/partner/menu/items/{item_id}', {
    params: { path: { item_id: partnerRestaurant.items[0]!.id } },
    body: { priceCents: 700 },
  });
  await page.reload();
  await captureScreen(page, 'checkout-changed', 'The menu has changed.');
});

test('orders', async ({ page, signIn }) => {
  const customer = await signIn();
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

  await page.goto('/orders');
  await expect(page.getByRole('tab', { name: 'Active 1' })).toBeVisible();
  await captureScreen(page, 'orders-active');
  await page.getByRole('tab', { name: 'Past' }).click();
  await captureScreen(page, 'orders-past');
  await getButton(page, /Rejected/).click();
  await captureScreen(page, 'order-rejected');
  await page.goto(`/orders/${ready.id}`);
  await captureScreen(page, 'order-ready', 'Ready to collect');
  await setOffline(page, true);
  await captureScreen(page, 'order-saved-offline');
});

test('an empty cart', async ({ page }) => {
  await page.goto('/checkout');
  await captureScreen(page, 'checkout-empty', 'Your cart is empty');
});
