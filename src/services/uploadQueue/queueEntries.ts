import { onlineManager } from '@tanstack/react-query';

import type { PhotoStorage } from '@/adapters/photos/photos';
import { NetworkError } from '@/services/api/errors';
import { deleteContribution, type PhotoLabel } from '@/services/contributions';
import {
  useUploadQueueStore,
  type QueuedContribution,
  type QueuedDeletion,
} from '@/stores/uploadQueueStore';

export interface NewContribution extends Pick<QueuedContribution, 'id' | 'userId' | 'barcode'> {
  /** Temporary files, which the system may purge. */
  photos: { uri: string; label: PhotoLabel }[];
}

/** Never rejects: a file that cannot be deleted must not keep its entry in the queue. */
export async function deleteQueuedPhotos(
  photos: QueuedContribution['photos'],
  photoStorage: PhotoStorage
): Promise<void> {
  await Promise.allSettled(photos.map((photo) => photoStorage.deletePhoto(photo.relativePath)));
}

/** Copies the photos to durable storage and queues them. If a copy fails, nothing is kept. */
export async function enqueueContribution(
  { photos, ...fields }: NewContribution,
  photoStorage: PhotoStorage
): Promise<void> {
  const storedPhotos: QueuedContribution['photos'] = [];
  try {
    for (const [index, { uri, label }] of photos.entries()) {
      const relativePath = `${fields.id}-${index}.jpg`;
      storedPhotos.push({ relativePath, label });
      await photoStorage.savePhoto(uri, relativePath);
    }
  } catch (error) {
    await deleteQueuedPhotos(storedPhotos, photoStorage);
    throw error;
  }
  useUploadQueueStore.getState().addUpload({
    ...fields,
    photos: storedPhotos,
    state: 'queued_local',
    failureReason: null,
    createdAt: new Date().toISOString(),
  });
}

/**
 * Deletes a queued, failed or uploaded contribution, on the server too: at once where possible, so
 * that a refusal can be shown, and otherwise through the queue.
 */
export async function deletePendingContribution(
  deletion: QueuedDeletion,
  photoStorage: PhotoStorage
): Promise<void> {
  const { uploads, addDeletion } = useUploadQueueStore.getState();
  const upload = uploads.find(({ id }) => id === deletion.id);
  // A request of this upload may be in flight or unanswered, so the deletion has to follow it.
  if (upload || !onlineManager.isOnline()) {
    addDeletion(deletion);
    return deleteQueuedPhotos(upload?.photos ?? [], photoStorage);
  }
  try {
    await deleteContribution(deletion.id);
  } catch (error) {
    if (!(error instanceof NetworkError)) throw error;
    addDeletion(deletion);
  }
}

/** Removes the queue entries and photo files of `userId` from this device. */
export async function clearUserUploadQueue(
  userId: string,
  photoStorage: PhotoStorage
): Promise<void> {
  const { uploads, removeEntries } = useUploadQueueStore.getState();
  const photos = uploads.flatMap((upload) => (upload.userId === userId ? upload.photos : []));
  removeEntries((entry) => entry.userId === userId);
  await deleteQueuedPhotos(photos, photoStorage);
}
