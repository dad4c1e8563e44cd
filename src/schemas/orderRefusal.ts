import { z } from 'zod';

export const orderRefusalSchema = z.object({
  reason: z
    .string()
    .trim()
    .min(1, 'Choose or type a reason')
    .max(200, 'Use at most 200 characters'),
});
