import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from '@/adapters/adapters';
import type { PhotoStorage } from '@/adapters/photos/photos';
import { showConfirmationToast } from '@/components/ui';
import { fetchDeletionPreview, type DeletionPreview } from '@/services/account';
import {
  isUnauthorizedByDeletion,
  removeDeletedUserData,
  requestAccountDeletion,
} from '@/services/accountDeletion';
import { CURRENT_USER_QUERY_KEY } from '@/services/api/queryClient';
import { useAccountDeletionStore } from '@/stores/accountDeletionStore';
import { useIsHydrated } from '@/stores/persistence';
import { useSessionStore, type User } from '@/stores/sessionStore';
import { useUploadQueueStore } from '@/stores/uploadQueueStore';

const DELETION_MUTATION_KEY = ['deleteAccount'];

function completeDeletion(user: User, photoStorage: PhotoStorage): void {
  removeDeletedUserData(user.id, photoStorage);
  showConfirmationToast('Your account was deleted');
  router.dismissTo('/account');
  useSessionStore.getState().endSession();
}

export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  return useQuery({
    queryKey: ['deletionPreview'],
    queryFn: ({ signal }) => fetchDeletionPreview(signal),
    // The user must never decide from an outdated list.
    gcTime: 0,
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, User> {
  const { photoStorage } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: DELETION_MUTATION_KEY,
    mutationFn: requestAccountDeletion,
    onSuccess: (_result, user) => completeDeletion(user, photoStorage),
    // If only the response was lost, this request gets a 401.
    onError: () => void queryClient.invalidateQueries({ queryKey: CURRENT_USER_QUERY_KEY }),
  });
}

/** Completes a deletion whose response was lost, once a 401 shows it. Call it once, at the root. */
export function useDeletionRecovery(): void {
  const { photoStorage } = useAdapters();
  const expiredUser = useSessionStore((state) => state.expiredUser);
  const areRequestsRestored = useIsHydrated(useAccountDeletionStore);
  const isQueueRestored = useIsHydrated(useUploadQueueStore);
  // The 401 can be the refusal of the request in flight.
  const isDeleting = useIsMutating({ mutationKey: DELETION_MUTATION_KEY }) > 0;
  const isReady = areRequestsRestored && isQueueRestored && !isDeleting;

  useEffect(() => {
    if (isReady && expiredUser && isUnauthorizedByDeletion(expiredUser)) {
      completeDeletion(expiredUser, photoStorage);
    }
  }, [isReady, expiredUser, photoStorage]);
}
