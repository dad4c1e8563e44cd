import { File, Paths } from 'expo-file-system';

import type { PhotoStorage } from '@/adapters/photos/photos';

// The system can purge the cache directory at any time, but not the document directory.
function getStoredFile(relativePath: string): File {
  return new File(Paths.document, 'photos', relativePath);
}

export const devicePhotoStorage: PhotoStorage = {
  async savePhoto(sourceUri, relativePath) {
    const file = getStoredFile(relativePath);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(file, { overwrite: true });
  },
  async deletePhoto(relativePath) {
    const file = getStoredFile(relativePath);
    if (file.exists) file.delete();
  },
  async getPhotoUri(relativePath) {
    const file = getStoredFile(relativePath);
    return file.exists ? file.uri : null;
  },
  // Expo's fetch rejects React Native's { uri, name, type } part, and reads a File's bytes.
  async createUploadPart(uri) {
    return new File(uri);
  },
};
