import type { Page } from '@playwright/test';

import type { Account } from './support/accounts';
import { getButton } from './support/controls';
import { expect, setOffline, test } from './support/fixtures';
import { fillCart, openCheckout, openPaymentSheet } from './support/orderingScreens';
import { createPaidOrder, createPartnerRestaurant, type PartnerRestaurant } from './support/orders';
import { payThroughApi, payThroughSheet } from './support/payments';
import { API_URL } from './support/settings';
import { signUpOnScreen } from './support/signInScreen';

let partnerRestaurant: PartnerRestaurant;

test.beforeAll(async () => {
  partnerRestaurant = await createPartnerRestaurant();
});

async function listOrders(customer: Account) {
  return (await customer.api.GET('/orders')).data!.items;
}

function expectPaidOrder(page: Page) {
  return expect(page.getByRole('listitem', { name: /^Paid, done/ })).toBeVisible();
}

test('paying for 2 × S$6.50 shows a paid order of S$13.00 with a six-digit pickup code', async ({
  page,
  signIn,
}) => {
  const customer = await signIn();
  await openCheckout(page, partnerRestaurant);
  await openPaymentSheet(page);
  await payThroughSheet(page);

  await expectPaidOrder(page);
  await expect(page.getByText('Total paid').locator('../..')).toContainText('S$13.00');
  const code = await page.getByText(/^\d{3} \d{3}$/).innerText();
  expect(await listOrders(customer)).toMatchObject([
    { state: 'paid', totalCents: 1300, pickupCode: code.replace(' ', '') },
  ]);
});

test('a paid order that is not accepted in 15 minutes expires and is refunded', async ({
  page,
  signIn,
  advanceClock,
}) => {
  const customer = await signIn();
  const order = await createPaidOrder(customer, partnerRestaurant);
  await page.goto(`/orders/${order.id}`);
  await expectPaidOrder(page);
  await advanceClock(15 * 60);

  await expect(page.getByText('Order expired')).toBeVisible();
  await expect(page.getByText('S$13.00 refunded.')).toBeVisible();
  expect(await listOrders(customer)).toMatchObject([
    { state: 'expired', payment: { refunds: [{ state: 'succeeded', amountCents: 1300 }] } },
  ]);
});

test('going back from a new order leads to Home, which shows it', async ({ page, signIn }) => {
  await signIn();
  await openCheckout(page, partnerRestaurant);
  await openPaymentSheet(page);
  await payThroughSheet(page);
  await expectPaidOrder(page);
  await page.getByLabel(/back$/i).filter({ visible: true }).click();

  await expect(page).toHaveURL('/');
  await expect(getButton(page, /^Order placed/)).toBeVisible();
});

test('a decline stays on Checkout, and the retry pays the same order', async ({ page, signIn }) => {
  const customer = await signIn();
  await openCheckout(page, partnerRestaurant);
  await openPaymentSheet(page);
  await payThroughSheet(page, 'Decline');
  await expect(page.getByText('Payment declined.')).toBeVisible();
  await expect(page).toHaveURL('/checkout');
  await payThroughSheet(page);

  await expectPaidOrder(page);
  expect(await listOrders(customer)).toMatchObject([{ state: 'paid' }]);
});

test('a timeout keeps confirming across a restart, until the webhook arrives', async ({
  page,
  signIn,
}) => {
  const customer = await signIn();
  await openCheckout(page, partnerRestaurant);
  await openPaymentSheet(page);
  await payThroughSheet(page, 'Time out');
  await expect(page.getByRole('heading', { name: 'Confirming payment' })).toBeVisible();
  await page.reload();
  await expect(page.getByText('Confirming payment.')).toBeVisible();
  await expect(getButton(page, /^Continue to payment/)).toBeHidden();

  const [order] = await listOrders(customer);
  await payThroughApi(customer, { orderId: order!.id });
  await expectPaidOrder(page);
  await page.goto('/checkout');
  await expect(page.getByText('Your cart is empty')).toBeVisible();
});

