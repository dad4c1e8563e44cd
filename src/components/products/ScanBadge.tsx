import type { ReactElement } from 'react';

import { ProductStatusBadge } from '@/components/products/ProductStatusBadge';
import { Badge } from '@/components/ui';
import type { Scan } from '@/stores/scanHistoryStore';

interface ScanBadgeProps {
  scan: Scan;
}

/** The latest known status of a scanned barcode, or why it has none. */
export function ScanBadge({ scan: { snapshot } }: ScanBadgeProps): ReactElement {
  if (!snapshot) return <Badge icon="cloud-offline-outline" label="Not looked up yet" />;
  if (!snapshot.product) return <Badge icon="search" label="Not in database yet" />;
  return <ProductStatusBadge product={snapshot.product} />;
}
