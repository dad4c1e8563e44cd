import { api, unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

export type IngredientCheck = Schemas['IngredientCheck'];

export function checkIngredients(text: string, signal: AbortSignal): Promise<IngredientCheck> {
  return unwrapResponse(api.POST('/ingredients/check', { body: { text }, signal }));
}
