import type { PhotoStorage } from '@/adapters/photos/photos';
import { deleteAccount } from '@/services/account';
import { ApiError } from '@/services/api/errors';
import { clearUserUploadQueue } from '@/services/uploadQueue/queueEntries';
import { useAccountDeletionStore, type DeletionRequest } from '@/stores/accountDeletionStore';
import type { User } from '@/stores/sessionStore';

// The server can still be deleting an account after the request has timed out.
const MAX_DELETION_DURATION_MS = 10 * 60_000;

const getDeletionState = useAccountDeletionStore.getState;

function findRequest(email: string): DeletionRequest | undefined {
  return getDeletionState().requests.find((request) => request.email === email);
}

/** Deletes the account of `user`. The request stays recorded unless the server refuses it. */
export async function requestAccountDeletion(user: User): Promise<void> {
  const isRepeat = findRequest(user.email) !== undefined;
  getDeletionState().addRequest(user);
  try {
    await deleteAccount();
  } catch (error) {
    const isRefused = error instanceof ApiError && error.status < 500;
    // A refused repeat leaves the outcome of the earlier request unknown.
    if (isRefused && !isRepeat) getDeletionState().removeRequest(user.id);
    throw error;
  }
}

export function removeDeletedUserData(userId: string, photoStorage: PhotoStorage): void {
  void clearUserUploadQueue(userId, photoStorage);
  getDeletionState().removeRequest(userId);
}

/** True if a 401 for `user` follows a deletion request, and the session cannot have expired. */
export function isUnauthorizedByDeletion(user: User): boolean {
  const request = findRequest(user.email);
  const { sessionValidUntil } = getDeletionState();
  return request?.userId === user.id && Date.now() < (sessionValidUntil ?? 0);
}

/** An address keeps its user id for as long as its account exists. */
export function resolveRequestOnSignIn(user: User, photoStorage: PhotoStorage): void {
  const request = findRequest(user.email);
  if (request?.userId === user.id) getDeletionState().removeRequest(user.id);
  else if (request) removeDeletedUserData(request.userId, photoStorage);
}

/** Call it when the server has returned `user`, whose earlier request therefore had no effect. */
export function discardFailedRequest(user: User): void {
  const request = findRequest(user.email);
  if (request && Date.now() - request.sentAt > MAX_DELETION_DURATION_MS) {
    getDeletionState().removeRequest(user.id);
  }
}
