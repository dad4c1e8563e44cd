import { createAccount } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { addPhoto, pressFirstButton } from '../support/controls';
import { setOffline, test } from '../support/fixtures';
import { createPaidOrder, createPartnerRestaurant } from '../support/orders';
import { advanceOrder } from '../support/partner';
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

  await pressFirstButton(page, 'Reject');
  await page.getByRole('radio', { name: 'Too busy' }).click();
  await captureScreen(page, 'partner-reject');
  await pressFirstButton(page, 'Close');

  await page.getByRole('tab', { name: 'Preparing' }).click();
  await captureScreen(page, 'partner-preparing', 'Mark ready');
  await page.getByRole('tab', { name: 'Ready' }).click();
  await captureScreen(page, 'partner-overdue', 'Enter pickup code');
  await pressFirstButton(page, 'Enter pickup code');
  await page.getByRole('textbox', { name: 'Pickup code' }).fill('000000');
  await captureScreen(page, 'partner-wrong-code', "That code doesn't match");
  await pressFirstButton(page, 'Close');

  await page.getByRole('tab', { name: 'Done' }).click();
  await page.getByRole('switch', { name: 'Accepting orders' }).click();
  await captureScreen(page, 'partner-done-paused', 'Not accepted within');

  await page.getByRole('tab', { name: 'New' }).click();
  await setOffline(page, true);
  await captureScreen(page, 'partner-disconnected', 'You may be missing new orders');
  await pressFirstButton(page, 'Accept');
  await captureScreen(page, 'partner-action-error', "We couldn't update order");
});

test('partner menu and hours', async ({ openPage }) => {
  const { partner, items } = await createPartnerRestaurant();
  const page = await openPage(partner);
  await page.goto('/partner');

  await pressFirstButton(page, 'Hours');
  await pressFirstButton(page, /^Tuesday/);
  await page.getByRole('radio', { name: 'Open' }).click();
  await pressFirstButton(page, 'Add another period');
  await captureScreen(page, 'partner-hours');
  await pressFirstButton(page, 'Copy to other days');
  await page.getByRole('checkbox', { name: 'Every day' }).click();
  await captureScreen(page, 'partner-hours-copy');
  await pressFirstButton(page, 'Copy');
  await pressFirstButton(page, 'Save hours');

  await pressFirstButton(page, 'Menu');
  await pressFirstButton(page, 'Add item');
  await pressFirstButton(page, 'Save item');
  await captureScreen(page, 'partner-item-invalid', 'Enter a name');
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await page.getByRole('textbox', { name: 'Price' }).fill('12.9');
  await page.getByRole('radio', { name: 'Rice' }).click();
  await addPhoto(page);
  await pressFirstButton(page, 'Save item');
  await captureScreen(page, 'partner-menu', 'S$12.90');
  await pressFirstButton(page, 'Reorder');
  await captureScreen(page, 'partner-menu-reorder');
  await pressFirstButton(page, 'Done');
  await pressFirstButton(page, /^Edit Nasi padang/);
  await captureScreen(page, 'partner-item', 'Delete item');

  for (const { id } of items) {
    await partner.api.DELETE('/partner/menu/items/{item_id}', {
      params: { path: { item_id: id } },
    });
  }
  await pressFirstButton(page, 'Delete item');
  await pressFirstButton(page, 'Delete');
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
  await pressFirstButton(page, 'Retry refund');
  await captureScreen(page, 'staff-refunds-failing', 'It failed again');

  await pressFirstButton(page, `Order ${order.number}`);
  await captureScreen(page, 'staff-order', 'Received');
});
