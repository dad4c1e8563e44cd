import { fireEvent, screen } from '@testing-library/react-native';

import type { FailingRefund, StaffOrder } from '@/services/staffOrders';

import { createPage, type RecordedRequest, type Replies } from '../../support/fakeNetwork';
import { buildRefund } from '../../support/orders';
import { buildPartnerOrder } from '../../support/partner';
import { renderApp } from '../../support/render';
import { STAFF_USER } from '../../support/users';

const RETRY_ROUTE = 'POST /staff/refunds/refund-1/retry';

const REFUND: FailingRefund = {
  ...buildRefund(),
  failureCount: 3,
  lastError: 'The card is closed',
  nextAttemptAt: '2027-01-04T04:30:00Z',
  purchase: { id: 'registration-1', kind: 'registration', number: 1050 },
};

const ORDER: StaffOrder = {
  ...buildPartnerOrder({
    state: 'rejected',
    rejectReason: 'Too busy',
    timeline: [{ state: 'rejected', createdAt: '2027-01-04T04:06:00Z' }],
  }),
  restaurantName: 'Warung Pandan',
  customerEmail: null,
  payments: [
    {
      id: 'payment-1',
      intentId: 'intent-1',
      state: 'succeeded',
      amountCents: 1300,
      currency: 'SGD',
      createdAt: '2027-01-04T04:04:00Z',
      refund: REFUND,
    },
  ],
};

async function openFailingRefunds(replies: Replies = {}) {
  const app = await renderApp('/staff/orders?refunds=failing', {
    user: STAFF_USER,
    replies: { 'GET /staff/refunds/failing': createPage([REFUND]), ...replies },
    routes: { 'staff/registrations/[id]': () => null },
  });
  await screen.findByText('Failed 3 times');
  return app;
}

test('a pasted "Order #77" searches for number 77', async () => {
  const listOrders = ({ query }: RecordedRequest) =>
    createPage(query.number === '77' ? [] : [ORDER]);
  await renderApp('/staff/orders', {
    user: STAFF_USER,
    replies: { 'GET /staff/orders': listOrders },
  });
  await screen.findByText('Order 1042');

  fireEvent.changeText(screen.getByRole('searchbox'), 'Order #77');

  expect(await screen.findByText('No order 77')).toBeVisible();
});

test("an order shows why it ended and its refund's last error", async () => {
  const replies = { 'GET /staff/orders/order-1': ORDER };

  await renderApp('/staff/orders/order-1', { user: STAFF_USER, replies });

  expect(await screen.findByText('Reason: Too busy')).toBeVisible();
  expect(screen.getByText('Last error: The card is closed')).toBeVisible();
});

test("a registration's refund opens that registration", async () => {
  const { events, getPathname } = await openFailingRefunds();

  await events.press(screen.getByRole('button', { name: 'Registration 1050' }));

  expect(getPathname()).toBe('/staff/registrations/registration-1');
});

test('a retry that fails again says so, with the new error', async () => {
  const refund = { ...REFUND, failureCount: 4, lastError: 'Timed out' };
  const { events, network } = await openFailingRefunds({ [RETRY_ROUTE]: refund });
  network.setReplies({ 'GET /staff/refunds/failing': createPage([refund]) });

  await events.press(screen.getByRole('button', { name: 'Retry refund' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/It failed again/);
  expect(screen.getByText('Last error: Timed out')).toBeVisible();
});

test('a retry that succeeds is confirmed and leaves the list', async () => {
  const { events, network } = await openFailingRefunds({
    [RETRY_ROUTE]: { ...REFUND, state: 'succeeded' },
  });
  network.setReplies({ 'GET /staff/refunds/failing': createPage([]) });

  await events.press(screen.getByRole('button', { name: 'Retry refund' }));

  expect(await screen.findByText('No failing refunds')).toBeVisible();
  expect(screen.getByText('S$13.00 refunded')).toBeOnTheScreen();
});
