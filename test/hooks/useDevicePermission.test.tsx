import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { AdaptersProvider } from '@/adapters/adapters';
import type { PermissionState } from '@/adapters/permission/permission';
import { useDevicePermission } from '@/hooks/useDevicePermission';

import { changeAppState } from '../support/changeAppState';
import { createFakeAdapters } from '../support/fakeAdapters';

async function renderPermission(initialState: PermissionState) {
  const adapters = createFakeAdapters();
  adapters.camera.setPermission(initialState);
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const { result } = renderHook(
    () => ({ first: useDevicePermission('camera'), second: useDevicePermission('camera') }),
    {
      wrapper: ({ children }: PropsWithChildren) => (
        <QueryClientProvider client={queryClient}>
          <AdaptersProvider adapters={adapters}>{children}</AdaptersProvider>
        </QueryClientProvider>
      ),
    }
  );
  await waitFor(() => expect(result.current.first.state).toBe(initialState));
  return { result, camera: adapters.camera };
}

afterEach(() => onlineManager.setOnline(true));

test('does not prompt until a request is made', async () => {
  const { camera } = await renderPermission('undetermined');

  expect(camera.requestPermission).not.toHaveBeenCalled();
});

test("shares a request's result with every caller", async () => {
  const { result } = await renderPermission('undetermined');

  await act(() => result.current.first.request());

  await waitFor(() => expect(result.current.second.state).toBe('granted'));
});

test('rechecks when the app returns from Settings', async () => {
  const { result, camera } = await renderPermission('blocked');

  camera.setPermission('granted');
  await changeAppState('active');

  await waitFor(() => expect(result.current.first.state).toBe('granted'));
});

test('checks while offline', async () => {
  onlineManager.setOnline(false);

  const { result } = await renderPermission('granted');

  expect(result.current.first.state).toBe('granted');
});