test('a lost response and a restart still make one order', async ({ page, signIn }) => {
  const customer = await signIn();
  await openCheckout(page, partnerRestaurant);
  await openPaymentSheet(page);
  await page.route(
    `${API_URL}/orders`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
  await getButton(page, 'Pay now').click();
  await expect(page.getByText("We can't reach Dulang.")).toBeVisible();
  expect(await listOrders(customer)).toHaveLength(1);
  await page.reload();
  await openPaymentSheet(page);
  await payThroughSheet(page);

  await expectPaidOrder(page);
  expect(await listOrders(customer)).toHaveLength(1);
});

test('adding from another restaurant asks before it clears the cart', async ({ page }) => {
  const { restaurant } = await createPartnerRestaurant();
  await fillCart(page, partnerRestaurant);
  await page.goto(`/restaurants/${restaurant.id}/menu`);
  await getButton(page, 'Add Teh tarik').click();
  await expect(
    page.getByText(`clears your items from ${partnerRestaurant.restaurant.name}`)
  ).toBeVisible();
  await getButton(page, 'Clear cart and add').click();

  await expect(getButton(page, 'View cart · 1 item, S$1.80')).toBeVisible();
});

test("a guest's cart survives a restart and signing in", async ({ page }) => {
  await openCheckout(page, partnerRestaurant);
  await page.reload();
  await getButton(page, 'Sign in to pay').click();
  await signUpOnScreen(page);

  await expect(getButton(page, 'Continue to payment, S$13.00')).toBeEnabled();
});

test('checkout is disabled offline, and says why', async ({ page, signIn }) => {
  await signIn();
  await openCheckout(page, partnerRestaurant);
  await setOffline(page, true);
  await expect(page.getByText('Connect to check out.')).toBeVisible();
  await expect(getButton(page, /^Continue to payment/)).toBeDisabled();

  await setOffline(page, false);
  await expect(getButton(page, /^Continue to payment/)).toBeEnabled();
});

test('the pickup code is shown after an offline restart', async ({ page, signIn }) => {
  const order = await createPaidOrder(await signIn(), partnerRestaurant);
  await page.goto(`/orders/${order.id}`);
  await page.waitForFunction(
    (code) => Object.values(localStorage).some((value) => value.includes(`"${code}"`)),
    order.pickupCode
  );
  await setOffline(page, true);
  await page.reload();

  await expect(page.getByText("You're offline.")).toBeVisible();
  await expect(page.getByText(order.pickupCode!.replace(/\d{3}/, '$& '))).toBeVisible();
});

test('a price that changes during checkout is shown before it is charged', async ({
  page,
  signIn,
}) => {
  const ownRestaurant = await createPartnerRestaurant();
  await signIn();
  await openCheckout(page, ownRestaurant);
  await openPaymentSheet(page);
  await ownRestaurant.partner.api.PATCH('/partner/menu/items/{item_id}', {
    params: { path: { item_id: ownRestaurant.items[0]!.id } },
    body: { priceCents: 700 },
  });
  await getButton(page, 'Pay now').click();
  await expect(page.getByText('Nasi lemak ayam is now S$7.00 (was S$6.50).')).toBeVisible();
  await getButton(page, 'Update cart, S$14.00').click();
  await openPaymentSheet(page);
  await payThroughSheet(page);

  await expectPaidOrder(page);
});

test('a cancelled order is refunded, and can be ordered again', async ({ page, signIn }) => {
  const order = await createPaidOrder(await signIn(), partnerRestaurant);
  await page.goto(`/orders/${order.id}`);
  await getButton(page, 'Cancel order').click();
  await getButton(page, 'Cancel and refund').click();
  await expect(page.getByText('You cancelled this order.')).toBeVisible();
  await expect(page.getByText('S$13.00 refunded.')).toBeVisible();

  await getButton(page, 'Order again').click();
  await expect(getButton(page, 'Continue to payment, S$13.00')).toBeEnabled();
});

test("the partner's change arrives over the WebSocket, without polling", async ({
  page,
  signIn,
}) => {
  const order = await createPaidOrder(await signIn(), partnerRestaurant);
  // Without intervals the app cannot poll.
  await page.addInitScript('window.setInterval = () => 0');
  await page.goto(`/orders/${order.id}`);
  await expectPaidOrder(page);
  const params = { path: { order_id: order.id } };

  await partnerRestaurant.partner.api.POST('/partner/orders/{order_id}/accept', { params });
  await expect(page.getByText('Being prepared')).toBeVisible();
  await partnerRestaurant.partner.api.POST('/partner/orders/{order_id}/ready', { params });
  await expect(page.getByText('Ready to collect')).toBeVisible();
});
