export interface Photo {
  /** The API's relative URL, or the local URI of a photo that has not been uploaded. */
  url: string;
  /** Sends the session token, which contribution and proof photos require. */
  isPrivate?: boolean;
  caption?: string;
}

/** The accessibility label of the photo at zero-based `index`, such as "Photo 2, Ingredients". */
export function formatPhotoLabel({ caption }: Photo, index: number): string {
  return caption ? `Photo ${index + 1}, ${caption}` : `Photo ${index + 1}`;
}
