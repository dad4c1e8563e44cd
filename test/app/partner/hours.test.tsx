import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { failConnection } from '../../support/fakeNetwork';
import { PARTNER } from '../../support/partner';
import { renderApp } from '../../support/render';
import { buildRestaurant } from '../../support/restaurants';

async function closeMonday() {
  const app = await renderApp('/partner/hours', {
    user: PARTNER,
    replies: {
      'GET /partner/restaurant': buildRestaurant(),
      'PUT /partner/restaurant/hours': failConnection,
    },
  });
  await app.pressControl(/^Monday/);
  await app.events.press(screen.getByRole('radio', { name: 'Closed' }));
  return app;
}

test('a failed save keeps the edited hours', async () => {
  const { events } = await closeMonday();

  await events.press(screen.getByRole('button', { name: 'Save hours' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/We can't reach Dulang/);
  expect(screen.getByRole('button', { name: 'Monday, Closed' })).toBeVisible();
});

test('leaving with edited hours asks first', async () => {
  await closeMonday();

  await act(async () => router.back());

  expect(await screen.findByText('Discard changes?')).toBeVisible();
});
