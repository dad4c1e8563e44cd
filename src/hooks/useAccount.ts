import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAdapters } from '@/adapters/adapters';
import {
  deleteAccount,
  fetchDeletionPreview,
  requestSignInCode,
  revokeSession,
  updateProfile,
  verifySignInCode,
  type DeletionPreview,
} from '@/services/account';
import type { Schemas } from '@/services/api/types';
import { clearUserUploadQueue } from '@/services/uploadQueue/queueEntries';
import {
  selectSessionOwner,
  useSessionStore,
  type Session,
  type User,
} from '@/stores/sessionStore';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: requestSignInCode });
}

export function useVerifyCode(): UseMutationResult<Session, Error, Schemas['CodeVerification']> {
  const startSession = useSessionStore((state) => state.startSession);
  return useMutation({ mutationFn: verifySignInCode, onSuccess: startSession });
}

export function useUpdateProfile(): UseMutationResult<User, Error, Schemas['ProfileUpdate']> {
  const updateUser = useSessionStore((state) => state.updateUser);
  return useMutation({ mutationFn: updateProfile, onSuccess: updateUser });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const endSession = useSessionStore((state) => state.endSession);
  // The token leaves the device even if the server cannot be reached.
  return useMutation({ mutationFn: revokeSession, onSettled: endSession });
}

export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  return useQuery({
    queryKey: ['deletionPreview'],
    queryFn: ({ signal }) => fetchDeletionPreview(signal),
    // The user must never decide from an outdated list.
    gcTime: 0,
  });
}

export function useDeleteAccount(onDeleted: () => void): UseMutationResult<void, Error, void> {
  const { photoStorage } = useAdapters();
  const endSession = useSessionStore((state) => state.endSession);
  const userId = useSessionStore(selectSessionOwner)?.id;
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => {
      if (userId) void clearUserUploadQueue(userId, photoStorage);
      onDeleted();
      endSession();
    },
  });
}
