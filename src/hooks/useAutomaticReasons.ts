import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIngredientCheck } from '@/hooks/useIngredientCheck';
import type { ProductFormOutput, ProductFormValues } from '@/schemas/product';
import type { IngredientCheck } from '@/services/ingredients';
import { mergeAutomaticReasons } from '@/utils/productForm';

export type ProductForm = UseFormReturn<ProductFormValues, unknown, ProductFormOutput>;

interface AutomaticReasons {
  check: UseQueryResult<IngredientCheck>;
  /** Stops later checks from adding this ingredient again. */
  dismissFlag: (ingredient: string) => void;
}

const CHECK_DELAY_MS = 500;

/** Checks the form's ingredient text, and updates its automatic reasons after each edit. */
export function useAutomaticReasons({
  control,
  getValues,
  setValue,
  formState: { isSubmitted },
}: ProductForm): AutomaticReasons {
  const text = useDebouncedValue(useWatch({ control, name: 'ingredientText' }), CHECK_DELAY_MS);
  const check = useIngredientCheck(text);
  // The initial text is skipped: an earlier reviewer may have removed its flags deliberately.
  const appliedTextRef = useRef(text);
  const dismissedIngredientsRef = useRef(new Set<string>());

  useEffect(() => {
    const flags = text.trim() === '' ? [] : check.data?.flags;
    if (!flags || text === appliedTextRef.current) return;
    appliedTextRef.current = text;
    const activeFlags = flags.filter(
      ({ ingredient }) => !dismissedIngredientsRef.current.has(ingredient)
    );
    setValue('reasons', mergeAutomaticReasons(getValues('reasons'), activeFlags), {
      shouldValidate: isSubmitted,
    });
  }, [text, check.data, getValues, setValue, isSubmitted]);

  return {
    check,
    dismissFlag: (ingredient) => dismissedIngredientsRef.current.add(ingredient),
  };
}
