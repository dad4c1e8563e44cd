import { buildContribution } from './contributions';
import { buildIngredientFlag, buildProduct } from './products';

const GELATINE_FLAG = buildIngredientFlag({ note: 'The source is not stated.' });
const LARD_FLAG = buildIngredientFlag({ ingredient: 'Lard', severity: 'prohibited' });

/** A reply for POST /ingredients/check that knows gelatine and lard. */
export function checkKnownIngredients({ body: { text } }) {
  const flags = [GELATINE_FLAG, LARD_FLAG].filter(({ ingredient }) =>
    text.includes(ingredient.toLowerCase())
  );
  return { flags, isRecognized: true };
}

export function buildStaffProduct(overrides = {}) {
  return {
    ...buildProduct({
      brand: 'Padi',
      status: 'likely_halal',
      reasons: [],
      ingredientText: 'oats, salt',
    }),
    storedStatus: 'likely_halal',
    version: 3,
    ...overrides,
  };
}

export function buildHints(overrides = {}) {
  return {
    ocrStatus: 'read',
    ingredientText: 'sugar, gelatine',
    ingredientCheck: { flags: [GELATINE_FLAG], isRecognized: true },
    photos: [
      {
        photoIndex: 0,
        text: 'Awan Manis\nVanilla\nMallows\nNet weight 120 g',
        isBlurred: false,
        duplicateOfIndex: null,
      },
      { photoIndex: 1, text: 'sugar, gelatine', isBlurred: false, duplicateOfIndex: null },
    ],
    suggestedStatus: 'doubtful',
    ...overrides,
  };
}

export function buildReview(overrides = {}) {
  return buildContribution({
    state: 'in_review',
    hintsState: 'ready',
    machineHints: buildHints(),
    product: null,
    nextContributionId: null,
    ...overrides,
  });
}
