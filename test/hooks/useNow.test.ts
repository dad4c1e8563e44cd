import { act, renderHook } from '@testing-library/react-native';

import { useNow } from '@/hooks/useNow';

test('the time is updated at each interval', () => {
  jest.useFakeTimers({ now: 0 });
  const { result } = renderHook(() => useNow(1000));
  act(() => jest.advanceTimersByTime(2500));

  expect(result.current).toBe(2000);
});
