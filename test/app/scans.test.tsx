import { screen } from '@testing-library/react-native';

import { useScanHistoryStore } from '@/stores/scanHistoryStore';

import { createErrorReply } from '../support/fakeNetwork';
import {
  BARCODE,
  buildCertifiedProduct,
  buildProduct,
  PRODUCT_ROUTE,
  seedScan,
} from '../support/products';
import { advanceTime, renderApp } from '../support/render';

const OLD_FETCH_TIME = Date.parse('2020-03-10T12:00:00Z');

test('shows a certificate that expires after the scan as expired', async () => {
  seedScan(buildCertifiedProduct({ certExpiresAt: new Date(Date.now() + 30_000).toISOString() }));
  await renderApp('/scans');
  expect(await screen.findByText('Halal certified')).toBeOnTheScreen();
  await advanceTime(60_000);
  expect(screen.getByText('Certificate expired')).toBeOnTheScreen();
  expect(screen.getByText('When scanned: Halal certified')).toBeOnTheScreen();
});

test('lists a barcode that was not in the database', async () => {
  useScanHistoryStore.getState().recordScan(BARCODE, { product: null, fetchedAt: Date.now() });
  await renderApp('/scans', { replies: { [PRODUCT_ROUTE]: createErrorReply(404) } });
  expect(await screen.findByRole('button', { name: /Not in database yet/ })).toHaveTextContent(
    new RegExp(BARCODE)
  );
});

test('clears the history after confirmation, also across a restart', async () => {
  seedScan(buildProduct());
  const app = await renderApp('/scans');
  await app.pressControl('Clear');
  await app.pressControl('Clear history');
  expect(await screen.findByText('No scans yet')).toBeOnTheScreen();
  await app.restart('/scans');
  expect(await screen.findByText('No scans yet')).toBeOnTheScreen();
});

test('shows a status that staff corrected after the scan', async () => {
  seedScan(buildCertifiedProduct(), OLD_FETCH_TIME);
  const corrected = buildProduct({ status: 'likely_not_halal' });
  await renderApp('/scans', { replies: { [PRODUCT_ROUTE]: corrected } });
  expect(await screen.findByText('Likely not Halal')).toBeOnTheScreen();
  expect(screen.queryByText(/^As of/)).toBeNull();
});

test('dates an old status that cannot be refetched', async () => {
  seedScan(buildCertifiedProduct(), OLD_FETCH_TIME);
  await renderApp('/scans', { isOnline: false });
  expect(await screen.findByText('As of 10 Mar 2020')).toBeOnTheScreen();
});
