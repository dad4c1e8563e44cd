import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '@/stores/persistence';
import type { User } from '@/stores/sessionStore';

/** A request to delete an account, which the server may or may not have carried out. */
export interface DeletionRequest {
  userId: string;
  email: string;
  /** Milliseconds since the epoch. */
  sentAt: number;
}

interface AccountDeletionState {
  /** At most one for each user of this device. */
  requests: DeletionRequest[];
  /** Until this time the session cannot have expired. Null if that is unknown. */
  sessionValidUntil: number | null;
  addRequest: (user: User) => void;
  removeRequest: (userId: string) => void;
  recordSignIn: () => void;
  /** A sign-out revokes the session too, so a later 401 says nothing about the account. */
  recordSignOut: () => void;
}

// The server's session lifetime is 30 days. One day less allows for an inexact device clock.
const MIN_SESSION_LIFETIME_MS = 29 * 24 * 3_600_000;

/** The evidence that tells a deleted account from an expired session. Both are a 401. */
export const useAccountDeletionStore = create<AccountDeletionState>()(
  persist(
    (set, get) => {
      function listOtherRequests(userId: string): DeletionRequest[] {
        return get().requests.filter((request) => request.userId !== userId);
      }

      return {
        requests: [],
        sessionValidUntil: null,
        addRequest: ({ id, email }) =>
          set({ requests: [...listOtherRequests(id), { userId: id, email, sentAt: Date.now() }] }),
        removeRequest: (userId) => set({ requests: listOtherRequests(userId) }),
        recordSignIn: () => set({ sessionValidUntil: Date.now() + MIN_SESSION_LIFETIME_MS }),
        recordSignOut: () => set({ sessionValidUntil: null }),
      };
    },
    createPersistOptions({
      name: 'accountDeletion',
      version: 1,
      partialize: ({ requests, sessionValidUntil }: AccountDeletionState) => ({
        requests,
        sessionValidUntil,
      }),
    })
  )
);
