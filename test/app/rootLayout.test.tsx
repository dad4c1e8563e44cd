import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Text } from '@/components/ui';

import { renderApp, renderComponent } from '../support/render';

test('a screen opened by a deep link goes back to Home', async () => {
  const app = await renderComponent(<Text>Detail</Text>);
  act(() => router.back());

  expect(app.getPathname()).toBe('/');
});

test('an unknown link offers a way to Home', async () => {
  const app = await renderApp('/no-such-screen');
  await app.events.press(screen.getByRole('button', { name: 'Go to Home' }));

  expect(app.getPathname()).toBe('/');
});

test('a screen that crashed can be retried', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  const app = await renderComponent(<FailingScreen />);
  shouldThrow = false;
  await app.events.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeVisible();
  logError.mockRestore();
});
