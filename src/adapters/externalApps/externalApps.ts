import type { Coordinate } from '@/adapters/location/location';

export interface Destination extends Coordinate {
  name: string;
  /** ISO 3166-1 alpha-2 code. */
  country: string;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** Bytes rather than text, because decoding a CSV response drops its byte-order mark. */
  bytes: Uint8Array<ArrayBuffer>;
}

/**
 * Each function resolves to false if no app could be opened, and never rejects.
 * A dismissed share sheet is not a failure.
 */
export interface ExternalApps {
  openDirections(destination: Destination): Promise<boolean>;
  openDialer(phoneNumber: string): Promise<boolean>;
  openSettings(): Promise<boolean>;
  shareText(message: string): Promise<boolean>;
  shareFile(file: SharedFile): Promise<boolean>;
}
