import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';

test('a value is returned only after it stops changing', () => {
  jest.useFakeTimers();
  const { result, rerender } = renderHook(useDebouncedValue<string>, { initialProps: '' });
  for (const value of ['na', 'nasi']) {
    rerender(value);
    act(() => jest.advanceTimersByTime(200));
  }
  expect(result.current).toBe('');

  act(() => jest.advanceTimersByTime(50));
  expect(result.current).toBe('nasi');
});
