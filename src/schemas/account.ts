import { z } from 'zod';

import { createTextSchema } from './text';

const MAX_DISPLAY_NAME_LENGTH = 60;

export const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(z.email('Enter a valid email address')),
});

export const displayNameFormSchema = z.object({
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1, 'Enter your name'),
});

export type DisplayNameFormValues = z.infer<typeof displayNameFormSchema>;
