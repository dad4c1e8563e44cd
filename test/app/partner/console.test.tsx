import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { createErrorReply, failConnection, type Replies } from '../../support/fakeNetwork';
import { sendLiveEvent } from '../../support/fakeWebSocket';
import { buildConsoleReplies, buildPartnerOrder, PARTNER } from '../../support/partner';
import { advanceTime, renderApp } from '../../support/render';
import { buildRestaurant } from '../../support/restaurants';
import { buildUser } from '../../support/users';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const FIRST_ORDER = buildPartnerOrder();
const SECOND_ORDER = buildPartnerOrder({ id: 'order-2', number: 1043 });

async function openConsole(replies: Replies = buildConsoleReplies({ new: [FIRST_ORDER] })) {
  const app = await renderApp('/partner', { user: PARTNER, replies });
  await screen.findByRole('switch', { name: 'Accepting orders' });
  return app;
}

test('a customer cannot open the console', async () => {
  await renderApp('/partner', { user: buildUser() });

  expect(await screen.findByText("You don't have access")).toBeVisible();
});

test('the console keeps the screen awake', async () => {
  await openConsole();

  expect(useKeepAwake).toHaveBeenCalled();
});

test("today's count and takings are shown", async () => {
  await openConsole(buildConsoleReplies({}, { todayOrderCount: 12, todayTakingsCents: 18_450 }));

  expect(await screen.findByText('12 orders today')).toBeVisible();
  expect(screen.getByText('S$184.50')).toBeVisible();
});

test("the countdown follows the server's clock, not the device's", async () => {
  const serverTime = '2027-01-04T04:15:30Z';
  await openConsole(buildConsoleReplies({ new: [FIRST_ORDER] }, { serverTime }));

  expect(await screen.findByText('3 min to accept')).toBeVisible();
});

test('the countdown reaches "Expired" between two polls', async () => {
  const serverTime = '2027-01-04T04:18:55Z';
  await openConsole(buildConsoleReplies({ new: [FIRST_ORDER] }, { serverTime }));
  await screen.findByText(/^\d sec to accept$/);

  await advanceTime(6000);

  expect(screen.getByText('Expired')).toBeVisible();
});

test('orders that are waiting on first load do not vibrate', async () => {
  const { adapters } = await openConsole();
  await screen.findByText('Order 1042');

  await advanceTime(10_000);

  expect(adapters.haptics.playAlert).not.toHaveBeenCalled();
});

test('a live event shows a new order and vibrates, also when the count is unchanged', async () => {
  const { adapters, network } = await openConsole();
  await screen.findByText('Order 1042');

  network.setReplies(buildConsoleReplies({ new: [SECOND_ORDER] }));
  await sendLiveEvent({ type: 'order', id: SECOND_ORDER.id });

  expect(await screen.findByText('Order 1043')).toBeVisible();
  expect(adapters.haptics.playAlert).toHaveBeenCalledTimes(1);
});

test('polling finds a new order while another tab is open', async () => {
  const { adapters, events, network } = await openConsole(buildConsoleReplies({}));
  await events.press(screen.getByRole('tab', { name: 'Ready' }));

  network.setReplies(buildConsoleReplies({ new: [FIRST_ORDER] }));
  await advanceTime(10_100);

  expect(await screen.findByRole('button', { name: 'View 1 new order' })).toBeVisible();
  expect(adapters.haptics.playAlert).toHaveBeenCalledTimes(1);
});

test('offline, the orders stay under a warning that some may be missing', async () => {
  const { setOnline } = await openConsole();
  await screen.findByText('Order 1042');

  await setOnline(false);

  expect(screen.getByRole('alert')).toHaveTextContent(/You're offline.*missing new orders/);
  expect(screen.getByText('Order 1042')).toBeVisible();
});

test('a failed poll warns although the device is online', async () => {
  const { network } = await openConsole();
  await screen.findByText('Order 1042');

  network.setReplies({ 'GET /partner/orders': createErrorReply(500) });
  await advanceTime(10_100);

  expect(await screen.findByRole('alert')).toHaveTextContent(/We can't check for orders/);
});

test('an overdue order is flagged on its card and counted above the list', async () => {
  const ready = [buildPartnerOrder({ state: 'ready', isOverdue: true })];
  const { events } = await openConsole(buildConsoleReplies({ ready }, { overdueCount: 1 }));

  await events.press(await screen.findByRole('tab', { name: 'Ready 1' }));

  expect(await screen.findByText('Overdue')).toBeVisible();
  expect(screen.getByText('1 overdue order, listed last.')).toBeVisible();
});

test('a pause that fails leaves the switch on and says why', async () => {
  const { events, network } = await openConsole();
  network.setReplies({ 'PUT /partner/restaurant/accepting-orders': failConnection });

  await events.press(screen.getByRole('switch', { name: 'Accepting orders' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/We can't reach Dulang/);
  expect(screen.getByRole('switch', { name: 'Accepting orders' })).toBeChecked();
});

test('a partner without hours is told that nobody can order', async () => {
  await openConsole({
    ...buildConsoleReplies({}),
    'GET /partner/restaurant': buildRestaurant({ hours: null }),
  });

  expect(screen.getByRole('button', { name: 'Add hours' })).toBeVisible();
});
