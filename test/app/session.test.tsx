import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useState } from 'react';

import { SignInGate } from '@/components/app/SignInGate';
import { Text, TextField } from '@/components/ui';
import { api, unwrapResponse } from '@/services/api/client';
import { PUBLIC_PERSISTENCE, USER_PERSISTENCE } from '@/services/api/queryPersistence';
import { useCurrentUser, useSessionStore } from '@/stores/sessionStore';

import { createFakeAdapters } from '../support/fakeAdapters';
import { createErrorReply, failConnection } from '../support/fakeNetwork';
import { advanceTime, renderApp } from '../support/render';
import { buildUser } from '../support/users';

function useText(path: string, options = {}) {
  const queryFn = () => unwrapResponse<any>(api.GET(path as never, {} as never));
  return useQuery({ queryKey: [path], queryFn, ...options }).data?.text;
}

function Overview() {
  return (
    <>
      <Text>{useCurrentUser()?.displayName ?? 'Guest'}</Text>
      <Text>{useText('/public', PUBLIC_PERSISTENCE)}</Text>
      <Text>{useText('/private', USER_PERSISTENCE)}</Text>
      <Text>{useText('/transient')}</Text>
    </>
  );
}

function NoteForm() {
  const [note, setNote] = useState('');
  return <TextField label="Note" value={note} onChangeText={setNote} />;
}

const user = buildUser();
const routes = {
  overview: Overview,
  form: () => (
    <SignInGate title="Form">
      <NoteForm />
    </SignInGate>
  ),
  'sign-in': () => <Text>Sign-in screen</Text>,
};
const replies = {
  'GET /public': { text: 'Public data' },
  'GET /private': { text: 'Private data' },
  'GET /transient': { text: 'Transient data' },
};

async function renderOverview(options = {}) {
  const app = await renderApp('/overview', { user, routes, replies, ...options });
  await screen.findByText('Private data');
  return app;
}

async function renderFormWithExpiredSession() {
  const app = await renderApp('/form', { user, routes });
  await app.events.type(screen.getByLabelText('Note'), 'Less sambal');
  app.network.setReplies({ 'GET /health': createErrorReply(401) });
  await act(() => Promise.all([api.GET('/health'), api.GET('/health')]));
  return app;
}

async function signInAs(nextUser: typeof user) {
  await act(async () => {
    useSessionStore.getState().startSession({ token: 'new-token', user: nextUser });
    router.back();
  });
  await advanceTime(100);
}

test('an offline restart keeps the user and only the queries that opted in', async () => {
  const app = await renderOverview();
  await app.restart('/overview', { isOnline: false });

  expect(await screen.findByText('Public data')).toBeVisible();
  expect(screen.getByText('Private data')).toBeVisible();
  expect(screen.getByText('Aisyah')).toBeVisible();
  expect(screen.queryByText('Transient data')).toBeNull();
});

test('saved data survives a second offline restart, after its refetch failed', async () => {
  const app = await renderOverview();
  const restartedApp = await app.restart('/overview', { isOnline: false });
  await restartedApp.restart('/overview');

  expect(await screen.findByText('Public data')).toBeVisible();
});

test("signing out clears the user's restored queries and keeps public ones", async () => {
  const app = await renderOverview();
  await app.restart('/overview', { isOnline: false });
  await screen.findByText('Private data');
  await act(async () => useSessionStore.getState().endSession());
  await advanceTime(2000);

  expect(screen.queryByText('Private data')).toBeNull();
  expect(screen.getByText('Public data')).toBeVisible();
  expect(await AsyncStorage.getItem('dulang.queryCache')).not.toContain('Private data');
  expect(await app.adapters.secureStorage.getItem('dulang.sessionToken')).toBeNull();
});

test("a guest never sees a previous user's saved queries", async () => {
  const app = await renderOverview();
  await app.adapters.secureStorage.removeItem('dulang.sessionToken');
  await app.restart('/overview', { isOnline: false });
  await advanceTime(100);

  expect(screen.getByText('Public data')).toBeVisible();
  expect(screen.queryByText('Private data')).toBeNull();
});

test("changing user clears the previous user's queries", async () => {
  const app = await renderOverview();
  app.network.setReplies({ 'GET /private': failConnection });
  const otherUser = buildUser({ id: 'user-2' });
  await act(async () => useSessionStore.getState().startSession({ token: 'b', user: otherUser }));

  await waitFor(() => expect(screen.queryByText('Private data')).toBeNull());
});

test('the saved user is refreshed from the server', async () => {
  await renderOverview({ replies: { ...replies, 'GET /me': { ...user, displayName: 'Nur' } } });

  expect(await screen.findByText('Nur')).toBeVisible();
});

test('the app starts as a guest when secure storage fails', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const adapters = createFakeAdapters();
  adapters.secureStorage.getItem.mockRejectedValue(new Error('keychain is locked'));
  await renderOverview({ adapters });

  expect(screen.getByText('Guest')).toBeVisible();
  warn.mockRestore();
});

test('several 401 responses open sign-in once', async () => {
  const app = await renderFormWithExpiredSession();
  expect(app.getPathname()).toBe('/sign-in');

  act(() => router.back());
  await act(() => api.GET('/health'));

  expect(app.getPathname()).toBe('/form');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a form is intact after a 401 and a new sign-in', async () => {
  await renderFormWithExpiredSession();
  await signInAs(user);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Less sambal');
});

test('a form is empty for a different user who signs in after a 401', async () => {
  await renderFormWithExpiredSession();
  await signInAs(buildUser({ id: 'user-2' }));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});
