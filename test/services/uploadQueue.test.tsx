import { act, screen } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/sessionStore';

import { changeAppState } from '../support/changeAppState';
import { createContributionServer, enqueuePhoto } from '../support/contributions';
import { createFakeAdapters } from '../support/fakeAdapters';
import { createErrorReply, failConnection, withholdReply } from '../support/fakeNetwork';
import { advanceTime, renderApp } from '../support/render';
import { buildUser } from '../support/users';

const UPLOAD_A = 'POST /contributions/a/photos';

/** Opens My contributions offline, with `ids` queued. */
async function openQueue(ids = ['a'], replies = {}) {
  const server = createContributionServer(ids);
  const adapters = createFakeAdapters();
  for (const id of ids) await enqueuePhoto(adapters, id);
  const app = await renderApp('/contributions', {
    user: buildUser(),
    adapters,
    isOnline: false,
    replies: { ...server.replies, ...replies },
  });
  return { ...app, server };
}

async function reconnect(app) {
  await app.setOnline(true);
  await advanceTime(100);
}

async function deleteContribution(app) {
  await app.pressControl('Delete');
  await app.events.press(screen.getByRole('button', { name: 'Delete photos' }));
  await advanceTime(100);
}

async function startSession(user) {
  await act(async () => useSessionStore.getState().startSession({ token: 'new-token', user }));
  await advanceTime(100);
}

test('a queued contribution uploads on reconnecting, and its file is removed', async () => {
  const app = await openQueue();
  expect(await screen.findByText('Waiting to upload')).toBeVisible();

  await reconnect(app);

  expect(await screen.findByText('Uploaded')).toBeVisible();
  expect(app.network.getRequests(UPLOAD_A)[0].body.getAll('labels')).toEqual(['front']);
  expect(await app.adapters.photoStorage.getPhotoUri('a-0.jpg')).toBeNull();
});

test('the queue uploads after a restart, on any screen', async () => {
  const app = await openQueue();

  await app.restart('/privacy', { isOnline: true });
  await advanceTime(100);

  expect(app.server.states.get('a')).toBe('uploaded');
});

test('a missing file fails its own contribution, and the next one uploads', async () => {
  const app = await openQueue(['a', 'b']);
  await app.adapters.photoStorage.deletePhoto('a-0.jpg');

  await reconnect(app);

  expect(await screen.findByText(/A photo is no longer on this phone/)).toBeVisible();
  expect(app.network.getRequests(UPLOAD_A)).toEqual([]);
  expect(app.server.states.get('b')).toBe('uploaded');
});

test.each([413, 422])('a %d fails that contribution alone, without retries', async (status) => {
  const app = await openQueue(['a', 'b'], {
    [UPLOAD_A]: createErrorReply(status, 'That photo was refused.'),
  });

  await reconnect(app);
  await advanceTime(60_000);

  expect(screen.getByText('Upload failed')).toBeVisible();
  expect(screen.getByText('That photo was refused.')).toBeVisible();
  expect(app.network.getRequests(UPLOAD_A)).toHaveLength(1);
  expect(app.server.states.get('b')).toBe('uploaded');
});

test('Retry uploads a failed contribution', async () => {
  const app = await openQueue(['a'], { [UPLOAD_A]: createErrorReply(422) });
  await reconnect(app);
  app.network.setReplies(app.server.replies);

  await app.pressControl('Retry');

  expect(await screen.findByText('Uploaded')).toBeVisible();
});

test.each([
  ['a 429', createErrorReply(429)],
  ['a 503', createErrorReply(503)],
  ['a lost connection', failConnection],
])('%s is retried after 5, 10 and 20 seconds', async (_name, reply) => {
  const app = await openQueue(['a'], { [UPLOAD_A]: reply });
  await reconnect(app);

  const attemptCounts = [];
  for (const delayMs of [4000, 1000, 9000, 1000, 19_000, 1000]) {
    await advanceTime(delayMs);
    attemptCounts.push(app.network.getRequests(UPLOAD_A).length);
  }

  expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4]);
});

test('a contribution in backoff does not block the next one', async () => {
  const app = await openQueue(['a', 'b'], { [UPLOAD_A]: failConnection });

  await reconnect(app);

  expect(app.server.states.get('b')).toBe('uploaded');
});

test('returning to the foreground ends the backoff', async () => {
  const app = await openQueue(['a'], { [UPLOAD_A]: createErrorReply(503) });
  await reconnect(app);
  app.network.setReplies(app.server.replies);

  await changeAppState('background');
  await changeAppState('active');
  await advanceTime(100);

  expect(app.server.states.get('a')).toBe('uploaded');
});

test('a 401 pauses the queue until the same user signs in', async () => {
  const app = await openQueue(['a', 'b'], { 'POST /contributions': createErrorReply(401) });
  await reconnect(app);
  await advanceTime(60_000);
  expect(app.network.getRequests('POST /contributions')).toHaveLength(1);

  app.network.setReplies(app.server.replies);
  await startSession(buildUser());

  expect([...app.server.states.values()]).toEqual(['uploaded', 'uploaded']);
});

test("another user neither sees nor sends the first user's queue", async () => {
  const app = await openQueue();

  await startSession(buildUser({ id: 'user-2' }));
  await reconnect(app);

  expect(await screen.findByText('No contributions yet')).toBeVisible();
  expect(app.network.getRequests('POST /contributions')).toEqual([]);
});

describe('after a lost response', () => {
  async function loseUploadResponse() {
    const app = await openQueue();
    app.network.setReplies({
      [UPLOAD_A]: () => {
        app.server.states.set('a', 'uploaded');
        failConnection();
      },
    });
    await reconnect(app);
    return app;
  }

  test('the retry does not send the photos again', async () => {
    const app = await loseUploadResponse();

    await advanceTime(5000);

    expect(screen.getAllByText('Uploaded')).toHaveLength(1);
    expect(app.network.getRequests(UPLOAD_A)).toHaveLength(1);
  });

  test('an offline deletion reaches the server after a restart', async () => {
    const app = await loseUploadResponse();
    await app.setOnline(false);
    await deleteContribution(app);

    await app.restart('/contributions', { isOnline: true });

    expect(await screen.findByText('No contributions yet')).toBeVisible();
    await advanceTime(100);
    expect(app.server.states.size).toBe(0);
  });
});

test('deleting during an upload aborts it and leaves nothing anywhere', async () => {
  const app = await openQueue(['a'], { [UPLOAD_A]: withholdReply });
  await reconnect(app);
  expect(screen.getByText('Uploading')).toBeVisible();

  await deleteContribution(app);

  expect(app.network.getRequests(UPLOAD_A)[0].signal.aborted).toBe(true);
  expect(app.server.states.size).toBe(0);
  expect(await app.adapters.photoStorage.getPhotoUri('a-0.jpg')).toBeNull();
});

test('a deletion waits for the draft that is being created', async () => {
  const app = await openQueue();
  const createDraft = app.server.replies['POST /contributions'] as Function;
  app.network.setReplies({
    'POST /contributions': (request) =>
      new Promise((resolve) => setTimeout(() => resolve(createDraft(request)), 5000)),
  });
  await reconnect(app);

  await deleteContribution(app);
  await advanceTime(5000);

  expect(app.server.states.size).toBe(0);
  expect(app.network.getRequests(UPLOAD_A)).toEqual([]);
});
