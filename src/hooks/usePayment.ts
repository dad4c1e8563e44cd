import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAdapters } from '@/adapters/adapters';
import {
  fetchPaymentAvailability,
  fetchPurchase,
  type Purchase,
  type PurchaseKind,
} from '@/services/payments';

/** `closed` means that the purchase was cancelled before it was paid. */
export type PaymentStatus = 'unpaid' | 'confirming' | 'declined' | 'closed' | 'paid';

interface PaymentOptions {
  kind: PurchaseKind;
  /** The order or registration, once it exists. */
  purchaseId: string | undefined;
  /**
   * Runs before each attempt, for a screen that has no purchase yet. It must be idempotent, set
   * `purchaseId` and return it. `isRestart` asks for a new Idempotency-Key, as the last is closed.
   */
  createPurchase?: (options: { isRestart: boolean }) => Promise<string>;
  /** Called once, when the server reports the payment. */
  onPaid: (purchase: Purchase) => void;
}

export interface Payment {
  status: PaymentStatus;
  /** Starts an attempt, or reopens the pending one. */
  pay: () => void;
  isSubmitting: boolean;
  canRestart: boolean;
  error: Error | null;
  clearError: () => void;
}

const CONFIRMATION_POLL_INTERVAL_MS = 2000;
const AVAILABILITY_STALE_TIME_MS = 60_000;

function getPurchaseKey(purchaseId: string | undefined): QueryKey {
  return ['payments', 'purchase', purchaseId];
}

export function getPaymentStatus(purchase: Purchase | undefined): PaymentStatus {
  if (!purchase) return 'unpaid';
  if (purchase.payment.state === 'succeeded') return 'paid';
  if (purchase.state !== 'pending_payment') return 'closed';
  if (purchase.payment.state === 'pending') return 'confirming';
  return purchase.payment.state === 'declined' ? 'declined' : 'unpaid';
}

/** False once the server has said that it has no payment provider. */
export function useArePaymentsAvailable(): boolean {
  const { data } = useQuery({
    queryKey: ['payments', 'availability'],
    queryFn: ({ signal }) => fetchPaymentAvailability(signal),
    staleTime: AVAILABILITY_STALE_TIME_MS,
  });
  return data !== false;
}

/** A purchase that is being paid. It is polled while the provider's answer is outstanding. */
export function usePurchase(kind: PurchaseKind, id: string | undefined): UseQueryResult<Purchase> {
  return useQuery({
    queryKey: getPurchaseKey(id),
    queryFn: id ? ({ signal }) => fetchPurchase({ kind, id }, signal) : skipToken,
    refetchInterval: ({ state }) =>
      getPaymentStatus(state.data) === 'confirming' && CONFIRMATION_POLL_INTERVAL_MS,
  });
}

/** Pays for an order or a registration. PaymentSheet displays the result. */
export function usePayment({ kind, purchaseId, createPurchase, onPaid }: PaymentOptions): Payment {
  const { paymentGateway, haptics } = useAdapters();
  const queryClient = useQueryClient();
  const { data: purchase } = usePurchase(kind, purchaseId);
  const status = getPaymentStatus(purchase);
  // Set during an attempt. Unlike `isPending`, it stops a second tap within the same frame.
  const attemptRef = useRef<AbortController | null>(null);

  async function runAttempt(signal: AbortSignal): Promise<void> {
    const id = (await createPurchase?.({ isRestart: status === 'closed' })) ?? purchaseId;
    if (!id) throw new Error('usePayment needs purchaseId or createPurchase');
    const queryKey = getPurchaseKey(id);
    try {
      const intent = await paymentGateway.createIntent({ kind, id });
      // Caches the pending state first, so that a lost connection cannot show an earlier decline.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.fetchQuery({
        queryKey,
        queryFn: (context) => fetchPurchase({ kind, id }, context.signal),
      });
      await paymentGateway.confirm(intent, signal);
    } finally {
      await queryClient.invalidateQueries({ queryKey });
    }
  }

  const mutation = useMutation({
    mutationFn: runAttempt,
    onSettled: () => {
      attemptRef.current = null;
    },
  });

  const handlePaid = useEffectEvent(() => {
    attemptRef.current?.abort();
    haptics.playSuccess();
    if (purchase) onPaid(purchase);
  });

  useEffect(() => {
    if (status === 'paid') handlePaid();
  }, [status]);

  return {
    status,
    pay: () => {
      if (attemptRef.current) return;
      attemptRef.current = new AbortController();
      mutation.mutate(attemptRef.current.signal);
    },
    isSubmitting: mutation.isPending,
    canRestart: createPurchase !== undefined,
    error: mutation.error,
    clearError: mutation.reset,
  };
}
