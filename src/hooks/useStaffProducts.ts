import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useCursorQuery, type CursorQueryResult } from '@/hooks/useCursorQuery';
import { PRODUCTS_QUERY_KEY } from '@/hooks/useProducts';
import type { Page } from '@/services/api/types';
import {
  fetchStaffProduct,
  saveProduct,
  searchProducts,
  type ProductEdit,
  type ProductSearch,
  type ProductSummary,
  type StaffProduct,
} from '@/services/staffProducts';

export function useProductSearch(search: ProductSearch): CursorQueryResult<Page<ProductSummary>> {
  return useCursorQuery({
    queryKey: ['staff', 'productSearch', search],
    fetchPage: ({ cursor, signal }) => searchProducts({ ...search, cursor }, signal),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

/** The data is null for a barcode that has no product yet. */
export function useStaffProduct(barcode: string): UseQueryResult<StaffProduct | null> {
  return useQuery({
    queryKey: ['staff', 'product', barcode],
    queryFn: ({ signal }) => fetchStaffProduct(barcode, signal),
    // The form reads its initial values once, so they must not come from an earlier visit.
    gcTime: 0,
  });
}

export function useSaveProduct(
  barcode: string
): UseMutationResult<StaffProduct, Error, ProductEdit> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (edit) => saveProduct(barcode, edit),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: PRODUCTS_QUERY_KEY }),
  });
}
