import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { PhotoLabel } from '@/services/contributions';
import { createPersistOptions } from '@/stores/persistence';

export interface QueuedContribution {
  id: string;
  userId: string;
  barcode: string;
  photos: { relativePath: string; label: PhotoLabel }[];
  state: 'queued_local' | 'failed';
  /** In the user's words; null unless `state` is `failed`. */
  failureReason: string | null;
  createdAt: string;
}

/** A contribution that its user has deleted, and of which the server may still hold a copy. */
export type QueuedDeletion = Pick<QueuedContribution, 'id' | 'userId'>;

interface Backoff {
  failureCount: number;
  /** Milliseconds since the epoch. */
  retryAt: number;
}

interface UploadQueueState {
  /** Oldest first, for all users of this device. */
  uploads: QueuedContribution[];
  deletions: QueuedDeletion[];
  /** By contribution id. It is not saved, so a restart retries at once. */
  backoffs: Record<string, Backoff | undefined>;
  activeUploadId: string | null;
  addUpload: (upload: QueuedContribution) => void;
  failUpload: (id: string, failureReason: string) => void;
  retryUpload: (id: string) => void;
  /** Replaces the upload with the same id, if there is one. */
  addDeletion: (deletion: QueuedDeletion) => void;
  /** Removes the uploads and the deletions that match `predicate`. */
  removeEntries: (predicate: (entry: QueuedDeletion) => boolean) => void;
  recordTransientFailure: (id: string) => void;
  clearBackoffs: () => void;
  setActiveUploadId: (id: string | null) => void;
}

const INITIAL_BACKOFF_MS = 5000;
const MAX_BACKOFF_MS = 15 * 60_000;

export const useUploadQueueStore = create<UploadQueueState>()(
  persist(
    (set, get) => {
      function setFailureReason(id: string, failureReason: string | null): void {
        const state = failureReason === null ? 'queued_local' : 'failed';
        set({
          uploads: get().uploads.map((upload) =>
            upload.id === id ? { ...upload, state, failureReason } : upload
          ),
          backoffs: { ...get().backoffs, [id]: undefined },
        });
      }

      return {
        uploads: [],
        deletions: [],
        backoffs: {},
        activeUploadId: null,
        addUpload: (upload) =>
          set({ uploads: [...get().uploads.filter(({ id }) => id !== upload.id), upload] }),
        failUpload: setFailureReason,
        retryUpload: (id) => setFailureReason(id, null),
        addDeletion: (deletion) =>
          set({
            uploads: get().uploads.filter(({ id }) => id !== deletion.id),
            deletions: [...get().deletions, deletion],
            backoffs: { ...get().backoffs, [deletion.id]: undefined },
          }),
        removeEntries: (predicate) =>
          set({
            uploads: get().uploads.filter((upload) => !predicate(upload)),
            deletions: get().deletions.filter((deletion) => !predicate(deletion)),
          }),
        recordTransientFailure: (id) => {
          const previousCount = get().backoffs[id]?.failureCount ?? 0;
          const delayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** previousCount, MAX_BACKOFF_MS);
          const backoff = { failureCount: previousCount + 1, retryAt: Date.now() + delayMs };
          set({ backoffs: { ...get().backoffs, [id]: backoff } });
        },
        clearBackoffs: () => set({ backoffs: {} }),
        setActiveUploadId: (activeUploadId) => set({ activeUploadId }),
      };
    },
    createPersistOptions({
      name: 'uploadQueue',
      version: 1,
      partialize: ({ uploads, deletions }: UploadQueueState) => ({ uploads, deletions }),
    })
  )
);
