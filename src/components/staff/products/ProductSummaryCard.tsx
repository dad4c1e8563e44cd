import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ProductStatusBadge } from '@/components/products/ProductStatusBadge';
import { BadgeRow, Card, ListRow } from '@/components/ui';
import type { ProductSummary } from '@/services/staffProducts';
import { formatBrandAndBarcode } from '@/utils/productText';

interface ProductSummaryCardProps {
  product: ProductSummary;
}

export function ProductSummaryCard({ product }: ProductSummaryCardProps): ReactElement {
  const { barcode, name, brand } = product;

  return (
    <Card padded={false}>
      <ListRow
        strong
        title={name}
        subtitle={formatBrandAndBarcode(brand, barcode)}
        onPress={() => router.push(`/staff/products/${barcode}`)}
      >
        <BadgeRow>
          <ProductStatusBadge product={product} />
        </BadgeRow>
      </ListRow>
    </Card>
  );
}
