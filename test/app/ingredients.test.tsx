import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorReply } from '../support/fakeNetwork';
import { buildIngredientFlag } from '../support/products';
import { renderApp } from '../support/render';

const CHECK_ROUTE = 'POST /ingredients/check';
const FLAGGED = { flags: [buildIngredientFlag()], isRecognized: true };

const getField = () => screen.getByLabelText('Ingredients or E number');

async function submitText(text: string, reply: object, isOnline = true) {
  const app = await renderApp('/ingredients', { replies: { [CHECK_ROUTE]: reply }, isOnline });
  fireEvent.changeText(getField(), text);
  await app.events.press(screen.getByRole('button', { name: 'Check' }));
  return app;
}

test('shows flags with their caveat, and marks the trimmed text', async () => {
  const app = await submitText('  Sugar, gelatine\n', FLAGGED);
  expect(await screen.findByText('It can come from pigs.')).toBeOnTheScreen();
  expect(screen.getByText(/No one has reviewed this check/)).toBeOnTheScreen();
  expect(screen.getByText('gelatine')).toBeOnTheScreen();
  expect(app.network.getRequests(CHECK_ROUTE)[0]?.body).toEqual({ text: 'Sugar, gelatine' });
});

test('says that no flags does not mean Halal', async () => {
  await submitText('Salt', { flags: [], isRecognized: true });
  expect(await screen.findByText('Nothing was flagged.')).toBeOnTheScreen();
  expect(screen.getByText('This does not mean that the product is Halal.')).toBeOnTheScreen();
});

test('does not report an unrecognized list as free of flags', async () => {
  await submitText('Ruisjauho', { flags: [], isRecognized: false });
  expect(await screen.findByText('This list could not be checked.')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing was flagged.')).toBeNull();
});

test('shows both the flags and the warning for a partly recognized list', async () => {
  await submitText('Sucre, gelatine', { ...FLAGGED, isRecognized: false });
  expect(await screen.findByText('Part of this list could not be checked.')).toBeOnTheScreen();
  expect(screen.getByText('It can come from pigs.')).toBeOnTheScreen();
});

test('hides the result when the text is edited', async () => {
  await submitText('Salt', { flags: [], isRecognized: true });
  await screen.findByText('Nothing was flagged.');
  fireEvent.changeText(getField(), 'Salt, lard');
  expect(screen.queryByText('Nothing was flagged.')).toBeNull();
});

test.each([
  ['blank', '  ', /Type or paste the ingredients first/],
  ['oversized', 'a'.repeat(10_001), /This is too long/],
])('rejects %s text without a request', async (_, text, name) => {
  const app = await submitText(text, FLAGGED);
  expect(await screen.findByRole('alert', { name })).toBeOnTheScreen();
  expect(app.network.getRequests(CHECK_ROUTE)).toHaveLength(0);
});

test('retries the same text after a server error', async () => {
  const app = await submitText('Sugar, gelatine', createErrorReply(503, 'Dulang is busy.'));
  await screen.findByText('Dulang is busy.');
  app.network.setReplies({ [CHECK_ROUTE]: FLAGGED });
  await app.events.press(screen.getByRole('button', { name: 'Check' }));
  expect(await screen.findByText('It can come from pigs.')).toBeOnTheScreen();
});

test('completes a check submitted offline after reconnecting', async () => {
  const app = await submitText('Sugar, gelatine', FLAGGED, false);
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  await app.setOnline(true);
  expect(await screen.findByText('It can come from pigs.')).toBeOnTheScreen();
});
