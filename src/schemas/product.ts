import { z } from 'zod';

import { MAX_INGREDIENT_TEXT_LENGTH } from './ingredientCheck';
import { createTextSchema } from './text';

const MAX_PRODUCT_NAME_LENGTH = 200;
const MAX_NOTE_LENGTH = 500;
const MAX_REASON_COUNT = 50;

export const STORED_PRODUCT_STATUSES = [
  'certified',
  'likely_halal',
  'doubtful',
  'likely_not_halal',
  'unknown',
] as const;

export const reasonSchema = z.object({
  ingredient: createTextSchema(MAX_PRODUCT_NAME_LENGTH).min(1, 'Name the ingredient.'),
  note: createTextSchema(MAX_NOTE_LENGTH).min(1, 'Tell shoppers why it matters.'),
});

export const productSchema = z
  .object({
    name: createTextSchema(MAX_PRODUCT_NAME_LENGTH).min(1, "Enter the product's name."),
    brand: createTextSchema(MAX_PRODUCT_NAME_LENGTH),
    ingredientText: createTextSchema(MAX_INGREDIENT_TEXT_LENGTH),
    reasons: z
      // An automatic reason follows the ingredient text until a person edits it.
      .array(reasonSchema.extend({ isAutomatic: z.boolean() }))
      .max(MAX_REASON_COUNT, `Keep at most ${MAX_REASON_COUNT} reasons.`),
    status: z
      .enum(STORED_PRODUCT_STATUSES)
      .nullable()
      .pipe(z.enum(STORED_PRODUCT_STATUSES, 'Choose a status.')),
    certifier: createTextSchema(MAX_PRODUCT_NAME_LENGTH),
    certExpiry: z.string().nullable(),
    confidenceNote: createTextSchema(MAX_NOTE_LENGTH),
  })
  .refine(
    ({ status, reasons }) =>
      reasons.length > 0 || !['doubtful', 'likely_not_halal'].includes(status),
    { path: ['reasons'], error: 'Add at least one reason for this status.' }
  )
  .refine(({ status, certifier }) => status !== 'certified' || certifier !== '', {
    path: ['certifier'],
    error: 'Name the certifier.',
  })
  .transform(({ reasons, ...fields }) => ({
    ...fields,
    reasons: reasons.map(({ ingredient, note }) => ({ ingredient, note })),
  }));

export const rejectionSchema = z.object({
  note: createTextSchema(MAX_NOTE_LENGTH).min(1, 'Tell the contributor why.'),
});

export type ProductFormValues = z.input<typeof productSchema>;
export type ProductFormOutput = z.output<typeof productSchema>;
export type FormReason = ProductFormValues['reasons'][number];
