import { useNow } from '@/hooks/useNow';
import {
  getProductStatus,
  type ProductStatus,
  type ProductStatusFields,
} from '@/utils/productStatus';

/** A product's status, which changes on screen when its certificate expires. */
export function useProductStatus(product: ProductStatusFields): ProductStatus {
  return getProductStatus(product, useNow());
}
