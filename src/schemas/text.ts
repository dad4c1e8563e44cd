import { z } from 'zod';

import { pluralize } from '@/utils/pluralize';

/** Trimmed text of at most `maxLength` characters. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${pluralize(maxLength, 'character')}`);
}
