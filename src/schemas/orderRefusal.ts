import { z } from 'zod';

import { createTextSchema } from '@/schemas/text';

export const orderRefusalSchema = z.object({
  reason: createTextSchema(200).min(1, 'Choose or type a reason'),
});
