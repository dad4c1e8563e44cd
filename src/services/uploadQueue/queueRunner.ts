import { focusManager, onlineManager } from '@tanstack/react-query';

import type { PhotoStorage } from '@/adapters/photos/photos';
import { deleteContribution, type Contribution } from '@/services/contributions';
import { deleteQueuedPhotos } from '@/services/uploadQueue/queueEntries';
import {
  getFailureReason,
  isTransientError,
  sendContribution,
} from '@/services/uploadQueue/sendContribution';
import { useSessionStore } from '@/stores/sessionStore';
import {
  useUploadQueueStore,
  type QueuedContribution,
  type QueuedDeletion,
} from '@/stores/uploadQueueStore';

interface QueueRunnerOptions {
  userId: string;
  photoStorage: PhotoStorage;
  onUploaded: (contribution: Contribution) => void;
  /** Also called after a refusal, when a reviewer has opened the contribution in the meantime. */
  onDeletionSettled: (id: string) => void;
}

type QueueEntry = QueuedContribution | QueuedDeletion;

const getQueue = useUploadQueueStore.getState;

function getRetryDelayMs({ id }: QueueEntry): number {
  return (getQueue().backoffs[id]?.retryAt ?? 0) - Date.now();
}

function isUploadQueued(id: string): boolean {
  return getQueue().uploads.some((upload) => upload.id === id);
}

async function runUpload(
  upload: QueuedContribution,
  { photoStorage, onUploaded }: QueueRunnerOptions,
  stopSignal: AbortSignal
): Promise<void> {
  const removalController = new AbortController();
  const unsubscribe = useUploadQueueStore.subscribe(() => {
    if (!isUploadQueued(upload.id)) removalController.abort();
  });
  const signal = AbortSignal.any([stopSignal, removalController.signal]);
  getQueue().setActiveUploadId(upload.id);
  try {
    const contribution = await sendContribution(upload, photoStorage, signal);
    if (signal.aborted) return;
    onUploaded(contribution);
    getQueue().removeEntries(({ id }) => id === upload.id);
    await deleteQueuedPhotos(upload.photos, photoStorage);
  } catch (error) {
    if (signal.aborted) return;
    if (isTransientError(error)) getQueue().recordTransientFailure(upload.id);
    else getQueue().failUpload(upload.id, getFailureReason(error));
  } finally {
    unsubscribe();
    getQueue().setActiveUploadId(null);
  }
}

async function runDeletion(id: string, { onDeletionSettled }: QueueRunnerOptions): Promise<void> {
  try {
    await deleteContribution(id);
  } catch (error) {
    if (isTransientError(error)) return getQueue().recordTransientFailure(id);
  }
  onDeletionSettled(id);
  getQueue().removeEntries((entry) => entry.id === id);
}

/**
 * Sends the queue entries of `userId`, one at a time, until the returned function is called.
 * Each entry has its own backoff, so one that keeps failing does not block the others.
 */
export function startQueueRunner(options: QueueRunnerOptions): () => void {
  const { userId } = options;
  const stopController = new AbortController();
  let isProcessing = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function getSendableEntries(): QueueEntry[] {
    // Requests carry the current session's token, which changes before the runner is stopped.
    const isSignedIn = useSessionStore.getState().user?.id === userId;
    if (stopController.signal.aborted || !isSignedIn || !onlineManager.isOnline()) return [];
    const { deletions, uploads } = getQueue();
    return [...deletions, ...uploads.filter(({ state }) => state === 'queued_local')].filter(
      (entry) => entry.userId === userId
    );
  }

  function findDueEntry(): QueueEntry | undefined {
    return getSendableEntries().find((entry) => getRetryDelayMs(entry) <= 0);
  }

  async function processQueue(): Promise<void> {
    if (isProcessing) return;
    isProcessing = true;
    clearTimeout(retryTimer);
    for (let entry = findDueEntry(); entry; entry = findDueEntry()) {
      if ('photos' in entry) await runUpload(entry, options, stopController.signal);
      else await runDeletion(entry.id, options);
    }
    isProcessing = false;
    const delays = getSendableEntries().map(getRetryDelayMs);
    if (delays.length > 0) retryTimer = setTimeout(processQueue, Math.min(...delays));
  }

  // Clearing the backoffs changes the store, which starts processQueue.
  const unsubscribeFunctions = [
    useUploadQueueStore.subscribe(() => void processQueue()),
    onlineManager.subscribe((isOnline) => isOnline && getQueue().clearBackoffs()),
    focusManager.subscribe((isFocused) => isFocused && getQueue().clearBackoffs()),
  ];
  getQueue().clearBackoffs();

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(retryTimer);
    stopController.abort();
  };
}
