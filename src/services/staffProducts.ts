import { api, unwrapResponse } from '@/services/api/client';
import { hasErrorStatus } from '@/services/api/errors';
import type { Page, Schemas } from '@/services/api/types';

export type StaffProduct = Schemas['StaffProductResponse'];
export type ProductSummary = Schemas['ProductSummary'];
export type ProductEdit = Schemas['ProductEdit'];

export interface ProductSearch {
  q: string;
  unreviewed: boolean;
}

export function searchProducts(
  query: ProductSearch & { cursor?: string },
  signal: AbortSignal
): Promise<Page<ProductSummary>> {
  return unwrapResponse(api.GET('/staff/products', { params: { query }, signal }));
}

/** Returns null if no product has `barcode` yet. */
export async function fetchStaffProduct(
  barcode: string,
  signal: AbortSignal
): Promise<StaffProduct | null> {
  const params = { path: { barcode } };
  try {
    return await unwrapResponse(api.GET('/staff/products/{barcode}', { params, signal }));
  } catch (error) {
    if (hasErrorStatus(error, 404)) return null;
    throw error;
  }
}

export function saveProduct(barcode: string, body: ProductEdit): Promise<StaffProduct> {
  const params = { path: { barcode } };
  return unwrapResponse(api.PUT('/staff/products/{barcode}', { params, body }));
}
