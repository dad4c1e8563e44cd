import type { Schemas } from '@/services/api/types';
import type { Product } from '@/services/products';
import { useScanHistoryStore } from '@/stores/scanHistoryStore';

export const BARCODE = '2001234567893';
export const PRODUCT_ROUTE = `GET /products/${BARCODE}`;

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    barcode: BARCODE,
    name: 'Fruit Gummies',
    brand: 'Manis',
    status: 'doubtful',
    confidenceNote: 'The maker has not confirmed the sources.',
    reasons: [{ ingredient: 'Gelatine', note: 'The label does not name the animal.' }],
    certifier: null,
    certExpiry: null,
    certExpiresAt: null,
    ingredients: ['Sugar', 'gelatine', 'citric acid'],
    ingredientText: 'Sugar, gelatine, citric acid',
    markedSpans: [{ start: 7, end: 15 }],
    automaticCheck: null,
    isIncomplete: false,
    dataSource: null,
    reviewedAt: '2027-01-06T12:00:00Z',
    updatedAt: '2027-01-06T12:00:00Z',
    ...overrides,
  };
}

export function buildCertifiedProduct(overrides: Partial<Product> = {}): Product {
  return buildProduct({
    status: 'certified',
    certifier: 'MUIS',
    reasons: [],
    markedSpans: [],
    confidenceNote: null,
    ...overrides,
  });
}

export function buildIngredientFlag(
  overrides: Partial<Schemas['IngredientFlag']> = {}
): Schemas['IngredientFlag'] {
  return {
    ingredient: 'Gelatine',
    note: 'It can come from pigs.',
    severity: 'doubtful',
    spans: [{ start: 7, end: 15 }],
    ...overrides,
  };
}

/** Adds `product` to the scan history, as a scan at `fetchedAt` would have. */
export function seedScan(product: Product, fetchedAt = Date.now()) {
  useScanHistoryStore.getState().recordScan(product.barcode, { product, fetchedAt });
}
