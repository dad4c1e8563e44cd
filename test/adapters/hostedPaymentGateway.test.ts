import * as WebBrowser from 'expo-web-browser';

import { hostedPaymentGateway } from '@/adapters/payments/hostedPaymentGateway';

import { TEST_INTENT } from '../support/orders';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(), dismissBrowser: jest.fn() }));

test("confirming opens the intent's checkout URL", async () => {
  await hostedPaymentGateway.confirm(TEST_INTENT, new AbortController().signal);
  expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(TEST_INTENT.checkoutUrl);
});

test('aborting closes the page only while it is open', async () => {
  const [whileOpen, afterClosing] = [new AbortController(), new AbortController()];
  await hostedPaymentGateway.confirm(TEST_INTENT, afterClosing.signal);
  afterClosing.abort();
  expect(WebBrowser.dismissBrowser).not.toHaveBeenCalled();

  void hostedPaymentGateway.confirm(TEST_INTENT, whileOpen.signal);
  whileOpen.abort();
  expect(WebBrowser.dismissBrowser).toHaveBeenCalledTimes(1);
});
