import { subscribeToLiveEvents } from '@/services/liveUpdates';

import { FakeWebSocket, sendLiveEvent } from '../support/fakeWebSocket';

let unsubscribe: () => void;

function getSocket() {
  return FakeWebSocket.instances.at(-1)!;
}

function measureReconnectDelay() {
  const closedAt = Date.now();
  getSocket().onclose?.({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  unsubscribe = subscribeToLiveEvents('token-1', jest.fn());
});

afterEach(() => {
  unsubscribe();
  jest.mocked(Math.random).mockRestore();
});

test('the token is sent as the first message, not in the URL', () => {
  getSocket().onopen?.();
  expect(getSocket().url).toBe('wss://api.dulang.test/events');
  expect(getSocket().send).toHaveBeenCalledWith('{"token":"token-1"}');
});

test('listeners share one socket', async () => {
  const listener = jest.fn();
  const unsubscribeSecond = subscribeToLiveEvents('token-1', listener);
  await sendLiveEvent({ type: 'ready' });
  unsubscribeSecond();

  expect(listener).toHaveBeenCalledWith({ type: 'ready' });
  expect(FakeWebSocket.instances).toHaveLength(1);
  expect(getSocket().close).not.toHaveBeenCalled();
});

test('the reconnection delay doubles up to 30 seconds', () => {
  const delays = Array.from({ length: 7 }, measureReconnectDelay);
  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a message resets the reconnection delay', () => {
  measureReconnectDelay();
  getSocket().onmessage?.({ data: '{"type":"ready"}' });
  expect(measureReconnectDelay()).toBe(1000);
});

test('a refused token is not retried', () => {
  getSocket().onclose?.({ code: 4401 });
  jest.advanceTimersByTime(60_000);
  expect(FakeWebSocket.instances).toHaveLength(1);
});
