import type { ReactElement } from 'react';

import { ProductStatusBadge } from '@/components/products/ProductStatusBadge';
import { Badge, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useProduct } from '@/hooks/useProducts';
import type { Scan } from '@/stores/scanHistoryStore';
import { formatDate } from '@/utils/dates';

interface ScanBadgeProps {
  scan: Scan;
}

const STALE_TIME_MS = 15 * 60_000;
const MAX_UNDATED_AGE_MS = 24 * 60 * 60_000;

/** The latest known status of a scanned barcode, or why it has none. */
export function ScanBadge({ scan: { barcode, snapshot } }: ScanBadgeProps): ReactElement {
  // Staff can correct a status after the scan. The response replaces `snapshot`.
  useProduct(barcode, STALE_TIME_MS);
  const now = useNow();

  if (!snapshot) return <Badge icon="cloud-offline-outline" label="Not looked up yet" />;
  if (!snapshot.product) return <Badge icon="search" label="Not in database yet" />;
  return (
    <>
      <ProductStatusBadge product={snapshot.product} />
      {now - snapshot.fetchedAt > MAX_UNDATED_AGE_MS && (
        <Text variant="caption" tone="secondary">
          As of {formatDate(snapshot.fetchedAt)}
        </Text>
      )}
    </>
  );
}
