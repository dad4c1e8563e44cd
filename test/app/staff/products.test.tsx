import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorReply, createPage } from '../../support/fakeNetwork';
import { BARCODE } from '../../support/products';
import { advanceTime, renderApp } from '../../support/render';
import { buildStaffProduct, checkKnownIngredients } from '../../support/reviews';
import { STAFF_USER } from '../../support/users';

const PRODUCT_PATH = `/staff/products/${BARCODE}`;

async function openStaffScreen(url: string, replies = {}) {
  const app = await renderApp(url, {
    user: STAFF_USER,
    replies: {
      'GET /staff/products': createPage([buildStaffProduct()]),
      [`GET ${PRODUCT_PATH}`]: buildStaffProduct(),
      [`PUT ${PRODUCT_PATH}`]: buildStaffProduct(),
      'GET /staff/history': createPage([]),
      'POST /ingredients/check': checkKnownIngredients,
      ...replies,
    },
  });
  await advanceTime(100);
  return app;
}

async function saveWithStatus(app, statusName: RegExp) {
  await app.events.press(screen.getByRole('radio', { name: statusName }));
  await app.events.press(screen.getByRole('button', { name: 'Save product' }));
  await advanceTime(100);
}

test('the search text and the Unreviewed tab are sent together', async () => {
  const app = await openStaffScreen('/staff/products');

  await app.events.press(screen.getByRole('tab', { name: 'Unreviewed' }));
  fireEvent.changeText(screen.getByLabelText('Name, brand or barcode'), 'oat');
  await advanceTime(1000);
  await advanceTime(100);

  expect(app.network.getRequests('GET /staff/products').at(-1).query).toEqual({
    q: 'oat',
    unreviewed: 'true',
  });
});

test('a new barcode opens an empty form, which saves version 0', async () => {
  const app = await openStaffScreen('/staff/products/new', {
    [`GET ${PRODUCT_PATH}`]: createErrorReply(404),
  });
  fireEvent.changeText(screen.getByLabelText('Barcode'), BARCODE);
  await app.events.press(screen.getByRole('button', { name: 'Continue' }));
  fireEvent.changeText(await screen.findByLabelText('Product name'), 'Rice Cakes');

  await saveWithStatus(app, /Likely Halal/);

  expect(app.network.getRequests(`PUT ${PRODUCT_PATH}`)[0].body).toMatchObject({
    name: 'Rice Cakes',
    status: 'likely_halal',
    version: 0,
  });
});

test.each([
  [/Halal certified/, 'Name the certifier.'],
  [/Doubtful/, 'Add at least one reason for this status.'],
  [/Likely not Halal/, 'Add at least one reason for this status.'],
])('status %s needs its evidence', async (statusName, expectedMessage) => {
  const app = await openStaffScreen(PRODUCT_PATH);

  await saveWithStatus(app, statusName);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(app.network.getRequests(`PUT ${PRODUCT_PATH}`)).toEqual([]);
});

test('opening a reviewed product does not restore a flag that its reviewer removed', async () => {
  const app = await openStaffScreen(PRODUCT_PATH, {
    [`GET ${PRODUCT_PATH}`]: buildStaffProduct({ ingredientText: 'sugar, gelatine' }),
  });
  await advanceTime(1000);

  expect(app.network.getRequests('POST /ingredients/check')).toHaveLength(1);
  expect(screen.queryByRole('button', { name: 'Remove Gelatine' })).toBeNull();
});

test('withdrawing a certificate clears the note that vouched for it', async () => {
  const app = await openStaffScreen(PRODUCT_PATH, {
    [`GET ${PRODUCT_PATH}`]: buildStaffProduct({
      storedStatus: 'certified',
      certifier: 'MUIS',
      confidenceNote: 'We checked the certificate.',
    }),
  });

  await saveWithStatus(app, /Likely Halal/);

  expect(app.network.getRequests(`PUT ${PRODUCT_PATH}`)[0].body.confidenceNote).toBeFalsy();
});
