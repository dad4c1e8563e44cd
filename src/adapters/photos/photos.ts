/**
 * Each function resolves to the URIs of compressed temporary JPEG files, or to an empty array if
 * the user cancelled, and rejects if a photo cannot be read.
 */
export interface PhotoPicker {
  /** Requires camera permission. */
  takePhoto(): Promise<string[]>;
  /** Uses the system picker, which requires no permission. `limit` is at least 1. */
  pickPhotos(limit: number): Promise<string[]>;
  /** Returns, once, a result that arrived after Android had destroyed the app's activity. */
  recoverPhotos(): Promise<string[]>;
}

/**
 * Durable photo files. Persist `relativePath` (such as `<id>-0.jpg`), never a URI: iOS moves the
 * app's directory on each update.
 */
export interface PhotoStorage {
  /** Copies `sourceUri`, replacing any file at `relativePath`. */
  savePhoto(sourceUri: string, relativePath: string): Promise<void>;
  /** Succeeds if the file is already missing. */
  deletePhoto(relativePath: string): Promise<void>;
  /** The URI for display or for `createUploadPart`; null if the file is missing. */
  getPhotoUri(relativePath: string): Promise<string | null>;
  /** The value for `FormData.append`. `uri` comes from `getPhotoUri` or from the PhotoPicker. */
  createUploadPart(uri: string): Promise<Blob>;
}
