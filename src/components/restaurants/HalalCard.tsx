import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import type { Restaurant } from '@/services/restaurants';
import { SPACING } from '@/theme';
import { formatDate } from '@/utils/dates';
import { HALAL_STATUS_APPEARANCES, type HalalStatus } from '@/utils/halalStatus';

interface HalalCardProps {
  restaurant: Restaurant;
  status: HalalStatus;
}

function describeStatus({ certifier, certExpiry }: Restaurant, status: HalalStatus): string {
  if (status === 'muslim_friendly') {
    return 'Not certified Halal. Ask the staff about ingredients and preparation before you order.';
  }
  if (!certExpiry) return `${certifier} · no expiry date listed`;
  if (status === 'certified') return `${certifier} · valid until ${formatDate(certExpiry)}`;
  return `The certificate from ${certifier} was valid until ${formatDate(certExpiry)}. We have no record of a renewal, so ask to see a current one.`;
}

/** The Halal status, with the evidence for it and where the listing came from. */
export function HalalCard({ restaurant, status }: HalalCardProps): ReactElement {
  const { certificateNumber, verifiedAt, utcOffsetMinutes, dataSource } = restaurant;
  const { label, icon, tone } = HALAL_STATUS_APPEARANCES[status];

  return (
    <Card tone={tone} aria-label="Halal status" style={styles.card}>
      <Icon name={icon} size={28} tone={tone} />
      <View style={styles.details}>
        <Text variant="subheading" tone={tone}>
          {label}
        </Text>
        <Text variant="caption">{describeStatus(restaurant, status)}</Text>
        {certificateNumber && status !== 'muslim_friendly' && (
          <Text variant="caption" selectable>
            Certificate no. {certificateNumber}
          </Text>
        )}
        <Text variant="caption" tone="secondary">
          {verifiedAt
            ? `Last checked on ${formatDate(verifiedAt, utcOffsetMinutes)}`
            : 'Not checked by our team yet'}
        </Text>
        {dataSource && (
          <Text variant="caption" tone="secondary">
            Source: {dataSource}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md },
  details: { flex: 1, gap: 2 },
});
