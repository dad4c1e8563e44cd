import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, ListGroup, ListRow, Text, Thumbnail, type IllustrationName } from '@/components/ui';
import type { StaffOverview } from '@/services/staff';
import type { Tint, Tone } from '@/theme';

interface WaitingCountsProps {
  overview: StaffOverview;
}

interface Queue {
  countField: keyof StaffOverview;
  title: string;
  subtitle: string;
  illustration: IllustrationName;
  tint: Tint;
  tone: Tone;
  href: Href;
}

const QUEUES: Queue[] = [
  {
    countField: 'contributionCount',
    title: 'Review queue',
    subtitle: 'Product photos to check',
    illustration: 'camera',
    tint: 'blue',
    tone: 'warning',
    href: '/staff/contributions',
  },
  {
    countField: 'reportCount',
    title: 'Reports',
    subtitle: 'Errors that people found',
    illustration: 'flag',
    tint: 'peach',
    tone: 'warning',
    href: '/staff/reports',
  },
  {
    countField: 'registrationCount',
    title: 'Registrations',
    subtitle: 'Paid and not yet distributed',
    illustration: 'goat',
    tint: 'purple',
    tone: 'warning',
    href: '/staff/registrations',
  },
  {
    countField: 'dueCertificateCount',
    title: 'Certificates',
    subtitle: 'Expired, or due within 30 days',
    illustration: 'calendar',
    tint: 'green',
    tone: 'warning',
    href: '/staff/restaurants?certificates=due',
  },
  {
    countField: 'failingRefundCount',
    title: 'Refunds',
    subtitle: 'Still failing after retries',
    illustration: 'card',
    tint: 'yellow',
    tone: 'danger',
    href: '/staff/orders?refunds=failing',
  },
];

export function WaitingCounts({ overview }: WaitingCountsProps): ReactElement {
  return (
    <ListGroup title="Waiting for you">
      {QUEUES.map(({ countField, title, subtitle, illustration, tint, tone, href }) => {
        const count = overview[countField];
        return (
          <ListRow
            key={countField}
            strong
            title={title}
            subtitle={subtitle}
            aria-label={`${title}, ${count} waiting`}
            leading={<Thumbnail illustration={illustration} tint={tint} size={48} />}
            accessory={
              count > 0 ? (
                <Badge label={count.toLocaleString('en-SG')} tone={tone} />
              ) : (
                <Text variant="caption" tone="secondary">
                  None
                </Text>
              )
            }
            onPress={() => router.push(href)}
          />
        );
      })}
    </ListGroup>
  );
}
