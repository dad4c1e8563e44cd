import { z } from 'zod';

const MAX_DISPLAY_NAME_LENGTH = 60;

export const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(z.email('Enter a valid email address')),
});

export const displayNameFormSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, 'Enter your name')
    .max(MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters`),
});

export type DisplayNameFormValues = z.infer<typeof displayNameFormSchema>;
