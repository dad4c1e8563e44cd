import type { ComponentProps, ReactElement } from 'react';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Card, SectionHeader, Text } from '@/components/ui';
import type { Registration } from '@/services/registrations';

interface ProofSectionProps extends Omit<ComponentProps<typeof PhotoStrip>, 'photos'> {
  registration: Registration;
}

export function ProofSection({ registration, ...stripProps }: ProofSectionProps): ReactElement {
  const photos = registration.proofUrls.map((url) => ({ url, isPrivate: true }));

  return (
    <>
      <SectionHeader title="Proof" />
      {(photos.length > 0 || stripProps.onAdd) && <PhotoStrip photos={photos} {...stripProps} />}
      {registration.proofNote ? (
        <Card>
          <Text variant="captionStrong" tone="secondary">
            Note from the Dulang team
          </Text>
          <Text selectable>{registration.proofNote}</Text>
        </Card>
      ) : null}
    </>
  );
}
