import { onlineManager } from '@tanstack/react-query';

import { createApiError, NetworkError } from '@/services/api/errors';
import { shouldRetry } from '@/services/api/queryClient';

const connectionError = new NetworkError({ isTimeout: false, cause: null });

test.each([
  ['a 503', true, createApiError(503, null)],
  ['a lost connection', true, connectionError],
  ['a 404', false, createApiError(404, null)],
  ['a 429', false, createApiError(429, null)],
  ['a timeout', false, new NetworkError({ isTimeout: true, cause: null })],
])('%s is retried: %s', (_, expected, error) => {
  expect(shouldRetry(0, error)).toBe(expected);
});

test('a query is retried at most twice', () => {
  expect(shouldRetry(2, connectionError)).toBe(false);
});

test('nothing is retried while offline', () => {
  onlineManager.setOnline(false);

  expect(shouldRetry(0, connectionError)).toBe(false);
});
