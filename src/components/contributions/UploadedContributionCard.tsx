import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner, Button } from '@/components/ui';
import type { Contribution } from '@/services/contributions';
import { getUploadedPhotos } from '@/utils/contributions';

import { ContributionCardFrame, type StateAppearance } from './ContributionCardFrame';

interface UploadedContributionCardProps {
  contribution: Contribution;
  onDelete: () => void;
}

const UPLOADED_APPEARANCE: StateAppearance = {
  label: 'Uploaded',
  icon: 'cloud-done-outline',
  tone: 'info',
  description: 'Waiting for our team to review it.',
};

const APPEARANCES: Record<Contribution['state'], StateAppearance> = {
  // The server lists no drafts.
  draft: UPLOADED_APPEARANCE,
  uploaded: UPLOADED_APPEARANCE,
  in_review: {
    label: 'In review',
    icon: 'eye-outline',
    tone: 'warning',
    description: 'Our team is looking at your photos.',
  },
  accepted: {
    label: 'Photos accepted',
    icon: 'checkmark',
    tone: 'success',
    description: 'Thank you. Everyone who scans this product now sees what we found.',
  },
  rejected: { label: 'Not accepted', icon: 'close', tone: 'danger' },
};

export function UploadedContributionCard({
  contribution,
  onDelete,
}: UploadedContributionCardProps): ReactElement {
  const { barcode, state, reviewerNote } = contribution;

  return (
    <ContributionCardFrame
      contribution={contribution}
      appearance={APPEARANCES[state]}
      photos={getUploadedPhotos(contribution)}
      onDelete={state === 'uploaded' ? onDelete : undefined}
    >
      {reviewerNote !== null && (
        <Banner icon="chatbubble-outline" title="From our team:" message={reviewerNote} />
      )}
      {state === 'accepted' && (
        <Button
          compact
          variant="secondary"
          label="View product"
          onPress={() => router.push(`/products/${barcode}`)}
        />
      )}
      {state === 'rejected' && (
        <Button
          compact
          variant="secondary"
          icon="camera-outline"
          label="Send new photos"
          onPress={() => router.push(`/contribute?barcode=${barcode}`)}
        />
      )}
    </ContributionCardFrame>
  );
}
