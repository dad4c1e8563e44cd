import { screen } from '@testing-library/react-native';

import { useUploadQueueStore } from '@/stores/uploadQueueStore';

import {
  buildContribution,
  createContributionServer,
  enqueuePhoto,
} from '../support/contributions';
import { createFakeAdapters } from '../support/fakeAdapters';
import { createErrorReply, createPage } from '../support/fakeNetwork';
import { BARCODE } from '../support/products';
import { advanceTime, renderApp } from '../support/render';
import { buildUser } from '../support/users';

function openList(overrides = {}) {
  return renderApp('/contributions', {
    user: buildUser(),
    replies: { 'GET /contributions': createPage([buildContribution(overrides)]) },
  });
}

async function confirmDeletion(app) {
  await app.pressControl('Delete');
  await app.events.press(screen.getByRole('button', { name: 'Delete photos' }));
}

test.each([
  ['uploaded', 'Uploaded', true],
  ['in_review', 'In review', false],
  ['accepted', 'Photos accepted', false],
  ['rejected', 'Not accepted', false],
])('state %s reads "%s", and is deletable: %s', async (state, label, isDeletable) => {
  await openList({ state });

  expect(await screen.findByText(label)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Delete' }) !== null).toBe(isDeletable);
});

test("a rejection shows the reviewer's note and leads to a new contribution", async () => {
  const app = await openList({ state: 'rejected', reviewerNote: 'Too blurred.' });
  expect(await screen.findByText('Too blurred.')).toBeVisible();

  await app.events.press(screen.getByRole('button', { name: 'Send new photos' }));

  expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue(BARCODE);
});

test('the list is shown after an offline restart', async () => {
  const app = await openList();
  await screen.findByText('Uploaded');

  await app.restart('/contributions', { isOnline: false });

  expect(await screen.findByText('Uploaded')).toBeVisible();
  expect(screen.getByText("You're offline.")).toBeVisible();
});

test('a refused deletion shows why, and the true state', async () => {
  const app = await openList();
  await screen.findByText('Uploaded');
  app.network.setReplies({
    'DELETE /contributions/a': createErrorReply(409, 'Our team has opened these.'),
    'GET /contributions': createPage([buildContribution({ state: 'in_review' })]),
  });

  await confirmDeletion(app);

  expect(await screen.findByText('Our team has opened these.')).toBeVisible();
  expect(await screen.findByText('In review')).toBeVisible();
});

test('an uploaded contribution that is deleted offline leaves the server on reconnecting', async () => {
  const server = createContributionServer(['a']);
  server.states.set('a', 'uploaded');
  const app = await renderApp('/contributions', { user: buildUser(), replies: server.replies });
  await screen.findByText('Uploaded');
  await app.setOnline(false);

  await confirmDeletion(app);
  expect(await screen.findByText('No contributions yet')).toBeVisible();
  await app.setOnline(true);
  await advanceTime(100);

  expect(server.states.size).toBe(0);
});

test("deleting an account removes its queued photos, and no other user's", async () => {
  const adapters = createFakeAdapters();
  await enqueuePhoto(adapters, 'a');
  await enqueuePhoto(adapters, 'b', 'user-2');
  const app = await renderApp('/delete-account', {
    user: buildUser(),
    adapters,
    routes: { '(tabs)/account': () => null },
    replies: {
      'POST /contributions': createErrorReply(503),
      'GET /me/deletion-preview': { notices: [] },
      'DELETE /me': undefined,
    },
  });

  await advanceTime(100);
  await app.events.press(screen.getByRole('button', { name: 'Delete my account' }));
  await app.events.press(screen.getByRole('button', { name: 'Delete' }));
  await advanceTime(100);

  expect(useUploadQueueStore.getState().uploads.map(({ id }) => id)).toEqual(['b']);
  expect(adapters.photoStorage.deletePhoto.mock.calls).toEqual([['a-0.jpg']]);
});
