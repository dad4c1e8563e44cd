import type { ReactElement } from 'react';

import { Badge } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import {
  getHalalStatus,
  HALAL_STATUS_APPEARANCES,
  type CertificateFields,
} from '@/utils/halalStatus';

interface HalalBadgeProps {
  restaurant: CertificateFields;
}

/** A restaurant's Halal status. Cached data shows a certificate that has lapsed as expired. */
export function HalalBadge({ restaurant }: HalalBadgeProps): ReactElement {
  const now = useNow();
  return <Badge {...HALAL_STATUS_APPEARANCES[getHalalStatus(restaurant, now)]} />;
}
