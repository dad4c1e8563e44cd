import type { Page } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { expect, setOffline, test } from '../support/fixtures';
import { createPaidOrder, createPartnerRestaurant } from '../support/orders';
import { addMenuItemPhoto, advanceOrder, clickButton } from '../support/partner';
import { API_URL } from '../support/settings';

const LONG_NAME = 'Nasi padang set with beef rendang, sayur lodeh and a begedil';

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('partner console', async ({ openPage, advanceClock }) => {
  const shop = await createPartnerRestaurant({ name: 'Nasi Lemak Daun Pandan' });
  const customer = await createAccount();
  const { partner, items } = shop;
  const page = await openPage(partner);
  await page.goto('/partner');
  await captureWithText(page, 'No new orders', 'partner-empty');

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
  await captureWithText(page, '14 min to accept', 'partner-new');

  await clickButton(page, 'Reject');
  await page.getByRole('radio', { name: 'Too busy' }).click();
  await captureScreen(page, 'partner-reject');
  await clickButton(page, 'Close');

  await page.getByRole('tab', { name: 'Preparing' }).click();
  await captureWithText(page, 'Mark ready', 'partner-preparing');
  await page.getByRole('tab', { name: 'Ready' }).click();
  await captureWithText(page, 'Enter pickup code', 'partner-overdue');
  await clickButton(page, 'Enter pickup code');
  await page.getByRole('textbox', { name: 'Pickup code' }).fill('000000');
  await captureWithText(page, "That code doesn't match", 'partner-wrong-code');
  await clickButton(page, 'Close');

  await page.getByRole('tab', { name: 'Done' }).click();
  await page.getByRole('switch', { name: 'Accepting orders' }).click();
  await captureWithText(page, 'Not accepted within', 'partner-done-paused');

  await page.getByRole('tab', { name: 'New' }).click();
  await setOffline(page, true);
  await captureWithText(page, 'You may be missing new orders', 'partner-offline');
  await clickButton(page, 'Accept');
  await captureWithText(page, "We couldn't update order", 'partner-action-error');
});

test('partner console without data', async ({ page, openPage }) => {
  await page.goto('/partner');
  await captureWithText(page, 'This screen is for partner restaurants.', 'partner-signed-out');

  const partnerPage = await openPage((await createPartnerRestaurant()).partner);
  await partnerPage.route(`${API_URL}/partner/**`, () => {});
  await partnerPage.goto('/partner');
  await expect(partnerPage.getByRole('progressbar')).toBeVisible();
  await captureScreen(partnerPage, 'partner-loading');
  await captureWithText(partnerPage, "We couldn't load this", 'partner-error');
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
  await captureWithText(page, 'Enter a name', 'partner-item-invalid');
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await page.getByRole('textbox', { name: 'Price' }).fill('12.9');
  await page.getByRole('radio', { name: 'Rice' }).click();
  await addMenuItemPhoto(page);
  await clickButton(page, 'Save item');
  await captureWithText(page, 'S$12.90', 'partner-menu');
  await clickButton(page, 'Reorder');
  await captureScreen(page, 'partner-menu-reorder');
  await clickButton(page, 'Done');
  await clickButton(page, /^Edit Nasi padang/);
  await captureWithText(page, 'Delete item', 'partner-item');

  for (const { id } of items) {
    await partner.api.DELETE('/partner/menu/items/{item_id}', {
      params: { path: { item_id: id } },
    });
  }
  await clickButton(page, 'Delete item');
  await clickButton(page, 'Delete');
  await captureWithText(page, 'Your menu is empty', 'partner-menu-empty');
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
  await captureWithText(page, `Order ${order.number}`, 'staff-orders');
  await page.getByRole('searchbox').fill('7');
  await captureWithText(page, 'No order 7', 'staff-orders-no-match');
  await page.getByRole('tab', { name: 'Failing refunds' }).click();
  await captureWithText(page, 'No failing refunds', 'staff-refunds-empty');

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
  await captureWithText(page, 'It failed again', 'staff-refunds-failing');

  await clickButton(page, `Order ${order.number}`);
  await captureWithText(page, 'Received', 'staff-order');
});
