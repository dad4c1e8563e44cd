import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScanBadge } from '@/components/products/ScanBadge';
import { ListRow, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import type { Scan } from '@/stores/scanHistoryStore';
import { SPACING } from '@/theme';
import { formatDateTime } from '@/utils/dates';
import { getProductStatus, PRODUCT_STATUS_APPEARANCES } from '@/utils/productStatus';

interface ScanRowProps {
  scan: Scan;
}

/** One scan with its latest known status. It opens the product. */
export function ScanRow({ scan }: ScanRowProps): ReactElement {
  const { barcode, scannedAt, statusAtScan, snapshot } = scan;
  const product = snapshot?.product;
  const now = useNow();

  return (
    <ListRow
      strong
      title={product?.name ?? barcode}
      subtitle={[product?.brand, formatDateTime(scannedAt)].filter(Boolean).join(' · ')}
      onPress={() => router.push(`/products/${barcode}`)}
    >
      <View style={styles.status}>
        <ScanBadge scan={scan} />
        {statusAtScan && product && statusAtScan !== getProductStatus(product, now) && (
          <Text variant="caption" tone="secondary">
            When scanned: {PRODUCT_STATUS_APPEARANCES[statusAtScan].label}
          </Text>
        )}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.xs, marginTop: SPACING.xs },
});
