import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ConsoleGroup, PartnerOrder } from '@/services/partnerOrders';

import {
  createErrorReply,
  failConnection,
  withholdReply,
  type Replies,
} from '../../support/fakeNetwork';
import { buildConsoleReplies, buildPartnerOrder, PARTNER } from '../../support/partner';
import { renderApp } from '../../support/render';

const ACCEPT_ROUTE = 'POST /partner/orders/order-1/accept';
const REJECT_ROUTE = 'POST /partner/orders/order-1/reject';
const CANCEL_ROUTE = 'POST /partner/orders/order-1/cancel';
const COLLECT_ROUTE = 'POST /partner/orders/order-1/collect';

const NEW_ORDER = buildPartnerOrder();
const ACCEPTED_ORDER = buildPartnerOrder({ state: 'accepted' });
const READY_ORDER = buildPartnerOrder({ state: 'ready' });

async function openGroup(group: ConsoleGroup, orders: PartnerOrder[], replies: Replies) {
  const app = await renderApp('/partner', {
    user: PARTNER,
    replies: { ...buildConsoleReplies({ [group]: orders }), ...replies },
  });
  await app.events.press(await screen.findByRole('tab', { name: new RegExp(group, 'i') }));
  await screen.findByText('Order 1042');
  const pressFirstButton = async (name: string) =>
    app.events.press((await screen.findAllByRole('button', { name }))[0]!);
  return { ...app, pressFirstButton };
}

test('an accepted order leaves New before the list is refetched', async () => {
  const app = await openGroup('new', [NEW_ORDER], { [ACCEPT_ROUTE]: ACCEPTED_ORDER });
  app.network.setReplies({ 'GET /partner/orders': withholdReply });

  await app.pressFirstButton('Accept');

  expect(await screen.findByText('No new orders')).toBeVisible();
});

test('a double tap does not accept the order that moves up', async () => {
  const nextOrder = buildPartnerOrder({ id: 'order-2', number: 1043 });
  const app = await openGroup('new', [NEW_ORDER, nextOrder], { [ACCEPT_ROUTE]: ACCEPTED_ORDER });
  app.network.setReplies(buildConsoleReplies({ new: [nextOrder] }));

  await app.pressFirstButton('Accept');
  await waitFor(() => expect(screen.queryByText('Order 1042')).toBeNull());
  await app.pressFirstButton('Accept');

  expect(app.network.getRequests('POST /partner/orders/order-2/accept')).toHaveLength(0);
});

test('a 409 is explained after the order has left the list', async () => {
  const message = 'This order has been cancelled.';
  const app = await openGroup('new', [NEW_ORDER], {
    [ACCEPT_ROUTE]: createErrorReply(409, message),
  });
  app.network.setReplies(buildConsoleReplies({}));

  await app.pressFirstButton('Accept');

  await screen.findByText('No new orders');
  expect(screen.getByRole('alert')).toHaveTextContent(`Order 1042 had already changed. ${message}`);
});

test('rejecting needs a reason', async () => {
  const app = await openGroup('new', [NEW_ORDER], {});

  await app.pressFirstButton('Reject');
  await app.pressFirstButton('Reject and refund');

  expect(await screen.findByText('Choose or type a reason')).toBeVisible();
  expect(app.network.getRequests(REJECT_ROUTE)).toHaveLength(0);
});

test('a 409 in the reject sheet replaces the form with the explanation', async () => {
  const app = await openGroup('new', [NEW_ORDER], {
    [REJECT_ROUTE]: createErrorReply(409, 'This order expired.'),
  });

  await app.pressFirstButton('Reject');
  await app.events.press(screen.getByRole('radio', { name: 'Too busy' }));
  await app.pressFirstButton('Reject and refund');

  expect(await screen.findByRole('alert')).toHaveTextContent(/This order expired/);
  expect(screen.queryByRole('button', { name: 'Reject and refund' })).toBeNull();
});

test('an accepted order is cancelled with a typed reason', async () => {
  const app = await openGroup('preparing', [ACCEPTED_ORDER], {
    [CANCEL_ROUTE]: buildPartnerOrder({ state: 'cancelled' }),
  });

  await app.pressFirstButton('Cancel');
  fireEvent.changeText(screen.getByLabelText('Reason'), ' The gas is out ');
  await app.pressFirstButton('Cancel and refund');

  await waitFor(() => expect(screen.queryByLabelText('Reason')).toBeNull());
  expect(app.network.getRequests(CANCEL_ROUTE)[0]!.body).toEqual({ reason: 'The gas is out' });
});

test('a wrong pickup code is cleared, with an inline error', async () => {
  const app = await openGroup('ready', [READY_ORDER], {
    [COLLECT_ROUTE]: createErrorReply(422, "That code doesn't match this order."),
  });

  await app.pressFirstButton('Enter pickup code');
  fireEvent.changeText(screen.getByLabelText('Pickup code'), '111111');

  expect(await screen.findByRole('alert')).toHaveTextContent("That code doesn't match this order.");
  expect(screen.getByLabelText('Pickup code')).toHaveDisplayValue('');
});

test('a pickup code survives a lost connection and is sent again', async () => {
  const app = await openGroup('ready', [READY_ORDER], { [COLLECT_ROUTE]: failConnection });
  await app.pressFirstButton('Enter pickup code');
  fireEvent.changeText(screen.getByLabelText('Pickup code'), '048213');
  await screen.findByRole('alert');

  app.network.setReplies({ [COLLECT_ROUTE]: buildPartnerOrder({ state: 'collected' }) });
  await app.pressFirstButton('Try again');

  await waitFor(() => expect(screen.queryByLabelText('Pickup code')).toBeNull());
  expect(app.network.getRequests(COLLECT_ROUTE)[1]!.body).toEqual({ pickupCode: '048213' });
});
