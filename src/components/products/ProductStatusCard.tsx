import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Icon, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Product } from '@/services/products';
import { SPACING, TONES } from '@/theme';
import { formatConfidenceNote, formatStatusSummary } from '@/utils/productText';
import { PRODUCT_STATUS_APPEARANCES, type ProductStatus } from '@/utils/productStatus';

interface ProductStatusCardProps {
  product: Product;
  status: ProductStatus;
}

/** The answer at a glance, above how sure it is. */
export function ProductStatusCard({ product, status }: ProductStatusCardProps): ReactElement {
  const { label, icon, tone } = PRODUCT_STATUS_APPEARANCES[status];
  const isLargeText = useIsLargeText();

  return (
    <Card raised padded={false} aria-label="Halal status">
      <View
        style={[
          styles.status,
          !isLargeText && styles.row,
          { backgroundColor: TONES[tone].background },
        ]}
      >
        <Icon name={icon} size={40} tone={tone} />
        <View style={!isLargeText && styles.statusText}>
          <Text variant="title" tone={tone}>
            {label}
          </Text>
          <Text variant="caption">{formatStatusSummary(product, status)}</Text>
        </View>
      </View>
      <Divider strong />
      <Text variant="caption" tone="secondary" style={styles.note}>
        {formatConfidenceNote(product, status)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.md, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  statusText: { flex: 1 },
  note: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
