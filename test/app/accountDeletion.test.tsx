import { fireEvent, screen } from '@testing-library/react-native';

import type { User } from '@/stores/sessionStore';

import { enqueuePhoto } from '../support/contributions';
import { createErrorReply, failConnection, withholdReply } from '../support/fakeNetwork';
import { advanceTime, renderApp, type RenderedApp } from '../support/render';
import { buildUser, TEST_TOKEN } from '../support/users';

const USER = buildUser();
const UNAUTHORIZED = createErrorReply(401, 'Please sign in.', 'sign_in_required');
const HOUR_MS = 3_600_000;
const SESSION_LIFETIME_MS = 30 * 24 * HOUR_MS;
const REPLIES = {
  'GET /me': USER,
  'GET /me/deletion-preview': { notices: [] },
  'POST /auth/request-code': undefined,
  'POST /contributions': failConnection,
  'DELETE /me': failConnection,
};

async function signIn(app: RenderedApp, user: User) {
  app.network.setReplies({ 'POST /auth/verify': { token: TEST_TOKEN, user }, 'GET /me': user });
  fireEvent.changeText(await screen.findByLabelText('Email'), user.email);
  await app.pressControl('Send code');
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '048213');
  await advanceTime(100);
}

/** Signs in by code, with one photo queued as `a-0.jpg`. */
async function openDeletionScreen() {
  const app = await renderApp('/delete-account', { replies: REPLIES });
  await app.pressControl(/^Sign in/);
  await signIn(app, USER);
  await enqueuePhoto(app.adapters, 'a');
  return app;
}

async function confirmDeletion(app: RenderedApp) {
  await app.pressControl('Delete my account');
  await app.pressControl('Delete');
  await advanceTime(100);
}

async function restartUnauthorized(app: RenderedApp, elapsedMs = 0) {
  jest.setSystemTime(Date.now() + elapsedMs);
  const replies = { ...REPLIES, 'GET /me': UNAUTHORIZED };
  const restartedApp = await app.restart('/privacy', { replies });
  await advanceTime(100);
  return restartedApp;
}

async function hasPhoto({ adapters }: RenderedApp, relativePath = 'a-0.jpg') {
  return (await adapters.photoStorage.getPhotoUri(relativePath)) !== null;
}

describe('queued photos are removed', () => {
  test('when the server confirms the deletion', async () => {
    const app = await openDeletionScreen();
    app.network.setReplies({ 'DELETE /me': undefined });
    await confirmDeletion(app);

    expect(await hasPhoto(app)).toBe(false);
  });

  test.each([
    ['a lost response', failConnection],
    ['a gateway timeout', createErrorReply(504)],
  ])('when a recent session is refused after %s', async (_, reply) => {
    const app = await openDeletionScreen();
    app.network.setReplies({ 'DELETE /me': reply, 'GET /me': UNAUTHORIZED });
    await confirmDeletion(app);

    expect(await hasPhoto(app)).toBe(false);
    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/account');
  });

  test('when the repeated request is refused', async () => {
    const app = await openDeletionScreen();
    app.network.setReplies({ 'GET /me': failConnection });
    await confirmDeletion(app);
    app.network.setReplies({ 'DELETE /me': UNAUTHORIZED });
    await app.pressControl('Delete');
    await advanceTime(100);

    expect(await hasPhoto(app)).toBe(false);
  });

  test('for that user only, after the app was closed during the request', async () => {
    const app = await openDeletionScreen();
    await enqueuePhoto(app.adapters, 'b', 'user-2');
    app.network.setReplies({ 'DELETE /me': withholdReply });
    await confirmDeletion(app);
    await restartUnauthorized(app);

    expect([await hasPhoto(app), await hasPhoto(app, 'b-0.jpg')]).toEqual([false, true]);
  });

  test('when the same address signs in as a new user', async () => {
    const app = await openDeletionScreen();
    await confirmDeletion(app);
    await signIn(await restartUnauthorized(app, SESSION_LIFETIME_MS), buildUser({ id: 'user-2' }));

    expect(await hasPhoto(app)).toBe(false);
  });
});

describe('queued photos are kept', () => {
  test('when a session is refused without a deletion request', async () => {
    const app = await openDeletionScreen();
    await restartUnauthorized(app);

    expect(await hasPhoto(app)).toBe(true);
  });

  test('when the first deletion request is itself refused with 401', async () => {
    const app = await openDeletionScreen();
    app.network.setReplies({ 'DELETE /me': UNAUTHORIZED });
    await confirmDeletion(app);

    expect(await hasPhoto(app)).toBe(true);
    expect(app.getPathname()).toBe('/sign-in');
  });

  test('when the session may have expired, and the same user signs in again', async () => {
    const app = await openDeletionScreen();
    await confirmDeletion(app);
    await signIn(await restartUnauthorized(app, SESSION_LIFETIME_MS), USER);

    expect(await hasPhoto(app)).toBe(true);
  });

  test('when another address signs in', async () => {
    const app = await openDeletionScreen();
    await confirmDeletion(app);
    const otherUser = buildUser({ id: 'user-2', email: 'omar@dulang.test' });
    await signIn(await restartUnauthorized(app, SESSION_LIFETIME_MS), otherUser);

    expect(await hasPhoto(app)).toBe(true);
  });

  test('when the age of the refused session is unknown', async () => {
    const app = await renderApp('/delete-account', { user: USER, replies: REPLIES });
    await enqueuePhoto(app.adapters, 'a');
    await confirmDeletion(app);
    await restartUnauthorized(app);

    expect(await hasPhoto(app)).toBe(true);
  });

  test('when the account has outlived the request, and its session is refused later', async () => {
    const app = await openDeletionScreen();
    await confirmDeletion(app);
    jest.setSystemTime(Date.now() + HOUR_MS);
    await restartUnauthorized(await app.restart('/privacy'));

    expect(await hasPhoto(app)).toBe(true);
  });

  test('when the session is refused during a sign-out', async () => {
    const firstApp = await openDeletionScreen();
    await confirmDeletion(firstApp);
    const replies = { ...REPLIES, 'POST /auth/sign-out': withholdReply };
    const app = await firstApp.restart('/account', { replies });
    await app.pressControl('Sign out');
    await app.events.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
    await restartUnauthorized(app);

    expect(await hasPhoto(app)).toBe(true);
  });
});
