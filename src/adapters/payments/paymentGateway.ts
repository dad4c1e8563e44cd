import type { PaymentIntent, PurchaseReference } from '@/services/payments';

export interface PaymentGateway {
  /** Starts an attempt to pay. While one is pending, the server returns its intent again. */
  createIntent(purchase: PurchaseReference): Promise<PaymentIntent>;
  /**
   * Shows the provider's page, which aborting `signal` closes where the platform allows it.
   * The result says nothing about the outcome: only the server knows whether it was paid.
   */
  confirm(intent: PaymentIntent, signal: AbortSignal): Promise<void>;
}
