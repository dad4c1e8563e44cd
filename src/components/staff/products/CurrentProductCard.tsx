import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProductStatusBadge } from '@/components/products/ProductStatusBadge';
import { Badge, BadgeRow, Card, Text } from '@/components/ui';
import type { StaffProduct } from '@/services/staffProducts';
import { formatDate } from '@/utils/dates';
import { formatBrandAndBarcode } from '@/utils/productText';

interface CurrentProductCardProps {
  barcode: string;
  product: StaffProduct | null;
}

/** What shoppers see for `barcode` until the form is saved. */
export function CurrentProductCard({ barcode, product }: CurrentProductCardProps): ReactElement {
  return (
    <Card aria-label="Current product">
      <View>
        <Text variant="bodyStrong">{product?.name ?? 'Not in database yet'}</Text>
        <Text variant="caption" tone="secondary">
          {formatBrandAndBarcode(product?.brand, barcode)}
        </Text>
      </View>
      {product && (
        <BadgeRow>
          <ProductStatusBadge product={product} />
          <Badge
            label={product.reviewedAt ? `Reviewed ${formatDate(product.reviewedAt)}` : 'Unreviewed'}
          />
        </BadgeRow>
      )}
    </Card>
  );
}
