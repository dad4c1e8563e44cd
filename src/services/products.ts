import { api, unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

export type Product = Schemas['ProductResponse'];

export function fetchProduct(barcode: string, signal: AbortSignal): Promise<Product> {
  return unwrapResponse(api.GET('/products/{barcode}', { params: { path: { barcode } }, signal }));
}
