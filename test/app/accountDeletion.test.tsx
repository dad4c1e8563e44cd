import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useSessionStore } from '@/stores/sessionStore';
import { useUploadQueueStore } from '@/stores/uploadQueueStore';

import { enqueuePhoto } from '../support/contributions';
import {
  createErrorReply,
  failConnection,
  withholdReply,
  type Replies,
} from '../support/fakeNetwork';
import { advanceTime, renderApp, type RenderedApp } from '../support/render';
import { buildUser } from '../support/users';

const CONFIRMATION = 'Your account was deleted';
const ACCOUNT_DELETED = createErrorReply(401, 'Your account was deleted.', 'account_deleted');
const SIGN_IN_REQUIRED = createErrorReply(401, 'Please sign in.', 'sign_in_required');
const REPLIES = {
  'GET /me/deletion-preview': { notices: [] },
  'POST /contributions': failConnection,
};

/** Opens `url` signed in, with one photo queued as `a-0.jpg`. */
async function renderWithQueuedPhoto(url: string) {
  const app = await renderApp(url, { user: buildUser(), replies: REPLIES });
  await act(() => enqueuePhoto(app.adapters, 'a'));
  return app;
}

async function confirmDeletion(replies: Replies) {
  const app = await renderWithQueuedPhoto('/delete-account');
  app.network.setReplies(replies);
  await app.pressControl('Delete my account');
  await app.pressControl('Delete');
  await advanceTime(100);
  return app;
}

async function restartApp(app: RenderedApp, url: string, replies: Replies) {
  const restartedApp = await app.restart(url, { replies: { ...REPLIES, ...replies } });
  await advanceTime(100);
  return restartedApp;
}

async function hasPhoto({ adapters }: RenderedApp, relativePath = 'a-0.jpg') {
  return (await adapters.photoStorage.getPhotoUri(relativePath)) !== null;
}

function countConfirmations() {
  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibility).mock;
  return calls.filter(([message]) => message === CONFIRMATION).length;
}

async function expectDeletionHandled(app: RenderedApp) {
  expect(await hasPhoto(app)).toBe(false);
  expect(useSessionStore.getState()).toMatchObject({ token: null, expiredUser: null });
  expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
  expect(countConfirmations()).toBe(1);
}

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

describe('a deletion on this device', () => {
  test.each([
    ['a 204', undefined],
    ['a lost response', failConnection],
    ['a gateway timeout', createErrorReply(504)],
    ['an account_deleted response', ACCOUNT_DELETED],
  ])('removes the queued photos and opens Account after %s', async (_, reply) => {
    const app = await confirmDeletion({ 'DELETE /me': reply, 'GET /me': ACCOUNT_DELETED });

    await expectDeletionHandled(app);
    expect(app.getPathname()).toBe('/account');
  });

  test('is completed after the app was closed during the request', async () => {
    const app = await confirmDeletion({ 'DELETE /me': withholdReply });
    await restartApp(app, '/privacy', { 'GET /me': ACCOUNT_DELETED });

    await expectDeletionHandled(app);
  });

  test('keeps the photos and the session if the request never arrived', async () => {
    const app = await confirmDeletion({ 'DELETE /me': failConnection });

    expect(await hasPhoto(app)).toBe(true);
    expect(useSessionStore.getState().token).not.toBeNull();
    expect(countConfirmations()).toBe(0);
  });

  test('keeps the photos and asks to sign in after sign_in_required', async () => {
    const app = await confirmDeletion({
      'DELETE /me': failConnection,
      'GET /me': SIGN_IN_REQUIRED,
    });

    expect(await hasPhoto(app)).toBe(true);
    expect(app.getPathname()).toBe('/sign-in');
    expect(countConfirmations()).toBe(0);
  });
});

describe('a deletion on another device', () => {
  const replies = { 'GET /me': ACCOUNT_DELETED, 'POST /contributions': ACCOUNT_DELETED };

  test('is reported once for concurrent requests, on the open screen', async () => {
    const app = await restartApp(await renderWithQueuedPhoto('/privacy'), '/privacy', replies);

    await expectDeletionHandled(app);
    expect(app.getPathname()).toBe('/privacy');
  });

  test('is not reported again after a restart', async () => {
    const app = await restartApp(await renderWithQueuedPhoto('/privacy'), '/privacy', replies);
    await restartApp(app, '/privacy', replies);

    expect(countConfirmations()).toBe(1);
  });

  test('is detected by the upload queue', async () => {
    const app = await renderWithQueuedPhoto('/privacy');
    app.network.setReplies({ 'POST /contributions': ACCOUNT_DELETED });
    await advanceTime(5100);

    await expectDeletionHandled(app);
    expect(useUploadQueueStore.getState().uploads).toEqual([]);
  });

  test("keeps another user's queued photos", async () => {
    const app = await renderWithQueuedPhoto('/privacy');
    await act(() => enqueuePhoto(app.adapters, 'b', 'user-2'));
    await restartApp(app, '/privacy', replies);

    expect([await hasPhoto(app), await hasPhoto(app, 'b-0.jpg')]).toEqual([false, true]);
  });
});
