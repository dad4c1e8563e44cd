import { screen } from '@testing-library/react-native';

import { PaginatedList } from '@/components/app/PaginatedList';
import { Text } from '@/components/ui';
import { useCursorQuery } from '@/hooks/useCursorQuery';
import { api, unwrapResponse } from '@/services/api/client';

import { createErrorReply, createPage, type RecordedRequest } from '../../support/fakeNetwork';
import { advanceTime, renderComponent } from '../../support/render';
import { buildUser } from '../../support/users';

const ROUTE = 'GET /staff/users';
const firstPage = createPage([buildUser()], 'cursor-2');
const secondPage = createPage([buildUser({ id: 'user-2', displayName: 'Farid' })]);

function UserList() {
  const query = useCursorQuery({
    queryKey: ['users'],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/staff/users', { params: { query: { cursor } }, signal })),
  });
  return (
    <PaginatedList
      query={query}
      keyExtractor={(user) => user.id}
      renderItem={({ item }) => <Text>{item.displayName}</Text>}
      empty={<Text>No one yet</Text>}
    />
  );
}

function renderList(firstReply: object, secondReply?: object) {
  const reply = ({ query }: RecordedRequest) => (query.cursor ? secondReply : firstReply);
  return renderComponent(<UserList />, { replies: { [ROUTE]: reply } });
}

test('a list without items shows its empty state', async () => {
  await renderList(createPage([]));

  expect(await screen.findByText('No one yet')).toBeVisible();
});

test('a failed first page shows the error, not the empty state', async () => {
  await renderList(createErrorReply(503, 'Dulang is busy'));

  expect(await screen.findByText('Dulang is busy')).toBeVisible();
  expect(screen.queryByText('No one yet')).toBeNull();
});

test('the next page is requested with its cursor when the end is visible', async () => {
  const app = await renderList(firstPage, secondPage);

  expect(await screen.findByText('Farid')).toBeOnTheScreen();
  expect(app.network.getRequests(ROUTE).map(({ query }) => query)).toEqual([
    {},
    { cursor: 'cursor-2' },
  ]);
});

test('a failed next page is requested again only when the user asks', async () => {
  const app = await renderList(firstPage, createErrorReply(503));
  await advanceTime(5000);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  expect(app.network.getRequests(ROUTE)).toHaveLength(2);

  app.network.setReplies({ [ROUTE]: secondPage });
  await app.events.press(retryButton);

  expect(await screen.findByText('Farid')).toBeOnTheScreen();
  expect(screen.getByText('Aisyah')).toBeOnTheScreen();
});

test('a list that is offline says when it was last updated', async () => {
  const app = await renderList(secondPage);
  await screen.findByText('Farid');
  await app.setOnline(false);

  expect(screen.getByText(/Last updated today at /)).toBeVisible();
});
