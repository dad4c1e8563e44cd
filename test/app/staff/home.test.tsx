import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/render';
import { buildUser } from '../../support/users';

test('the staff home shows how many items are waiting', async () => {
  const overview = {
    contributionCount: 3,
    reportCount: 0,
    registrationCount: 1,
    dueCertificateCount: 12,
    failingRefundCount: 0,
  };

  await renderApp('/staff', {
    user: buildUser({ role: 'staff' }),
    replies: { 'GET /staff/overview': overview },
  });

  expect(await screen.findByRole('button', { name: 'Certificates, 12 waiting' })).toBeVisible();
});
