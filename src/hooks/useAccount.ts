import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  deleteAccount,
  fetchDeletionPreview,
  requestSignInCode,
  revokeSession,
  updateProfile,
  verifySignInCode,
  type DeletionPreview,
} from '@/services/account';
import { CURRENT_USER_QUERY_KEY } from '@/services/api/queryClient';
import type { Schemas } from '@/services/api/types';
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

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  const endDeletedSession = useSessionStore((state) => state.endDeletedSession);
  const userId = useSessionStore(selectSessionOwner)?.id;
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => userId && endDeletedSession(userId),
    // If only the response was lost, this request is answered with `account_deleted`.
    onError: () => void queryClient.invalidateQueries({ queryKey: CURRENT_USER_QUERY_KEY }),
  });
}
