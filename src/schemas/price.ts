import { z } from 'zod';

import { formatMoney, parseMoney } from '@/utils/money';

/** Typed dollars to cents, from 1 to `maxCents`. */
export function createPriceSchema(maxCents: number): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseMoney)
    .pipe(
      z
        .number('Enter a price, such as 6.50')
        .min(1, 'The price must be more than zero')
        .max(maxCents, `The price can be at most ${formatMoney(maxCents)}`)
    );
}

/** 650 gives "6.50", the text that a price field starts with. */
export function formatPriceInput(cents: number): string {
  return (cents / 100).toFixed(2);
}
