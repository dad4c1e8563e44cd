import type { ReactElement } from 'react';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Badge, BadgeRow } from '@/components/ui';
import type { ContributionReview, MachineHints } from '@/services/reviews';
import { getUploadedPhotos } from '@/utils/contributions';

interface ReviewPhotosProps {
  review: ContributionReview;
}

function describeDefects({
  photoIndex,
  isBlurred,
  duplicateOfIndex,
}: MachineHints['photos'][number]): string[] {
  const name = `Photo ${photoIndex + 1}`;
  return [
    ...(isBlurred ? [`${name} looks blurred`] : []),
    ...(duplicateOfIndex === null ? [] : [`${name} repeats photo ${duplicateOfIndex + 1}`]),
  ];
}

/** A contribution's photos, with the defects that were detected automatically. */
export function ReviewPhotos({ review }: ReviewPhotosProps): ReactElement {
  const defects = review.machineHints?.photos.flatMap(describeDefects) ?? [];

  return (
    <>
      <PhotoStrip photos={getUploadedPhotos(review)} />
      {defects.length > 0 && (
        <BadgeRow>
          {defects.map((defect) => (
            <Badge key={defect} label={defect} tone="warning" icon="sparkles-outline" />
          ))}
        </BadgeRow>
      )}
    </>
  );
}
