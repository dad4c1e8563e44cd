import * as WebBrowser from 'expo-web-browser';

import type { PaymentGateway } from '@/adapters/payments/paymentGateway';
import { createPaymentIntent } from '@/services/payments';

function closeBrowser(): void {
  void WebBrowser.dismissBrowser();
}

/** Pays on the provider's hosted page, so that no card detail passes through the app. */
export const hostedPaymentGateway: PaymentGateway = {
  createIntent: createPaymentIntent,
  async confirm({ checkoutUrl }, signal) {
    signal.addEventListener('abort', closeBrowser);
    try {
      // It resolves when the page closes on iOS, and when it opens on Android.
      await WebBrowser.openBrowserAsync(checkoutUrl);
    } finally {
      signal.removeEventListener('abort', closeBrowser);
    }
  },
};
