import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { checkIngredients, type IngredientCheck } from '@/services/ingredients';

/** The automatic check of `text`, whose spans index into it. Blank text sends no request. */
export function useIngredientCheck(text: string): UseQueryResult<IngredientCheck> {
  return useQuery({
    queryKey: ['ingredientCheck', text],
    queryFn: ({ signal }) => checkIngredients(text, signal),
    enabled: text.trim() !== '',
    // The result changes only with a new release of the server.
    staleTime: Infinity,
  });
}
