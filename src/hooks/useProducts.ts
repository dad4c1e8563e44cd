import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { hasErrorStatus } from '@/services/api/errors';
import { queryClient } from '@/services/api/queryClient';
import { PUBLIC_QUERY } from '@/services/api/queryPersistence';
import { fetchProduct, type Product } from '@/services/products';
import { useIsHydrated } from '@/stores/persistence';
import { findProductSnapshot, useScanHistoryStore } from '@/stores/scanHistoryStore';

/** The prefix of every public product query. Invalidate it after an edit. */
export const PRODUCTS_QUERY_KEY = ['products'] as const;

// Long enough for Product Result to open on the response that a scan has just received.
const RESPONSE_STALE_TIME_MS = 10_000;

async function fetchAndSaveProduct(barcode: string, signal: AbortSignal): Promise<Product> {
  const { updateSnapshot } = useScanHistoryStore.getState();
  try {
    const product = await fetchProduct(barcode, signal);
    updateSnapshot(barcode, { product, fetchedAt: Date.now() });
    return product;
  } catch (error) {
    if (hasErrorStatus(error, 404)) {
      updateSnapshot(barcode, { product: null, fetchedAt: Date.now() });
    }
    throw error;
  }
}

function createProductQueryOptions(barcode: string): UseQueryOptions<Product> {
  return {
    queryKey: [...PRODUCTS_QUERY_KEY, barcode],
    queryFn: ({ signal }) => fetchAndSaveProduct(barcode, signal),
    ...PUBLIC_QUERY,
  };
}

/** Sends one request, whatever is cached, and caches the response for `useProduct`. */
export function refetchProduct(barcode: string): Promise<Product> {
  return queryClient.query({ ...createProductQueryOptions(barcode), staleTime: 0, retry: false });
}

/** One product by its normalized barcode. It starts with the scan history's copy, if any. */
export function useProduct(barcode: string, staleTime?: number): UseQueryResult<Product> {
  const isHistoryHydrated = useIsHydrated(useScanHistoryStore);

  return useQuery({
    ...createProductQueryOptions(barcode),
    enabled: isHistoryHydrated,
    initialData: () => findProductSnapshot(barcode)?.product ?? undefined,
    initialDataUpdatedAt: () => findProductSnapshot(barcode)?.fetchedAt,
    staleTime: ({ state }) => staleTime ?? (state.dataUpdateCount > 0 ? RESPONSE_STALE_TIME_MS : 0),
  });
}
