import { z } from 'zod';

import { createPriceSchema, formatPriceInput } from '@/schemas/price';
import type { Offering } from '@/services/offerings';
import { ANIMAL_TYPES, SERVICE_TYPES } from '@/utils/offerings';

export const MAX_OFFERING_DESCRIPTION_LENGTH = 500;
const MAX_SHARE_PRICE_CENTS = 1_000_000;

/** By default an unreadable price would skip the check, and hide its error until the next save. */
function createSeasonCheck(field: string): { path: string[]; when: () => boolean } {
  return { path: [field], when: () => true };
}

export const offeringSchema = z
  .object({
    type: z.enum(SERVICE_TYPES),
    animal: z.enum(ANIMAL_TYPES),
    description: z.string().trim(),
    price: createPriceSchema(MAX_SHARE_PRICE_CENTS),
    seasonStart: z.string().nullable(),
    seasonEnd: z.string().nullable(),
    active: z.boolean(),
  })
  .refine(({ type, seasonStart }) => type !== 'qurban' || seasonStart, {
    ...createSeasonCheck('seasonStart'),
    message: 'Qurban needs a first day',
  })
  .refine(({ type, seasonEnd }) => type !== 'qurban' || seasonEnd, {
    ...createSeasonCheck('seasonEnd'),
    message: 'Qurban needs a last day',
  })
  .refine(({ seasonStart, seasonEnd }) => !seasonStart || !seasonEnd || seasonStart <= seasonEnd, {
    ...createSeasonCheck('seasonEnd'),
    message: "The season can't end before it starts",
  })
  .transform(({ price, ...fields }) => ({ ...fields, priceCents: price }));

export type OfferingValues = z.input<typeof offeringSchema>;

export const NEW_OFFERING_VALUES: OfferingValues = {
  type: 'qurban',
  animal: 'goat',
  description: '',
  price: '',
  seasonStart: null,
  seasonEnd: null,
  active: true,
};

export function toOfferingValues(offering: Offering): OfferingValues {
  const { type, animal, description, seasonStart, seasonEnd, active } = offering;
  const price = formatPriceInput(offering.priceCents);
  return { type, animal, description, price, seasonStart, seasonEnd, active };
}
