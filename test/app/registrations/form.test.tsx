import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createErrorReply,
  createPage,
  failConnection,
  type Replies,
} from '../../support/fakeNetwork';
import { buildPaymentSummary, TEST_INTENT } from '../../support/orders';
import { buildOffering, buildRegistration, buildUpcomingQurban } from '../../support/registrations';
import { renderApp } from '../../support/render';
import { buildUser } from '../../support/users';

const DETAIL_ROUTE = 'GET /registrations/registration-1';
const CONTINUE_LABEL = /^Continue to payment/;

function buildUnpaidRegistration(paymentState: 'declined' | 'pending') {
  return buildRegistration('pending_payment', { payment: buildPaymentSummary(paymentState) });
}

async function renderForm({ offering = buildOffering(), replies = {} as Replies } = {}) {
  const app = await renderApp(`/services/${offering.type}`, {
    user: buildUser(),
    replies: {
      'GET /offerings': createPage([offering]),
      'GET /health': { arePaymentsAvailable: true },
      'POST /registrations': buildRegistration('pending_payment'),
      'POST /payments/intents': TEST_INTENT,
      [DETAIL_ROUTE]: buildRegistration('paid'),
      ...replies,
    },
  });
  await screen.findByLabelText('Name 1');

  async function enterNames(...names: string[]) {
    for (const [index, name] of names.entries()) {
      if (index > 0) await app.pressControl('Add a name');
      fireEvent.changeText(screen.getByLabelText(`Name ${index + 1}`), name);
    }
  }

  return {
    ...app,
    enterNames,
    async submitAndPay(names = ['Yusuf']) {
      await enterNames(...names);
      await app.pressControl(/distributed in Bandung/, 'checkbox');
      await app.pressControl(CONTINUE_LABEL);
      await app.pressControl('Pay now');
    },
    getIdempotencyKeys: () =>
      app.network
        .getRequests('POST /registrations')
        .map(({ headers }) => headers.get('Idempotency-Key')),
  };
}

describe('validation', () => {
  test('the total follows the shares', async () => {
    const form = await renderForm();
    await form.pressControl('Increase shares');

    expect(screen.getByRole('button', { name: 'Continue to payment, S$480.00' })).toBeEnabled();
  });

  test('two names for one share give the singular message, until a share is added', async () => {
    const form = await renderForm();
    await form.enterNames('Yusuf', 'Maryam');
    await form.pressControl(CONTINUE_LABEL);
    expect(await screen.findByText('At most 1 name')).toBeOnTheScreen();

    await form.pressControl('Increase shares');
    await waitFor(() => expect(screen.queryByText('At most 1 name')).toBeNull());
  });

  test('an empty form asks for a name and for consent', async () => {
    const form = await renderForm();
    await form.pressControl(CONTINUE_LABEL);

    expect(await screen.findByText('Enter at least 1 name')).toBeOnTheScreen();
    expect(screen.getByText('Please agree to the distribution in Bandung')).toBeOnTheScreen();
  });

  test('Nazar does not require consent', async () => {
    const form = await renderForm({ offering: buildOffering({ type: 'nazar' }) });
    await form.enterNames('Yusuf');
    await form.pressControl(CONTINUE_LABEL);

    expect(await screen.findByRole('button', { name: 'Pay now' })).toBeOnTheScreen();
  });
});

describe('submission is blocked', () => {
  test('out of season', async () => {
    await renderForm({ offering: buildUpcomingQurban() });

    expect(screen.getByText('Registration closed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: CONTINUE_LABEL })).toBeDisabled();
  });

  test('offline', async () => {
    const form = await renderForm();
    await form.setOnline(false);

    expect(screen.getByRole('button', { name: CONTINUE_LABEL })).toBeDisabled();
  });

  test('without a payment provider', async () => {
    await renderForm({ replies: { 'GET /health': { arePaymentsAvailable: false } } });

    expect(await screen.findByText(/Payments are not available/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: CONTINUE_LABEL })).toBeDisabled();
  });
});

describe('payment', () => {
  test('the payment sheet repeats the akad wakalah', async () => {
    const form = await renderForm({ offering: buildOffering({ type: 'nazar' }) });
    await form.enterNames('Yusuf');
    await form.pressControl(CONTINUE_LABEL);
    await screen.findByRole('button', { name: 'Pay now' });

    expect(screen.getAllByText(/^I appoint the farm as my agent/)).toHaveLength(2);
  });

  test('it sends the names without blanks, and the total that was shown', async () => {
    const form = await renderForm();
    await form.submitAndPay([' Yusuf ', '  ']);

    await waitFor(() => expect(form.getPathname()).toBe('/registrations/registration-1'));
    expect(form.network.getRequests('POST /registrations')[0]!.body).toEqual({
      offeringId: 'offering-1',
      shares: 1,
      onBehalfOf: ['Yusuf'],
      intentionNote: '',
      consentBandung: true,
      expectedTotalCents: 24_000,
    });
  });

  test('an unchanged form keeps its idempotency key after a lost response', async () => {
    const form = await renderForm({ replies: { 'POST /registrations': failConnection } });
    await form.submitAndPay();
    await screen.findByText(/We can't reach Dulang/);
    await form.pressControl('Close');
    await form.pressControl(CONTINUE_LABEL);
    await form.pressControl('Pay now');

    await waitFor(() => expect(form.getIdempotencyKeys()).toHaveLength(2));
    expect(new Set(form.getIdempotencyKeys()).size).toBe(1);
  });

  test('a form changed after a decline replaces the unpaid registration', async () => {
    const cancelRoute = 'POST /registrations/registration-1/cancel';
    const form = await renderForm({
      replies: {
        [DETAIL_ROUTE]: buildUnpaidRegistration('declined'),
        [cancelRoute]: buildRegistration('cancelled'),
      },
    });
    await form.submitAndPay();
    await screen.findByText('Payment declined.');
    await form.pressControl('Close');
    await form.pressControl('Increase shares');
    await form.pressControl(CONTINUE_LABEL);
    await form.pressControl('Pay now');

    await waitFor(() => expect(new Set(form.getIdempotencyKeys()).size).toBe(2));
    expect(form.network.getRequests(cancelRoute)).toHaveLength(1);
  });

  test('closing the sheet of an unconfirmed payment leaves the form', async () => {
    const form = await renderForm({
      replies: { [DETAIL_ROUTE]: buildUnpaidRegistration('pending') },
    });
    await form.submitAndPay();
    await screen.findByRole('button', { name: 'Reopen payment page' });
    await form.pressControl('Close');

    expect(await screen.findByText(/Please don't pay again/)).toBeOnTheScreen();
    expect(form.getPathname()).toBe('/registrations/registration-1');
  });

  test('a changed price returns to the form with the new total', async () => {
    const message = 'The price has changed. The total is now S$250.00.';
    const form = await renderForm();
    form.network.setReplies({
      'POST /registrations': createErrorReply(409, message, 'price_changed'),
      'GET /offerings': createPage([buildOffering({ priceCents: 25_000 })]),
    });
    await form.submitAndPay();

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue to payment, S$250.00' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Pay now' })).toBeNull();
  });
});
