import { act, fireEvent, screen } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { Button, Screen } from '@/components/ui';

function renderRoute(element: ReactElement) {
  renderRouter({ _layout: () => <Stack />, index: () => element });
}

test('sets the title of the native header', () => {
  renderRoute(<Screen title="Checkout" />);

  expect(screen.UNSAFE_getByProps({ title: 'Checkout', hidden: false })).toBeDefined();
});

test('renders the footer', () => {
  renderRoute(<Screen footer={<Button label="Pay" onPress={jest.fn()} />} />);

  expect(screen.getByRole('button', { name: 'Pay' })).toBeOnTheScreen();
});

test('pull to refresh stops when the refresh fails', async () => {
  let rejectRefresh = (_error: Error) => {};
  const onRefresh = () => new Promise((_resolve, reject) => (rejectRefresh = reject));
  renderRoute(<Screen onRefresh={onRefresh} />);
  const getControl = () => screen.UNSAFE_getByType(RefreshControl);

  fireEvent(getControl(), 'refresh');
  expect(getControl().props.refreshing).toBe(true);

  await act(async () => rejectRefresh(new Error('Network request failed')));
  expect(getControl().props.refreshing).toBe(false);
});
