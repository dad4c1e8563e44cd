import type { ReactElement } from 'react';

import { Badge } from '@/components/ui';
import { useProductStatus } from '@/hooks/useProductStatus';
import { PRODUCT_STATUS_APPEARANCES, type ProductStatusFields } from '@/utils/productStatus';

interface ProductStatusBadgeProps {
  product: ProductStatusFields;
}

export function ProductStatusBadge({ product }: ProductStatusBadgeProps): ReactElement {
  return <Badge {...PRODUCT_STATUS_APPEARANCES[useProductStatus(product)]} />;
}
