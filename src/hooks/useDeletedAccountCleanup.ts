import { useEffect } from 'react';

import { useAdapters } from '@/adapters/adapters';
import { showConfirmationToast } from '@/components/ui';
import { clearUserUploadQueue } from '@/services/uploadQueue/queueEntries';
import { useIsHydrated } from '@/stores/persistence';
import { useSessionStore } from '@/stores/sessionStore';
import { useUploadQueueStore } from '@/stores/uploadQueueStore';

/** Removes a deleted account's queued photos and tells the user. Call it once, at the root. */
export function useDeletedAccountCleanup(): void {
  const { photoStorage } = useAdapters();
  const deletedUserId = useSessionStore((state) => state.deletedUserId);
  const isQueueRestored = useIsHydrated(useUploadQueueStore);

  useEffect(() => {
    if (!deletedUserId || !isQueueRestored) return;
    void clearUserUploadQueue(deletedUserId, photoStorage);
    showConfirmationToast('Your account was deleted');
  }, [deletedUserId, isQueueRestored, photoStorage]);
}
