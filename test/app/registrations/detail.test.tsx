import { screen } from '@testing-library/react-native';

import { createErrorReply, createPage, type Replies } from '../../support/fakeNetwork';
import { buildPaymentSummary, buildRefund, TEST_INTENT } from '../../support/orders';
import { buildRegistration } from '../../support/registrations';
import { advanceTime, renderApp } from '../../support/render';
import { buildUser } from '../../support/users';

const DETAIL_ROUTE = 'GET /registrations/registration-1';

async function renderDetail(registration: object, replies?: Replies) {
  const app = await renderApp('/registrations/registration-1', {
    user: buildUser(),
    replies: { [DETAIL_ROUTE]: registration, ...replies },
  });
  await screen.findByText('Yusuf bin Ahmad');
  return app;
}

test('the timeline marks only recorded steps as done', async () => {
  await renderDetail(buildRegistration('scheduled'));

  expect(screen.getByLabelText(/^Scheduled, done, .*, For 7 Jan 2027$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Performed, not yet')).toBeOnTheScreen();
});

test('a cancelled registration shows the reason and no later step', async () => {
  await renderDetail(buildRegistration('cancelled', { cancelReason: 'No goats left' }));

  expect(screen.getByLabelText(/^Cancelled, stopped, .*No goats left$/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Performed/)).toBeNull();
});

test('an unpaid registration can be paid', async () => {
  const app = await renderDetail(buildRegistration('pending_payment'), {
    'POST /payments/intents': TEST_INTENT,
  });
  app.adapters.paymentGateway.confirm.mockImplementation(async () =>
    app.network.setReplies({ [DETAIL_ROUTE]: buildRegistration('paid') })
  );
  await app.pressControl('Continue to payment, S$480.00');
  await app.pressControl('Pay now');

  expect(await screen.findByText('Total paid')).toBeOnTheScreen();
});

test('a cancellation that loses to scheduling says why', async () => {
  const message = "Registration 1042 is scheduled, so it can't be cancelled.";
  const app = await renderDetail(buildRegistration('paid'), {
    'POST /registrations/registration-1/cancel': createErrorReply(409, message),
  });
  await app.pressControl('Cancel and refund');
  app.network.setReplies({ [DETAIL_ROUTE]: buildRegistration('scheduled') });
  await app.pressControl('Yes, cancel it');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel and refund' })).toBeNull();
});

test('an owed refund is polled until it is sent', async () => {
  const owedPayment = buildPaymentSummary('succeeded', [buildRefund()]);
  const app = await renderDetail(buildRegistration('cancelled', { payment: owedPayment }));
  app.network.setReplies({ [DETAIL_ROUTE]: buildRegistration('refunded') });
  await advanceTime(10_000);

  expect(await screen.findByLabelText(/^Refunded, done/)).toBeOnTheScreen();
});

test('the shared summary holds the names and dates, but not the intention or price', async () => {
  const app = await renderDetail(buildRegistration('distributed', { intentionNote: 'Private' }));
  await app.pressControl('Share summary');

  expect(app.adapters.externalApps.shareText.mock.calls[0]![0].split('\n')).toEqual([
    'Alhamdulillah, this Aqiqah is complete.',
    'On behalf of: Yusuf bin Ahmad',
    '2 × Goat',
    'Confirmed as performed: 7 Jan 2027',
    'Confirmed as distributed: 8 Jan 2027',
    'Dulang registration 1042',
  ]);
});

test('a row of the list opens its registration', async () => {
  const registration = buildRegistration('scheduled');
  const app = await renderApp('/registrations', {
    user: buildUser(),
    replies: { 'GET /registrations': createPage([registration]), [DETAIL_ROUTE]: registration },
  });
  await app.pressControl(/Scheduled for 7 Jan 2027/);

  expect(app.getPathname()).toBe('/registrations/registration-1');
});
