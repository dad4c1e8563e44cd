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
  return openingDate ? `Opens ${formatDate(openingDate)}` : 'Season ended';
}

export function ServiceCard({ type, offerings }: ServiceCardProps): ReactElement {
  const { name, summary, illustration, tint } = SERVICES[type];
  const { width, fontScale } = useWindowDimensions();
  const panelWidth = (width * PANEL_WIDTH_RATIO) / fontScale;
  const isServiceOpen = offerings.some(isOfferingOpen);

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
            {isServiceOpen && !isOfferingOpen(offering) && (
              <Text variant="caption" tone="warning">
                {describeClosure(offering)}
              </Text>
            )}
          </View>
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
});
