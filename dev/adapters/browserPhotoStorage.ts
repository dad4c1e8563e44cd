import type { PhotoStorage } from '@/adapters/photos/photos';

const STORE_NAME = 'photos';

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('dulang');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function runTransaction<T>(
  createRequest: (store: IDBObjectStore) => IDBRequest<T>
): Promise<T> {
  const database = await openDatabase();
  const transaction = database.transaction(STORE_NAME, 'readwrite');
  const request = createRequest(transaction.objectStore(STORE_NAME));
  // The connection closes after the transaction has finished.
  database.close();
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** IndexedDB, so that queued photos survive a reload. */
export const browserPhotoStorage: PhotoStorage = {
  async savePhoto(sourceUri, relativePath) {
    const blob = await readBlob(sourceUri);
    await runTransaction((store) => store.put(blob, relativePath));
  },
  deletePhoto: (relativePath) => runTransaction((store) => store.delete(relativePath)),
  async getPhotoUri(relativePath) {
    const blob = await runTransaction<Blob | undefined>((store) => store.get(relativePath));
    return blob ? URL.createObjectURL(blob) : null;
  },
  createUploadPart: readBlob,
};
