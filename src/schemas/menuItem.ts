import { z } from 'zod';

import { createPriceSchema } from '@/schemas/price';
import { createTextSchema } from '@/schemas/text';

const MAX_MENU_PRICE_CENTS = 100_000;

export const menuItemSchema = z.object({
  name: createTextSchema(80).min(1, 'Enter a name'),
  priceCents: createPriceSchema(MAX_MENU_PRICE_CENTS),
  category: createTextSchema(40).min(1, 'Enter a category, such as Rice'),
  description: createTextSchema(300),
  /** The stored photo's URL, or the local URI of a new photo. */
  photoUrl: z.string().nullable(),
});

export const menuCategorySchema = menuItemSchema.pick({ category: true });

export type MenuItemValues = z.output<typeof menuItemSchema>;
