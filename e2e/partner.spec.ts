import { createAccount, type Account } from './support/accounts';
import { addPhoto, pressFirstButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createPaidOrder, createPartnerRestaurant } from './support/orders';
import { advanceOrder } from './support/partner';

async function fetchOrder({ api }: Account, orderId: string) {
  const params = { path: { order_id: orderId } };
  return (await api.GET('/orders/{order_id}', { params })).data!;
}

async function createOrderScenario() {
  const [shop, customer] = await Promise.all([createPartnerRestaurant(), createAccount()]);
  return { ...shop, customer, order: await createPaidOrder(customer, shop) };
}

test('a wrong pickup code keeps an order ready, and the right one collects it', async ({
  openPage,
}) => {
  const { partner, customer, order } = await createOrderScenario();
  const page = await openPage(partner);
  await page.goto('/partner');
  await pressFirstButton(page, 'Accept');
  await page.getByRole('tab', { name: 'Preparing 1' }).click();
  await pressFirstButton(page, 'Mark ready');
  await page.getByRole('tab', { name: 'Ready 1' }).click();
  await pressFirstButton(page, 'Enter pickup code');
  const codeField = page.getByRole('textbox', { name: 'Pickup code' });

  await codeField.fill(order.pickupCode === '000000' ? '111111' : '000000');
  await expect(page.getByText("That code doesn't match this order.")).toBeVisible();
  expect((await fetchOrder(customer, order.id)).state).toBe('ready');

  await codeField.fill(order.pickupCode!);
  await expect(codeField).toBeHidden();
  await page.getByRole('tab', { name: 'Done' }).click();
  await expect(page.getByRole('group', { name: `Order ${order.number}` })).toContainText(
    'Collected'
  );
  await expect(page.getByText('1 order today')).toBeVisible();
  expect((await fetchOrder(customer, order.id)).state).toBe('collected');
});

test('a new order appears through the WebSocket and vibrates', async ({ openPage }) => {
  const [shop, customer] = await Promise.all([createPartnerRestaurant(), createAccount()]);
  const page = await openPage(shop.partner);
  // Without its interval timers the console cannot poll.
  await page.addInitScript(() => {
    const { setInterval } = window;
    Object.assign(window, {
      setInterval: (handler: () => void, delayMs: number) =>
        delayMs >= 10_000 ? 0 : setInterval(handler, delayMs),
    });
  });
  await page.goto('/partner');
  await expect(page.getByText('No new orders')).toBeVisible();
  const vibration = page.waitForEvent('console', (message) => message.text() === 'haptics: alert');

  const order = await createPaidOrder(customer, shop);

  const card = page.getByRole('group', { name: `Order ${order.number}` });
  await expect(card).toContainText('2 × Nasi lemak ayam');
  await expect(card).toContainText('14 min to accept');
  await vibration;
});

test('a rejected order is refunded in full, with the reason', async ({ openPage }) => {
  const { partner, customer, order } = await createOrderScenario();
  const page = await openPage(partner);
  await page.goto('/partner');

  await pressFirstButton(page, 'Reject');
  await page.getByRole('radio', { name: 'Item sold out' }).click();
  await pressFirstButton(page, 'Reject and refund');

  await expect(page.getByText('No new orders')).toBeVisible();
  await expect
    .poll(() => fetchOrder(customer, order.id))
    .toMatchObject({
      state: 'rejected',
      rejectReason: 'Item sold out',
      payment: { refunds: [{ state: 'succeeded', amountCents: 1300 }] },
    });
});

test('rejecting an order that has just expired is explained', async ({
  openPage,
  advanceClock,
}) => {
  const { partner } = await createOrderScenario();
  const page = await openPage(partner);
  await page.goto('/partner');
  await pressFirstButton(page, 'Reject');
  await page.getByRole('radio', { name: 'Too busy' }).click();

  await advanceClock(15 * 60);
  await pressFirstButton(page, 'Reject and refund');

  await expect(page.getByRole('dialog')).toContainText("expired because it wasn't accepted");
});

