import { z } from 'zod';

export const MAX_INGREDIENT_TEXT_LENGTH = 10_000;

export const ingredientCheckSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Type or paste the ingredients first')
    .max(MAX_INGREDIENT_TEXT_LENGTH, 'This is too long. Paste only the ingredient list'),
});
