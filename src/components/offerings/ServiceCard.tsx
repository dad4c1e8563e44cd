import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SeasonBadges } from '@/components/offerings/SeasonBadges';
import { BadgeRow, Card, Icon, Illustration, IllustrationPanel, Text } from '@/components/ui';
import type { Offering, ServiceType } from '@/services/offerings';
import { COLORS, SPACING } from '@/theme';
import { formatDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { ANIMALS, getNextOpeningDate, isOfferingOpen, SERVICES } from '@/utils/offerings';

interface ServiceCardProps {
  type: ServiceType;
  offerings: Offering[];
}

const PANEL_WIDTH_RATIO = 0.28;
const MIN_PRICE_COLUMN_WIDTH = 72;

function describeClosure(offering: Offering): string {
  const openingDate = getNextOpeningDate([offering]);
  const closure = openingDate ? `closed until ${formatDate(openingDate)}` : 'closed';
  return `${ANIMALS[offering.animal].name}: registration ${closure}`;
}

export function ServiceCard({ type, offerings }: ServiceCardProps): ReactElement {
  const { name, summary, illustration, tint } = SERVICES[type];
  const { width, fontScale } = useWindowDimensions();
  const panelWidth = (width * PANEL_WIDTH_RATIO) / fontScale;
  // When every animal is closed, the badges say so.
  const closedOfferings = offerings.some(isOfferingOpen)
    ? offerings.filter((offering) => !isOfferingOpen(offering))
    : [];

  return (
    <Card raised padded={false} onPress={() => router.push(`/services/${type}`)}>
      <View style={styles.row}>
        <IllustrationPanel tint={tint} patterned style={[styles.panel, { width: panelWidth }]}>
          <Illustration name={illustration} size={panelWidth * 0.8} />
        </IllustrationPanel>
        <View style={styles.summary}>
          <View style={styles.title}>
            <Text variant="heading">{name}</Text>
            <Icon name="chevron-forward" size={18} />
          </View>
          <Text variant="caption" tone="secondary">
            {summary}
          </Text>
          <BadgeRow>
            <SeasonBadges offerings={offerings} />
          </BadgeRow>
        </View>
      </View>
      <View style={styles.prices}>
        {offerings.map((offering) => (
          <View
            key={offering.id}
            style={[styles.price, { flexBasis: MIN_PRICE_COLUMN_WIDTH * fontScale }]}
          >
            <Text variant="caption" tone="secondary">
              {ANIMALS[offering.animal].name}
            </Text>
            <Text variant="captionStrong">{formatMoney(offering.priceCents)}</Text>
          </View>
        ))}
        {closedOfferings.map((offering) => (
          <Text
            key={`closed-${offering.id}`}
            variant="caption"
            tone="warning"
            style={styles.closure}
          >
            {describeClosure(offering)}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  panel: { borderRightWidth: 1, borderColor: COLORS.outline },
  summary: { flex: 1, gap: SPACING.xs, padding: SPACING.md },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  prices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: COLORS.outline,
  },
  price: { flexGrow: 1 },
  closure: { width: '100%' },
});
