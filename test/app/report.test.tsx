import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createErrorReply, withholdReply } from '../support/fakeNetwork';
import { BARCODE } from '../support/products';
import { renderApp } from '../support/render';

const REPORT_ROUTE = 'POST /reports';
const PRODUCT_URL = `/report?barcode=${BARCODE}&name=Fruit%20Gummies`;

async function renderForm(url: string, reply: object = { id: 'report-1' }) {
  const app = await renderApp(url, { replies: { [REPORT_ROUTE]: reply } });
  return {
    ...app,
    chooseReason: (name: string) => app.events.press(screen.getByRole('radio', { name })),
    submitForm: () => app.events.press(screen.getByRole('button', { name: 'Send report' })),
    getBodies: () => app.network.getRequests(REPORT_ROUTE).map((request) => request.body),
  };
}

test("sends a guest's product report and leaves the form", async () => {
  const app = await renderForm(PRODUCT_URL);
  await app.chooseReason('The ingredients are wrong');
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), ' New recipe ');
  await app.submitForm();
  expect(await screen.findByText('Thank you. Our team will check it.')).toBeOnTheScreen();
  expect(app.getBodies()).toEqual([
    { barcode: BARCODE, reason: 'wrong_ingredients', message: 'New recipe' },
  ]);
  expect(app.getPathname()).toBe('/');
});

test('offers and sends the restaurant reasons for a restaurant', async () => {
  const app = await renderForm('/report?restaurantId=restaurant-1');
  expect(screen.queryByText('The ingredients are wrong')).toBeNull();
  await app.chooseReason('It has closed down');
  await app.submitForm();
  expect(app.getBodies()).toEqual([
    { restaurantId: 'restaurant-1', reason: 'closed', message: '' },
  ]);
});

test('requires a reason', async () => {
  const app = await renderForm(PRODUCT_URL);
  await app.submitForm();
  expect(await screen.findByRole('alert', { name: 'Choose what is wrong' })).toBeOnTheScreen();
});

test('requires details for the reason other', async () => {
  const app = await renderForm(PRODUCT_URL);
  await app.chooseReason('Something else');
  await app.submitForm();
  expect(await screen.findByRole('alert', { name: 'Tell us what is wrong' })).toBeOnTheScreen();
  expect(app.getBodies()).toEqual([]);
});

test('shows a refusal and keeps the form', async () => {
  const app = await renderForm(PRODUCT_URL, createErrorReply(429, 'Try again in an hour.'));
  await app.chooseReason('The name is wrong');
  await app.submitForm();
  expect(await screen.findByText('Try again in an hour.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'The name is wrong' })).toBeChecked();
});

test('ignores a second press while the request is pending', async () => {
  const app = await renderForm(PRODUCT_URL, withholdReply);
  await app.chooseReason('The name is wrong');
  await app.submitForm();
  await app.submitForm();
  expect(app.getBodies()).toHaveLength(1);
});

test('asks before discarding a started report', async () => {
  const app = await renderForm(PRODUCT_URL);
  await app.chooseReason('The name is wrong');
  act(() => router.back());
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('shows no form for a link without a listing', async () => {
  await renderForm('/report');
  expect(screen.getByText('Nothing to report on')).toBeOnTheScreen();
});
