import { useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { Text } from '@/components/ui';
import { queryClient } from '@/services/api/queryClient';
import { fetchCurrentUser } from '@/services/account';

import { createErrorReply, withholdReply } from '../../support/fakeNetwork';
import { renderComponent } from '../../support/render';
import { buildUser } from '../../support/users';

function Profile() {
  const query = useQuery({
    queryKey: ['profile'],
    queryFn: ({ signal }) => fetchCurrentUser(signal),
  });
  return <QueryBoundary query={query}>{(user) => <Text>{user.displayName}</Text>}</QueryBoundary>;
}

function renderProfile(reply: object, isOnline = true) {
  return renderComponent(<Profile />, { replies: { 'GET /me': reply }, isOnline });
}

async function refetchWith(reply: object) {
  const app = await renderProfile(buildUser());
  await screen.findByText('Aisyah');
  app.network.setReplies({ 'GET /me': reply });
  await act(() => queryClient.invalidateQueries());
}

test('a skeleton is shown while loading', async () => {
  await renderProfile(withholdReply);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a failed query can be retried', async () => {
  const app = await renderProfile(createErrorReply(500));
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  app.network.setReplies({ 'GET /me': buildUser() });
  await app.events.press(retryButton);

  expect(await screen.findByText('Aisyah')).toBeVisible();
});

test('the offline state is replaced by the data after reconnecting', async () => {
  const app = await renderProfile(buildUser(), false);
  await screen.findByText("You're offline");
  await app.setOnline(true);

  expect(await screen.findByText('Aisyah')).toBeVisible();
});

test('data stays on screen when a refetch fails', async () => {
  await refetchWith(createErrorReply(500));

  expect(await screen.findByText("We couldn't refresh this.")).toBeVisible();
  expect(screen.getByText('Aisyah')).toBeVisible();
});

test('data is replaced when a refetch finds it deleted', async () => {
  await refetchWith(createErrorReply(404));

  expect(await screen.findByText('Not found')).toBeVisible();
  expect(screen.queryByText('Aisyah')).toBeNull();
});
