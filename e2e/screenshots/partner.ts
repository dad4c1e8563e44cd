import { createAccount } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { setOffline, test } from '../support/fixtures';
import { createPaidOrder, createPartnerRestaurant } from '../support/orders';
import { addMenuItemPhoto, advanceOrder, clickButton } from '../support/partner';
import { API_URL } from '../support/settings';

const LONG_NAME = 'Nasi padang set with beef rendang, sayur lodeh and a begedil';

test('partner console', async ({ openPage, advanceClock }) => {
  const shop = await createPartnerRestaurant({ name: 'Nasi Lemak Daun Pandan' });
  const customer = await createAccount();
  const { partner, items } = shop;
  const page = await openPage(partner);
  await page.goto('/partner');
  await captureScreen(page, 'partner-empty', 'No new orders');

  await advanceOrder(partner, (await createPaidOrder(customer, shop)).id, 'ready');
  await createPaidOrder(customer, shop);
  await advanceClock(3 * 60 * 60);
  await advanceOrder(partner, (await createPaidOrder(customer, shop)).id, 'accepted');
  await createPaidOrder(customer, shop, [
    { menuItemId: items[0]!.id, qty: 2, note: 'Less sambal' },
    { menuItemId: items[3]!.id, qty: 2, note: '' },
  ]);
  await advanceClock(11 * 60);
  await createPaidOrder(customer, shop, [{ menuItemId: items[1]!.id, qty: 1, note: '' }]);
  await captureScreen(page, 'partner-new', '14 min to accept');

  await clickButton(page, 'Reject');
  await page.getByRole('radio', { name: 'Too busy' }).click();
  await captureScreen(page, 'partner-reject');
  await clickButton(page, 'Close');

  await page.getByRole('tab', { name: 'Preparing' }).click();
  await captureScreen(page, 'partner-preparing', 'Mark ready');
  await page.getByRole('tab', { name: 'Ready' }).click();
  await captureScreen(page, 'partner-overdue', 'Enter pickup code');
  await clickButton(page, 'Enter pickup code');
  await page.getByRole('textbox', { name: 'Pickup code' }).fill('000000');
  await captureScreen(page, 'partner-wrong-code', "That code doesn't match");
  await clickButton(page, 'Close');

  await page.getByRole('tab', { name: 'Done' }).click();
  await page.getByRole('switch', { name: 'Accepting orders' }).click();
  await captureScreen(page, 'partner-done-paused', 'Not accepted within');

  await page.getByRole('tab', { name: 'New' }).click();
  await setOffline(page, true);
  await captureScreen(page, 'partner-disconnected', 'You may be missing new orders');
  await clickButton(page, 'Accept');
  await captureScreen(page, 'partner-action-error', "We couldn't update order");
});

test('partner menu and hours', async ({ openPage }) => {
  const { partner, items } = await createPartnerRestaurant();
  const page = await openPage(partner);
  await page.goto('/partner');

  await clickButton(page, 'Hours');
  await clickButton(page, /^Tuesday/);
  await page.getByRole('radio', { name: 'Open' }).click();
  await clickButton(page, 'Add another period');
  await captureScreen(page, 'partner-hours');
  await clickButton(page, 'Copy to other days');
  await page.getByRole('checkbox', { name: 'Every day' }).click();
  await captureScreen(page, 'partner-hours-copy');
  await clickButton(page, 'Copy');
  await clickButton(page, 'Save hours');

  await clickButton(page, 'Menu');
  await clickButton(page, 'Add item');
  await clickButton(page, 'Save item');
  await captureScreen(page, 'partner-item-invalid', 'Enter a name');
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await page.getByRole('textbox', { name: 'Price' }).fill('12.9');
  await page.getByRole('radio', { name: 'Rice' }).click();
  await addMenuItemPhoto(page);
  await clickButton(page, 'Save item');
  await captureScreen(page, 'partner-menu', 'S$12.90');
  await clickButton(page, 'Reorder');
  await captureScreen(page, 'partner-menu-reorder');
  await clickButton(page, 'Done');
  await clickButton(page, /^Edit Nasi padang/);
  await captureScreen(page, 'partner-item', 'Delete item');

  for (const { id } of items) {
    await partner.api.DELETE('/partner/menu/items/{item_id}', {
      params: { path: { item_id: id } },
    });
  }
  await clickButton(page, 'Delete item');
  await clickButton(page, 'Delete');
  await captureScreen(page, 'partner-menu-empty', 'Your menu is empty');
});

test('staff orders', async ({ page, signIn }) => {
  const shop = await createPartnerRestaurant();
  const order = await createPaidOrder(await createAccount(), shop);
  await shop.partner.api.POST('/partner/orders/{order_id}/reject', {
    params: { path: { order_id: order.id } },
    body: { reason: 'Item sold out' },
  });
  await signIn({ role: 'staff' });
  await page.goto('/staff/orders');
  await captureScreen(page, 'staff-orders', `Order ${order.number}`);
  await page.getByRole('searchbox').fill('7');
  await captureScreen(page, 'staff-orders-no-match', 'No order 7');
  await page.getByRole('tab', { name: 'Failing refunds' }).click();
  await captureScreen(page, 'staff-refunds-empty', 'No failing refunds');

  // The dev provider never refuses a refund, so these two responses are replaced.
  const refund = {
    id: 'refund-1',
    state: 'pending',
    reason: 'cancelled',
    amountCents: order.totalCents,
    createdAt: order.createdAt,
    failureCount: 4,
    lastError: 'The card account is closed',
    nextAttemptAt: order.pickupAt,
    purchase: { id: order.id, kind: 'order', number: order.number },
  };
  await page.route(`${API_URL}/staff/refunds/failing*`, (route) =>
    route.fulfill({ json: { items: [refund], nextCursor: null } })
  );
  await page.route(`${API_URL}/staff/refunds/*/retry`, (route) => route.fulfill({ json: refund }));
  await page.getByRole('tab', { name: 'All orders' }).click();
  await page.getByRole('tab', { name: 'Failing refunds' }).click();
  await clickButton(page, 'Retry refund');
  await captureScreen(page, 'staff-refunds-failing', 'It failed again');

  await clickButton(page, `Order ${order.number}`);
  await captureScreen(page, 'staff-order', 'Received');
});
