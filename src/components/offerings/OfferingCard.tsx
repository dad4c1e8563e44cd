import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SeasonBadges } from '@/components/offerings/SeasonBadges';
import { Badge, BadgeRow, Card, ListRow, Thumbnail } from '@/components/ui';
import type { Offering } from '@/services/offerings';
import { formatMoney } from '@/utils/money';
import { ANIMALS, SERVICES } from '@/utils/offerings';

interface OfferingCardProps {
  offering: Offering;
}

export const OFFERING_THUMBNAIL_SIZE = 48;

/** A row of the staff list. */
export function OfferingCard({ offering }: OfferingCardProps): ReactElement {
  const service = SERVICES[offering.type];
  const animal = ANIMALS[offering.animal];

  return (
    <Card padded={false}>
      <ListRow
        strong
        title={`${service.name} · ${animal.name}`}
        subtitle={`${formatMoney(offering.priceCents)} a share`}
        leading={
          <Thumbnail
            illustration={animal.illustration}
            tint={service.tint}
            size={OFFERING_THUMBNAIL_SIZE}
          />
        }
        onPress={() => router.push(`/staff/offerings/${offering.id}`)}
      >
        <BadgeRow>
          {offering.active ? (
            <SeasonBadges offerings={[offering]} />
          ) : (
            <Badge icon="eye-off-outline" label="Hidden" />
          )}
        </BadgeRow>
      </ListRow>
    </Card>
  );
}
