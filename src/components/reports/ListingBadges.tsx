import type { ReactElement } from 'react';

import { ProductStatusBadge } from '@/components/products/ProductStatusBadge';
import { Badge, BadgeRow } from '@/components/ui';
import type { Report } from '@/services/reports';
import { HALAL_STATUS_APPEARANCES } from '@/utils/halalStatus';

interface ListingBadgesProps {
  report: Report;
}

/** The current status of the restaurant or product that `report` is about. */
export function ListingBadges({ report }: ListingBadgesProps): ReactElement {
  const { restaurant, product } = report;

  return (
    <BadgeRow>
      {product && <ProductStatusBadge product={product} />}
      {restaurant && <Badge {...HALAL_STATUS_APPEARANCES[restaurant.halalStatus]} />}
      {restaurant?.isArchived && <Badge icon="archive" label="Archived" />}
    </BadgeRow>
  );
}
