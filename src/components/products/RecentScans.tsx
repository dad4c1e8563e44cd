import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ScanBadge } from '@/components/products/ScanBadge';
import { Card, SectionHeader, Shelf, Text } from '@/components/ui';
import { useScanHistoryStore } from '@/stores/scanHistoryStore';
import { SPACING } from '@/theme';

const RECENT_SCAN_COUNT = 6;
const CARD_WIDTH = 200;

/** Home's shelf of the latest scans. Renders nothing without scans. */
export function RecentScans(): ReactElement | null {
  const scans = useScanHistoryStore((state) => state.scans);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  if (scans.length === 0) return null;

  const width = Math.min(CARD_WIDTH * fontScale, windowWidth - SPACING.xxxl);
  return (
    <>
      <SectionHeader
        title="Recent scans"
        action={{ label: 'See all', onPress: () => router.push('/scans') }}
      />
      <Shelf>
        {scans.slice(0, RECENT_SCAN_COUNT).map((scan) => (
          <Card
            key={scan.barcode}
            onPress={() => router.push(`/products/${scan.barcode}`)}
            style={[styles.card, { width }]}
          >
            <Text variant="bodyStrong" numberOfLines={1}>
              {scan.snapshot?.product?.name ?? scan.barcode}
            </Text>
            <ScanBadge scan={scan} />
          </Card>
        ))}
      </Shelf>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md },
});
