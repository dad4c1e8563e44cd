import { screen } from '@testing-library/react-native';

import { createPage } from '../../support/fakeNetwork';
import { buildOffering, buildRegistration, buildUpcomingQurban } from '../../support/registrations';
import { renderApp } from '../../support/render';
import { buildUser } from '../../support/users';

function renderServices(...offerings: object[]) {
  return renderApp('/services', { replies: { 'GET /offerings': createPage(offerings) } });
}

test('a service shows its animal, price and season', async () => {
  await renderServices(buildOffering());

  const card = await screen.findByRole('button', { name: /Aqiqah/ });
  expect(card).toHaveTextContent(/Open all year.*Goat.*S\$240\.00/);
});

test('a service with no open animal says that it is closed and when it opens', async () => {
  await renderServices(buildUpcomingQurban());

  expect(await screen.findByText('Registration closed')).toBeOnTheScreen();
  expect(screen.getByText('Opens 1 Mar 2027')).toBeOnTheScreen();
});

test('one closed animal does not close its service', async () => {
  await renderServices(
    buildUpcomingQurban({ seasonState: 'open' }),
    buildUpcomingQurban({ id: 'offering-2', animal: 'sheep', seasonState: 'ended' })
  );

  expect(await screen.findByText('Open until 30 Apr 2027')).toBeOnTheScreen();
  expect(screen.getByText('Sheep: registration closed')).toBeOnTheScreen();
});

test('a service on a later page of offerings is listed', async () => {
  await renderApp('/services', {
    replies: {
      'GET /offerings': ({ query }) =>
        query.cursor
          ? createPage([buildOffering({ id: 'offering-2', type: 'nazar' })])
          : createPage([buildOffering()], 'page-2'),
    },
  });

  expect(await screen.findByText('Nazar')).toBeOnTheScreen();
});

test('without offerings the screen is empty', async () => {
  await renderServices();

  expect(await screen.findByText('No services on offer yet')).toBeOnTheScreen();
});

test('an active registration is listed before another can be started', async () => {
  const registrations = [
    buildRegistration('refunded', { id: 'registration-2', onBehalfOf: ['Maryam'] }),
    buildRegistration('pending_payment', { onBehalfOf: ['Yusuf'] }),
  ];
  await renderApp('/services', {
    user: buildUser(),
    replies: {
      'GET /offerings': createPage([buildOffering()]),
      'GET /registrations': createPage(registrations),
    },
  });

  expect(await screen.findByRole('button', { name: /Yusuf/ })).toBeOnTheScreen();
  expect(screen.queryByText('Maryam')).toBeNull();
});
