import type { Photo } from '@/components/photos/photo';
import type { Contribution, PhotoLabel } from '@/services/contributions';

export const PHOTO_LABEL_NAMES: Record<PhotoLabel, string> = {
  front: 'Front',
  ingredients: 'Ingredients',
  logo: 'Certificate logo',
  other: 'Other',
};

export function getUploadedPhotos({ photos }: Pick<Contribution, 'photos'>): Photo[] {
  return photos.map(({ url, label }) => ({
    url,
    isPrivate: true,
    caption: PHOTO_LABEL_NAMES[label],
  }));
}
