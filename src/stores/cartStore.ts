import uuid from 'react-native-uuid';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { OrderRequest } from '@/services/orders';
import { createPersistOptions } from '@/stores/persistence';
import { isSameRequest, subtractItems, type Cart } from '@/utils/cart';

/** A cart as it was sent to the server. It is saved, so that a retry cannot order twice. */
interface Submission {
  idempotencyKey: string;
  request: OrderRequest;
  /** Unknown until a response has arrived. */
  orderId?: string;
}

interface CartState {
  cart: Cart | null;
  submission: Submission | null;
  /** A cart without lines is removed. */
  setCart: (cart: Cart) => void;
  /** Returns the Idempotency-Key, which stays the same for as long as `request` does. */
  startSubmission: (request: OrderRequest) => string;
  setSubmittedOrderId: (orderId: string) => void;
  discardSubmission: () => void;
  /** Ends a submission that was paid. Only what it ordered leaves the cart. */
  completeSubmission: () => void;
  reset: () => void;
}

export const useCartStore = create<CartState>()(
  persist(
    (set, get) => ({
      cart: null,
      submission: null,
      setCart: (cart) => set({ cart: cart.lines.length > 0 ? cart : null }),
      startSubmission: (request) => {
        const { submission } = get();
        if (submission && isSameRequest(submission.request, request)) {
          return submission.idempotencyKey;
        }
        const idempotencyKey = uuid.v4();
        set({ submission: { idempotencyKey, request } });
        return idempotencyKey;
      },
      setSubmittedOrderId: (orderId) =>
        set(({ submission }) => ({ submission: submission && { ...submission, orderId } })),
      discardSubmission: () => set({ submission: null }),
      completeSubmission: () => {
        const { cart, submission } = get();
        if (!submission) return;
        const lines = subtractItems(cart?.lines ?? [], submission.request.items);
        // One write, so that a restart cannot subtract the same order twice.
        set({ cart: cart && lines.length > 0 ? { ...cart, lines } : null, submission: null });
      },
      reset: () => set({ cart: null, submission: null }),
    }),
    createPersistOptions({
      name: 'cart',
      version: 1,
      partialize: ({ cart, submission }: CartState) => ({ cart, submission }),
    })
  )
);