test('pausing stops new orders and leaves a paid one alone', async ({ page, openPage }) => {
  const { restaurant, partner, order } = await createOrderScenario();
  const consolePage = await openPage(partner);
  await consolePage.goto('/partner');

  const saving = consolePage.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.ok()
  );
  await consolePage.getByRole('switch', { name: 'Accepting orders' }).click();
  await saving;

  await expect(consolePage.getByText('New orders paused')).toBeVisible();
  await expect(consolePage.getByRole('group', { name: `Order ${order.number}` })).toBeVisible();
  await page.goto(`/restaurants/${restaurant.id}/menu`);
  await expect(page.getByText("This restaurant isn't taking orders right now.")).toBeVisible();
});

test('a menu item added with a photo is seen by a customer', async ({ page, openPage }) => {
  const { restaurant, partner } = await createPartnerRestaurant();
  const partnerPage = await openPage(partner);
  await partnerPage.goto('/partner');
  await pressFirstButton(partnerPage, 'Menu');
  await pressFirstButton(partnerPage, 'Add item');

  await partnerPage.getByRole('textbox', { name: 'Name' }).fill('Mee rebus');
  await partnerPage.getByRole('textbox', { name: 'Price' }).fill('5.5');
  await partnerPage.getByRole('textbox', { name: 'Category' }).fill('Noodles');
  await addPhoto(partnerPage);
  await pressFirstButton(partnerPage, 'Save item');
  await expect(partnerPage.getByRole('button', { name: 'Edit Mee rebus, S$5.50' })).toBeVisible();

  await page.goto(`/restaurants/${restaurant.id}/menu`);
  const row = page.getByRole('button', { name: /Mee rebus.*S\$5\.50/ });
  await expect(row.locator('img[src*="/photos/"]')).not.toHaveJSProperty('naturalWidth', 0);
});

test('changed hours are saved and copied to the chosen day', async ({ openPage }) => {
  const { partner } = await createPartnerRestaurant();
  const page = await openPage(partner);
  await page.goto('/partner');
  await pressFirstButton(page, 'Hours');

  await page.getByRole('button', { name: /^Friday/ }).click();
  await page.getByRole('radio', { name: 'Open' }).click();
  await pressFirstButton(page, 'Closes, 9:00 pm');
  await page.getByLabel('Selected time').fill('02:00');
  await pressFirstButton(page, 'Done');
  await pressFirstButton(page, 'Copy to other days');
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await pressFirstButton(page, 'Copy');
  await pressFirstButton(page, 'Save hours');

  await expect(page).toHaveURL(/\/partner$/);
  expect((await partner.api.GET('/partner/restaurant')).data!.hours).toMatchObject({
    thu: [['00:00', '00:00']],
    fri: [['09:00', '02:00']],
    sat: [['09:00', '02:00']],
  });
});

test('staff find an order by number and see its payment and refund', async ({ page, signIn }) => {
  const { partner, customer, order } = await createOrderScenario();
  await advanceOrder(partner, order.id, 'accepted');
  await partner.api.POST('/partner/orders/{order_id}/cancel', {
    params: { path: { order_id: order.id } },
    body: { reason: 'Closing early' },
  });
  await expect
    .poll(async () => (await fetchOrder(customer, order.id)).payment.refunds[0]?.state)
    .toBe('succeeded');
  await signIn({ role: 'staff' });
  await page.goto('/staff/orders');

  await page.getByRole('searchbox', { name: 'Order number' }).fill(String(order.number));
  await expect(page.getByRole('button', { name: /^Order \d+/ })).toHaveCount(1);
  await page.getByRole('button', { name: `Order ${order.number}` }).click();

  await expect(page.getByText(customer.email)).toBeVisible();
  await expect(page.getByText('Refund of S$13.00')).toBeVisible();
  await expect(page.getByText('Refunded', { exact: true })).toBeVisible();
  await expect(page.getByText('Cancelled by the restaurant: Closing early')).toBeVisible();
});
