import { BARCODE, buildContribution } from './contributions';

export const GELATINE_FLAG = {
  ingredient: 'Gelatine',
  note: 'The source is not stated.',
  severity: 'doubtful',
  spans: [],
};
export const LARD_FLAG = {
  ingredient: 'Lard',
  note: 'Pig fat.',
  severity: 'prohibited',
  spans: [],
};

/** A reply for POST /ingredients/check that knows gelatine and lard. */
export function checkKnownIngredients({ body: { text } }) {
  const flags = [GELATINE_FLAG, LARD_FLAG].filter(({ ingredient }) =>
    text.includes(ingredient.toLowerCase())
  );
  return { flags, isRecognized: true };
}

export function buildStaffProduct(overrides = {}) {
  return {
    barcode: BARCODE,
    name: 'Oat Crackers',
    brand: 'Padi',
    status: 'likely_halal',
    storedStatus: 'likely_halal',
    reasons: [],
    ingredientText: 'oats, salt',
    automaticCheck: null,
    confidenceNote: null,
    certifier: null,
    certExpiry: null,
    certExpiresAt: null,
    reviewedAt: '2027-01-02T04:00:00Z',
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
      { photoIndex: 0, text: 'Awan\nMallows', isBlurred: false, duplicateOfIndex: null },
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
