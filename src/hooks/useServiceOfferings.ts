import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { PUBLIC_PERSISTENCE } from '@/services/api/queryPersistence';
import { fetchActiveOfferings, type Offering } from '@/services/offerings';

export const OFFERINGS_QUERY_KEY = ['offerings'];

export function useServiceOfferings(): UseQueryResult<Offering[]> {
  return useQuery({
    queryKey: OFFERINGS_QUERY_KEY,
    queryFn: ({ signal }) => fetchActiveOfferings(signal),
    ...PUBLIC_PERSISTENCE,
  });
}
