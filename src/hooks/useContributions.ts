import {
  useIsRestoring,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { useAdapters } from '@/adapters/adapters';
import { flattenPages, useCursorQuery, type CursorQueryResult } from '@/hooks/useCursorQuery';
import { queryClient } from '@/services/api/queryClient';
import { USER_PERSISTENCE } from '@/services/api/queryPersistence';
import type { Page } from '@/services/api/types';
import { fetchContributions, type Contribution } from '@/services/contributions';
import {
  deletePendingContribution,
  enqueueContribution,
  type NewContribution,
} from '@/services/uploadQueue/queueEntries';
import { startQueueRunner } from '@/services/uploadQueue/queueRunner';
import { useIsHydrated } from '@/stores/persistence';
import { useCurrentUser } from '@/stores/sessionStore';
import { useUploadQueueStore, type QueuedContribution } from '@/stores/uploadQueueStore';

export type OwnContribution = Contribution | QueuedContribution;

interface OwnContributions {
  query: CursorQueryResult<Page<OwnContribution>>;
  /** Those on the device, then those on the server; undefined while neither source has data. */
  items: OwnContribution[] | undefined;
}

type ContributionPages = InfiniteData<Page<Contribution>>;

const EMPTY_PAGES: ContributionPages = {
  pages: [{ items: [], nextCursor: null }],
  pageParams: [undefined],
};

function getListKey(userId: string): QueryKey {
  return ['contributions', userId];
}

/** Removes `id` from the cached list and puts `replacement` first, without waiting for a refetch. */
function replaceCachedContribution(userId: string, id: string, replacement?: Contribution): void {
  const queryKey = getListKey(userId);
  const cached = queryClient.getQueryState<ContributionPages>(queryKey);
  const data = cached?.data ?? (replacement && EMPTY_PAGES);
  if (data) {
    const pages = data.pages.map((page, index) => {
      const items = page.items.filter((item) => item.id !== id);
      return { ...page, items: replacement && index === 0 ? [replacement, ...items] : items };
    });
    // The other items are no newer than before.
    const updatedAt = cached?.dataUpdatedAt || undefined;
    queryClient.setQueryData(queryKey, { ...data, pages }, { updatedAt });
  }
  void queryClient.invalidateQueries({ queryKey });
}

/** Runs the upload queue while a user is signed in. Call it once, at the root. */
export function useUploadQueueRunner(): void {
  const { photoStorage } = useAdapters();
  const userId = useCurrentUser()?.id;
  const isQueueRestored = useIsHydrated(useUploadQueueStore);
  const isCacheRestored = !useIsRestoring();

  useEffect(() => {
    if (userId === undefined || !isQueueRestored || !isCacheRestored) return;
    return startQueueRunner({
      userId,
      photoStorage,
      onUploaded: (uploaded) => replaceCachedContribution(userId, uploaded.id, uploaded),
      onDeletionSettled: (id) => replaceCachedContribution(userId, id),
    });
  }, [userId, isQueueRestored, isCacheRestored, photoStorage]);
}

export function useOwnContributions(userId: string): OwnContributions {
  const uploads = useUploadQueueStore((state) => state.uploads);
  const deletions = useUploadQueueStore((state) => state.deletions);
  const query = useCursorQuery({
    queryKey: getListKey(userId),
    fetchPage: ({ cursor, signal }) => fetchContributions(cursor, signal),
    subscribed: useIsFocused(),
    ...USER_PERSISTENCE,
  });

  const items = useMemo(() => {
    const serverItems = flattenPages(query.data).filter(
      ({ id }) => !deletions.some((deletion) => deletion.id === id)
    );
    // After a lost response a contribution is in both places, and the server's state is true.
    const deviceItems = uploads.filter(
      (upload) => upload.userId === userId && !serverItems.some(({ id }) => id === upload.id)
    );
    if (!query.data && deviceItems.length === 0) return undefined;
    return [...deviceItems.reverse(), ...serverItems];
  }, [query.data, uploads, deletions, userId]);

  return { query, items };
}

/** The URI of each photo of `upload`, or null for a missing file; undefined while loading. */
export function useQueuedPhotoUris(upload: QueuedContribution): (string | null)[] | undefined {
  const { photoStorage } = useAdapters();
  const relativePaths = upload.photos.map(({ relativePath }) => relativePath);
  return useQuery({
    queryKey: ['queuedPhotoUris', relativePaths, upload.state],
    queryFn: () => Promise.all(relativePaths.map((path) => photoStorage.getPhotoUri(path))),
    staleTime: Infinity,
  }).data;
}

export function useEnqueueContribution(): UseMutationResult<void, Error, NewContribution> {
  const { photoStorage } = useAdapters();
  return useMutation({
    mutationFn: (contribution) => enqueueContribution(contribution, photoStorage),
  });
}

export function useDeleteContribution(userId: string): UseMutationResult<void, Error, string> {
  const { photoStorage } = useAdapters();
  return useMutation({
    mutationFn: (id) => deletePendingContribution({ id, userId }, photoStorage),
    onSuccess: (_result, id) => replaceCachedContribution(userId, id),
    // A refusal means that the state on screen is out of date.
    onError: () => void queryClient.invalidateQueries({ queryKey: getListKey(userId) }),
  });
}
