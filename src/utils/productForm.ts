import type { FormReason, ProductFormValues } from '@/schemas/product';
import type { IngredientCheck } from '@/services/ingredients';
import type { ContributionReview } from '@/services/reviews';
import type { StaffProduct } from '@/services/staffProducts';

interface ProductFormSource {
  values: ProductFormValues;
  version: number;
}

const NEW_PRODUCT_VERSION = 0;
const MAX_SUGGESTION_COUNT = 6;
const MAX_SUGGESTION_LENGTH = 60;
const WORD_PATTERN = /\p{L}{2}/u;
const QUANTITY_PATTERN = /\d ?(k?g|m?l|oz)\b/i;

/** Replaces the automatic reasons with `flags`, and keeps every reason that a person wrote. */
export function mergeAutomaticReasons(
  reasons: FormReason[],
  flags: IngredientCheck['flags']
): FormReason[] {
  const manualReasons = reasons.filter(({ isAutomatic }) => !isAutomatic);
  const manualNames = manualReasons.map(({ ingredient }) => ingredient.toLowerCase());
  const automaticReasons = flags
    .filter(({ ingredient }) => !manualNames.includes(ingredient.toLowerCase()))
    .map(({ ingredient, note }) => ({ ingredient, note, isAutomatic: true }));
  return [...manualReasons, ...automaticReasons];
}

export function getProductFormSource(product: StaffProduct | null): ProductFormSource {
  const storedReasons = (product?.reasons ?? []).map((reason) => ({
    ...reason,
    isAutomatic: false,
  }));
  return {
    version: product?.version ?? NEW_PRODUCT_VERSION,
    values: {
      name: product?.name ?? '',
      brand: product?.brand ?? '',
      ingredientText: product?.ingredientText ?? '',
      reasons: mergeAutomaticReasons(storedReasons, product?.automaticCheck?.flags ?? []),
      status: product?.storedStatus ?? null,
      certifier: product?.certifier ?? '',
      certExpiry: product?.certExpiry ?? null,
      confidenceNote: product?.confidenceNote ?? '',
    },
  };
}

/** Hints fill only an empty ingredient list. The status is always left for the reviewer. */
export function getReviewFormSource({
  product,
  machineHints,
}: ContributionReview): ProductFormSource {
  const { values, version } = getProductFormSource(product);
  const hintedValues = machineHints &&
    values.ingredientText === '' && {
      ingredientText: machineHints.ingredientText,
      reasons: mergeAutomaticReasons(values.reasons, machineHints.ingredientCheck.flags),
    };
  return { version, values: { ...values, ...hintedValues, status: null } };
}

/** The first short lines read from the front photos, which usually hold the name and the brand. */
export function getNameSuggestions({ photos, machineHints }: ContributionReview): string[] {
  const lines = (machineHints?.photos ?? [])
    .filter(({ photoIndex }) => photos[photoIndex]?.label === 'front')
    .flatMap(({ text }) => text.split('\n'))
    .map((line) => line.trim())
    .filter((line) => line.length <= MAX_SUGGESTION_LENGTH)
    .filter((line) => WORD_PATTERN.test(line) && !QUANTITY_PATTERN.test(line));
  // A name in large type often has one word on each line.
  const suggestions = lines.flatMap((line, index) => {
    const joinedLines = lines.slice(index, index + 2).join(' ');
    return joinedLines.split(' ').length === 2 ? [joinedLines, line] : [line];
  });
  return [...new Set(suggestions)].slice(0, MAX_SUGGESTION_COUNT);
}
