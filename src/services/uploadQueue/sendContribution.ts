import type { PhotoStorage } from '@/adapters/photos/photos';
import { ApiError, getErrorMessage, NetworkError } from '@/services/api/errors';
import {
  createContribution,
  uploadContributionPhotos,
  type Contribution,
  type PhotoPart,
} from '@/services/contributions';
import type { QueuedContribution } from '@/stores/uploadQueueStore';

// A 401 also ends the session, which pauses the queue. After a 404 the draft is created again.
const TRANSIENT_STATUSES = [401, 404, 408, 429];

class MissingPhotoError extends Error {
  override readonly name = 'MissingPhotoError';
}

export function isTransientError(error: unknown): boolean {
  if (error instanceof NetworkError) return true;
  return (
    error instanceof ApiError && (error.status >= 500 || TRANSIENT_STATUSES.includes(error.status))
  );
}

export function getFailureReason(error: unknown): string {
  return error instanceof MissingPhotoError
    ? 'A photo is no longer on this phone. Delete this one and take the photos again.'
    : getErrorMessage(error);
}

async function createPhotoPart(
  { relativePath, label }: QueuedContribution['photos'][number],
  photoStorage: PhotoStorage
): Promise<PhotoPart> {
  // fetch would report a missing file as a network failure, which is retried indefinitely.
  const uri = await photoStorage.getPhotoUri(relativePath);
  if (uri === null) throw new MissingPhotoError(`No file at relativePath=${relativePath}`);
  return { content: await photoStorage.createUploadPart(uri), label };
}

/**
 * Makes one upload attempt. `signal` does not abort the creation of the draft, because a deletion
 * could then reach the server before it.
 */
export async function sendContribution(
  { id, barcode, photos }: QueuedContribution,
  photoStorage: PhotoStorage,
  signal: AbortSignal
): Promise<Contribution> {
  const contribution = await createContribution({ id, barcode });
  // An earlier attempt succeeded, and its response was lost.
  if (contribution.state !== 'draft') return contribution;

  const parts = await Promise.all(photos.map((photo) => createPhotoPart(photo, photoStorage)));
  if (signal.aborted) throw new NetworkError({ isTimeout: false, cause: signal.reason });
  return uploadContributionPhotos(id, parts, signal);
}
