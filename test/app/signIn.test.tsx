import { fireEvent, screen } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/sessionStore';

import { createErrorReply, failConnection, withholdReply } from '../support/fakeNetwork';
import { advanceTime, renderApp } from '../support/render';
import { buildUser } from '../support/users';

const user = buildUser();

// Node's AbortSignal.timeout ignores Jest's fake timers.
jest.spyOn(AbortSignal, 'timeout').mockImplementation((timeoutMs) => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), timeoutMs);
  return controller.signal;
});

async function submitEmail(email, replies = {}) {
  const app = await renderApp('/sign-in', {
    replies: {
      'POST /auth/request-code': undefined,
      'POST /auth/verify': { token: 'token', user },
      'GET /me': () => useSessionStore.getState().user,
      ...replies,
    },
  });
  await app.events.type(screen.getByLabelText('Email'), email);
  await app.events.press(screen.getByRole('button', { name: 'Send code' }));
  return app;
}

async function submitCode(code, replies = {}) {
  const app = await submitEmail('aisyah@example.com', replies);
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
  await advanceTime(100);
  return app;
}

test('an invalid address is refused without a request', async () => {
  const app = await submitEmail('aisyah');

  expect(await screen.findByText('Enter a valid email address')).toBeVisible();
  expect(app.network.getRequests('POST /auth/request-code')).toEqual([]);
});

test.each([
  ['an SMTP failure', createErrorReply(503, "We couldn't send the email."), /couldn't send/],
  ['an unreachable server', failConnection, /can't reach Dulang/],
  ['a timeout', withholdReply, /taking too long/],
])('%s shows a retry message', async (_, reply, expectedMessage) => {
  await submitEmail('aisyah@example.com', { 'POST /auth/request-code': reply });
  await advanceTime(10_000);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('a pasted code is sent as soon as it is complete', async () => {
  const app = await submitCode('048 213');

  expect(app.network.getRequests('POST /auth/verify').map(({ body }) => body)).toEqual([
    { email: 'aisyah@example.com', code: '048213' },
  ]);
});

test('a returning user goes back to the previous screen', async () => {
  const app = await submitCode('048213');

  expect(app.getPathname()).toBe('/');
});

test('a new user is asked for a name', async () => {
  const newUser = buildUser({ displayName: null });

  await submitCode('048213', { 'POST /auth/verify': { token: 'token', user: newUser } });

  expect(screen.getByText('What should we call you?')).toBeVisible();
});

test('a wrong code is cleared and explained', async () => {
  await submitCode('000000', { 'POST /auth/verify': createErrorReply(422, 'Wrong code') });

  expect(screen.getByText('Wrong code')).toBeVisible();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('a code is kept for a retry after a lost connection', async () => {
  const app = await submitCode('048213', { 'POST /auth/verify': failConnection });

  await app.events.press(screen.getByRole('button', { name: 'Try again' }));

  expect(app.network.getRequests('POST /auth/verify')[1].body.code).toBe('048213');
});

test('resending is possible only after 30 seconds', async () => {
  await submitEmail('aisyah@example.com');
  expect(await screen.findByRole('button', { name: 'Resend code in 30 s' })).toBeDisabled();

  await advanceTime(30_000);

  expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});
