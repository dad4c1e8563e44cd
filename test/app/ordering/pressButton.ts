import { screen } from '@testing-library/react-native';

import type { renderApp } from '../../support/render';

export async function pressButton(
  app: Pick<Awaited<ReturnType<typeof renderApp>>, 'events'>,
  name: string | RegExp
) {
  await app.events.press(await screen.findByRole('button', { name }));
}
