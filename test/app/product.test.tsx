import { screen } from '@testing-library/react-native';

import type { Product } from '@/services/products';
import { TONES } from '@/theme';

import { createErrorReply } from '../support/fakeNetwork';
import {
  BARCODE,
  buildCertifiedProduct,
  buildIngredientFlag,
  buildProduct,
  PRODUCT_ROUTE,
  seedScan,
} from '../support/products';
import { renderApp } from '../support/render';

const PRODUCT_URL = `/products/${BARCODE}`;
const VERDICT_PATTERN = /Halal certified|Likely Halal|Doubtful|Likely not Halal/;

function buildUnreviewedProduct(automaticCheck: Product['automaticCheck']) {
  const unreviewed = { reviewedAt: null, confidenceNote: null, reasons: [], markedSpans: [] };
  return buildProduct({ ...unreviewed, status: 'unknown', automaticCheck });
}

async function renderProduct(product: Product) {
  const app = await renderApp(PRODUCT_URL, {
    replies: { [PRODUCT_ROUTE]: product },
    routes: { contribute: () => null },
  });
  await screen.findByText(product.name);
  return app;
}

test.each([
  ['Halal certified', 'By MUIS', buildCertifiedProduct()],
  [
    'Certificate expired',
    'Was certified by MUIS until 31 Dec 2020',
    buildCertifiedProduct({ status: 'certificate_expired', certExpiry: '2020-12-31' }),
  ],
  ['Likely Halal', 'We have no Halal certificate for it', buildProduct({ status: 'likely_halal' })],
  ['Doubtful', '1 ingredient is in doubt', buildProduct()],
  [
    'Likely not Halal',
    'Our reviewer flagged 1 ingredient',
    buildProduct({ status: 'likely_not_halal' }),
  ],
  ['Unknown', 'Not reviewed yet', buildUnreviewedProduct(null)],
])('shows %s with its summary and the disclaimer', async (label, summary, product) => {
  await renderProduct(product);
  expect(screen.getByRole('heading', { name: label })).toBeOnTheScreen();
  expect(screen.getByText(summary)).toBeOnTheScreen();
  expect(screen.getByText('This result is guidance, not a Halal certificate.')).toBeOnTheScreen();
});

test("shows the reviewer's note and reasons, and marks their words in the list", async () => {
  await renderProduct(buildProduct());
  expect(screen.getByText(/^Reviewed on 6 Jan 2027\. The maker has not/)).toBeOnTheScreen();
  expect(screen.getByText('The label does not name the animal.')).toBeOnTheScreen();
  expect(screen.getByText('Sugar, gelatine, citric acid')).toBeOnTheScreen();
  expect(screen.getByText('gelatine')).toHaveStyle({ backgroundColor: TONES.warning.background });
});

test('labels the flags of an unreviewed product as automatic and gives no verdict', async () => {
  const flags = [buildIngredientFlag({ severity: 'prohibited' })];
  await renderProduct(buildUnreviewedProduct({ flags, isRecognized: true }));
  expect(screen.getByText(/No one has reviewed this check/)).toBeOnTheScreen();
  expect(screen.getByText('gelatine')).toHaveStyle({ backgroundColor: TONES.danger.background });
  expect(screen.queryByText(VERDICT_PATTERN)).toBeNull();
});

test('credits the data source', async () => {
  await renderProduct(buildProduct({ dataSource: 'Open Food Facts' }));
  expect(screen.getByText('Label details from Open Food Facts')).toBeOnTheScreen();
});

test.each([
  ['unknown', buildUnreviewedProduct(null)],
  ['incomplete', buildProduct({ isIncomplete: true, ingredientText: null })],
])('offers Add photos for an %s product', async (_, product) => {
  const app = await renderProduct(product);
  await app.events.press(screen.getByRole('button', { name: 'Add photos' }));
  expect([app.getPathname(), app.getSearchParams()]).toEqual(['/contribute', { barcode: BARCODE }]);
});

test('does not offer Add photos for a complete, reviewed product', async () => {
  await renderProduct(buildProduct());
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
});

test('shares the status with its limits', async () => {
  const app = await renderProduct(buildProduct({ status: 'likely_halal' }));
  await app.events.press(screen.getByRole('button', { name: 'Share' }));
  expect(app.adapters.externalApps.shareText.mock.calls[0]?.[0].split('\n')).toEqual([
    `Fruit Gummies · Manis · ${BARCODE}`,
    'Likely Halal. We have no Halal certificate for it.',
    expect.stringMatching(/^From Dulang, \d+ \w+ \d{4}\. This result is guidance, not a Halal/),
  ]);
});

test('shows and shares a saved certificate that has since expired as expired', async () => {
  seedScan(
    buildCertifiedProduct({ certExpiry: '2020-12-31', certExpiresAt: '2020-12-31T16:00:00Z' })
  );
  const app = await renderApp(PRODUCT_URL, { isOnline: false });
  expect(await screen.findByText('Certificate expired')).toBeOnTheScreen();
  await app.events.press(screen.getByRole('button', { name: 'Share' }));
  expect(app.adapters.externalApps.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Certificate expired.')
  );
});

test('refetches a saved product, however recently it was saved', async () => {
  seedScan(buildCertifiedProduct());
  await renderProduct(buildProduct());
  expect(await screen.findByText('Doubtful')).toBeOnTheScreen();
});

test('opens the scanner from Scan another when it is not in the stack', async () => {
  const app = await renderProduct(buildProduct());
  await app.events.press(screen.getByRole('button', { name: 'Scan another' }));
  expect(app.getPathname()).toBe('/scan');
});

test('offers Contribute photos for a barcode that is not in the database', async () => {
  await renderApp(PRODUCT_URL, { replies: { [PRODUCT_ROUTE]: createErrorReply(404) } });
  expect(await screen.findByRole('button', { name: 'Contribute photos' })).toBeOnTheScreen();
});

test('rejects a link with an invalid barcode', async () => {
  await renderApp('/products/12345678');
  expect(await screen.findByText('Invalid barcode')).toBeOnTheScreen();
});
