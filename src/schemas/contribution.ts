import { z } from 'zod';

import { barcodeSchema } from '@/schemas/barcode';

export const MAX_CONTRIBUTION_PHOTO_COUNT = 5;

const labelledPhotoSchema = z.object({
  uri: z.string(),
  label: z.enum(['front', 'ingredients', 'logo', 'other']),
});

export const contributionSchema = z.object({
  barcode: barcodeSchema,
  photos: z
    .array(labelledPhotoSchema)
    .max(MAX_CONTRIBUTION_PHOTO_COUNT, `Add at most ${MAX_CONTRIBUTION_PHOTO_COUNT} photos.`)
    .refine(
      (photos) => photos.some(({ label }) => label === 'front'),
      'Add a photo of the front of the pack.'
    ),
});

export type LabelledPhoto = z.infer<typeof labelledPhotoSchema>;
