import { screen } from '@testing-library/react-native';

import { createErrorReply } from '../../support/fakeNetwork';
import { renderApp } from '../../support/render';
import { buildUser, STAFF_USER } from '../../support/users';

test('the staff home shows how many items are waiting', async () => {
  const overview = {
    contributionCount: 3,
    reportCount: 0,
    registrationCount: 1,
    dueCertificateCount: 12,
    failingRefundCount: 0,
  };

  await renderApp('/staff', {
    user: STAFF_USER,
    replies: { 'GET /staff/overview': overview },
  });

  expect(await screen.findByRole('button', { name: 'Certificates, 12 waiting' })).toBeVisible();
});

test('a refused request closes the screen of a role that was taken away', async () => {
  const app = await renderApp('/staff', {
    user: STAFF_USER,
    replies: { 'GET /staff/overview': createErrorReply(500) },
  });
  app.network.setReplies({
    'GET /staff/overview': createErrorReply(403),
    'GET /me': buildUser({ role: 'customer' }),
  });

  await app.pressControl('Try again');

  expect(await screen.findByText("You don't have access")).toBeVisible();
});
