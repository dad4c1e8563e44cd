import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions, useIsHydrated } from '@/stores/persistence';

async function createCounterStore(version: number) {
  const options = createPersistOptions({
    name: 'counter',
    version,
    partialize: ({ count }: { count: number }) => ({ count }),
  });
  const store = create(persist(() => ({ count: 0 }), options));
  const { result } = renderHook(() => useIsHydrated(store));
  await waitFor(() => expect(result.current).toBe(true));
  return store;
}

test('state is restored in the same format version', async () => {
  (await createCounterStore(1)).setState({ count: 3 });

  expect((await createCounterStore(1)).getState().count).toBe(3);
});

test('state from another format version is discarded', async () => {
  (await createCounterStore(1)).setState({ count: 3 });

  expect((await createCounterStore(2)).getState().count).toBe(0);
});

test('a store with unreadable state still finishes hydrating', async () => {
  await AsyncStorage.setItem('dulang.counter', '{"state":');

  expect((await createCounterStore(1)).getState().count).toBe(0);
});
