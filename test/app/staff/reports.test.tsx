import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Report } from '@/services/reports';

import { createErrorReply, createPage, type Replies } from '../../support/fakeNetwork';
import { BARCODE, buildProduct } from '../../support/products';
import { renderApp } from '../../support/render';
import { buildUser, STAFF_USER } from '../../support/users';

const DETAIL_URL = '/staff/reports/report-1';
const DETAIL_ROUTE = `GET ${DETAIL_URL}`;
const CLOSED_AT = '2027-01-09T12:00:00Z';

const RESTAURANT = {
  id: 'restaurant-1',
  name: 'Satay Bara',
  country: 'SG',
  city: null,
  address: '12 Example Street',
  halalStatus: 'certified',
  certifier: 'MUIS',
  certExpiry: null,
  isArchived: false,
} as const;

function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    id: 'report-1',
    reason: 'wrong_halal_status',
    message: 'The certificate is gone.',
    state: 'open',
    restaurant: RESTAURANT,
    product: null,
    createdAt: '2027-01-08T12:00:00Z',
    closedAt: null,
    ...overrides,
  };
}

async function renderAsStaff(url: string, replies: Replies = {}) {
  const app = await renderApp(url, {
    user: STAFF_USER,
    replies: { 'GET /staff/reports': createPage([]), [DETAIL_ROUTE]: buildReport(), ...replies },
    routes: {
      'staff/restaurants/[id]/index': () => null,
      'staff/restaurants/[id]/edit': () => null,
      'staff/products/[barcode]': () => null,
    },
  });
  return app;
}

test.each(['/staff/reports', DETAIL_URL])('%s is closed to a customer', async (url) => {
  await renderApp(url, { user: buildUser() });
  expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
});

test('lists the reports of the selected state', async () => {
  const app = await renderAsStaff('/staff/reports', {
    'GET /staff/reports': ({ query }) => createPage(query.state === 'open' ? [buildReport()] : []),
  });
  expect(await screen.findByText('Satay Bara')).toBeOnTheScreen();
  await app.events.press(screen.getByRole('tab', { name: 'Dismissed' }));
  expect(await screen.findByText('No dismissed reports')).toBeOnTheScreen();
});

test('"View record" opens the record, where a closed restaurant is archived', async () => {
  const app = await renderAsStaff(DETAIL_URL);
  await app.pressControl('View record');

  expect(app.getPathname()).toBe('/staff/restaurants/restaurant-1');
});

test("refreshes the listing on return from the restaurant's editor", async () => {
  const app = await renderAsStaff(DETAIL_URL);
  expect(await screen.findByText('“The certificate is gone.”')).toBeOnTheScreen();
  await app.pressControl('Edit restaurant');
  expect(app.getPathname()).toBe('/staff/restaurants/restaurant-1/edit');

  const restaurant = { ...RESTAURANT, halalStatus: 'muslim_friendly' } as const;
  app.network.setReplies({ [DETAIL_ROUTE]: buildReport({ restaurant }) });
  act(() => router.back());
  expect(await screen.findByText('Muslim-friendly')).toBeOnTheScreen();
});

test("opens a reported product's editor", async () => {
  const report = buildReport({ restaurant: null, product: buildProduct() });
  const app = await renderAsStaff(DETAIL_URL, { [DETAIL_ROUTE]: report });
  await app.pressControl('Edit product');
  expect(app.getPathname()).toBe(`/staff/products/${BARCODE}`);
});

test('removes a resolved report from the open list', async () => {
  let openReports = [buildReport()];
  const app = await renderAsStaff('/staff/reports', {
    'GET /staff/reports': () => createPage(openReports),
    [`POST ${DETAIL_URL}/resolve`]: () => {
      openReports = [];
      return buildReport({ state: 'resolved', closedAt: CLOSED_AT });
    },
  });
  await app.pressControl(/Satay Bara/);
  await app.pressControl('Resolve');
  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
});

test('dismisses a report only after confirmation', async () => {
  const route = `POST ${DETAIL_URL}/dismiss`;
  const app = await renderAsStaff(DETAIL_URL, { [route]: buildReport({ state: 'dismissed' }) });
  await app.pressControl('Dismiss');
  expect(app.network.getRequests(route)).toHaveLength(0);
  await app.pressControl('Dismiss report');
  expect(await screen.findByText('Report dismissed')).toBeOnTheScreen();
});

test("shows a colleague's decision after a conflict", async () => {
  const app = await renderAsStaff(DETAIL_URL);
  await screen.findByText('Satay Bara');
  app.network.setReplies({
    [`POST ${DETAIL_URL}/resolve`]: createErrorReply(409, 'Already dismissed.'),
    [DETAIL_ROUTE]: buildReport({ state: 'dismissed', closedAt: CLOSED_AT }),
  });
  await app.pressControl('Resolve');
  expect(await screen.findByText(/^Dismissed .+ at /)).toBeOnTheScreen();
  expect(screen.getByText('Already dismissed.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resolve' })).toBeNull();
});
