import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '@/adapters/adapters';
import {
  requestSignInCode,
  revokeSession,
  updateProfile,
  verifySignInCode,
} from '@/services/account';
import { resolveRequestOnSignIn } from '@/services/accountDeletion';
import type { Schemas } from '@/services/api/types';
import { useAccountDeletionStore } from '@/stores/accountDeletionStore';
import { useSessionStore, type Session, type User } from '@/stores/sessionStore';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: requestSignInCode });
}

export function useVerifyCode(): UseMutationResult<Session, Error, Schemas['CodeVerification']> {
  const { photoStorage } = useAdapters();
  const startSession = useSessionStore((state) => state.startSession);
  return useMutation({
    mutationFn: verifySignInCode,
    onSuccess: (session) => {
      resolveRequestOnSignIn(session.user, photoStorage);
      useAccountDeletionStore.getState().recordSignIn();
      startSession(session);
    },
  });
}

export function useUpdateProfile(): UseMutationResult<User, Error, Schemas['ProfileUpdate']> {
  const updateUser = useSessionStore((state) => state.updateUser);
  return useMutation({ mutationFn: updateProfile, onSuccess: updateUser });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const endSession = useSessionStore((state) => state.endSession);
  const recordSignOut = useAccountDeletionStore((state) => state.recordSignOut);
  // The token leaves the device even if the server cannot be reached.
  return useMutation({ mutationFn: revokeSession, onMutate: recordSignOut, onSettled: endSession });
}
