import type { ReactElement } from 'react';

import { Banner, Button } from '@/components/ui';
import { useQueuedPhotoUris } from '@/hooks/useContributions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUploadQueueStore, type QueuedContribution } from '@/stores/uploadQueueStore';
import { PHOTO_LABEL_NAMES } from '@/utils/contributions';

import { ContributionCardFrame, type StateAppearance } from './ContributionCardFrame';

interface QueuedContributionCardProps {
  upload: QueuedContribution;
  onDelete: () => void;
}

const WAITING_BADGE = {
  label: 'Waiting to upload',
  icon: 'time-outline',
  tone: 'neutral',
} as const;

const APPEARANCES = {
  offline: {
    ...WAITING_BADGE,
    description: "Saved on this phone. It will upload when you're back online.",
  },
  waiting: { ...WAITING_BADGE, description: 'Saved on this phone, and next in line.' },
  delayed: {
    ...WAITING_BADGE,
    description: "Saved on this phone. It didn't go through, so Dulang will try again shortly.",
  },
  uploading: {
    label: 'Uploading',
    icon: 'cloud-upload-outline',
    tone: 'neutral',
    description: 'You can keep using Dulang meanwhile.',
  },
  failed: { label: 'Upload failed', icon: 'alert-circle', tone: 'danger' },
} satisfies Record<string, StateAppearance>;

function useUploadPhase({ id, state }: QueuedContribution): keyof typeof APPEARANCES {
  const isOnline = useIsOnline();
  const isActive = useUploadQueueStore((queue) => queue.activeUploadId === id);
  const isDelayed = useUploadQueueStore((queue) => queue.backoffs[id] !== undefined);
  if (state === 'failed') return 'failed';
  if (!isOnline) return 'offline';
  if (isActive) return 'uploading';
  return isDelayed ? 'delayed' : 'waiting';
}

/** A contribution that exists only on this device. */
export function QueuedContributionCard({
  upload,
  onDelete,
}: QueuedContributionCardProps): ReactElement {
  const phase = useUploadPhase(upload);
  const retryUpload = useUploadQueueStore((queue) => queue.retryUpload);
  const uris = useQueuedPhotoUris(upload);
  const photos = upload.photos.flatMap(({ label }, index) => {
    const url = uris?.[index];
    return url ? [{ url, caption: PHOTO_LABEL_NAMES[label] }] : [];
  });

  return (
    <ContributionCardFrame
      contribution={upload}
      appearance={APPEARANCES[phase]}
      photos={photos}
      onDelete={onDelete}
    >
      {upload.failureReason !== null && <Banner tone="danger" message={upload.failureReason} />}
      {(phase === 'failed' || phase === 'delayed') && (
        <Button
          compact
          variant="secondary"
          icon="refresh"
          label="Retry"
          onPress={() => retryUpload(upload.id)}
        />
      )}
    </ContributionCardFrame>
  );
}
