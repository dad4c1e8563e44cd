import { screen } from '@testing-library/react-native';

import { RecordHistory } from '@/components/staff/RecordHistory';

import { createPage } from '../../support/fakeNetwork';
import { renderComponent } from '../../support/render';

function renderHistory(overrides) {
  const entry = {
    id: 1,
    source: 'app',
    author: { email: 'farid@example.com', displayName: 'Farid' },
    changes: [],
    createdAt: '2027-01-04T04:00:00Z',
    ...overrides,
  };
  return renderComponent(<RecordHistory recordType="restaurant" recordId="1" />, {
    replies: { 'GET /staff/history': createPage([entry]) },
  });
}

test.each([
  ['halal_type', 'certified', 'muslim_friendly', 'Halal status: Halal certified → Muslim-friendly'],
  ['cert_expiry', null, '2027-08-31', 'Certificate expiry set to 31 Aug 2027'],
  ['certifier', 'MUIS', null, 'Certifier removed (was MUIS)'],
  ['serves_alcohol', false, true, 'Serves alcohol: No → Yes'],
])('a change to %s is shown in words', async (field, oldValue, newValue, expectedText) => {
  await renderHistory({ changes: [{ field, oldValue, newValue }] });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('an entry names its author', async () => {
  await renderHistory({});

  expect(await screen.findByText('Farid (farid@example.com)')).toBeVisible();
});

test('an import is named as the author', async () => {
  await renderHistory({ source: 'import', author: null });

  expect(await screen.findByText('File import')).toBeVisible();
});
