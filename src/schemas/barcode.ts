import { z } from 'zod';

import { INVALID_BARCODE_MESSAGE, normalizeBarcode } from '@/utils/barcode';

/** Typed text to a product's key. */
export const barcodeSchema = z
  .string()
  .transform(normalizeBarcode)
  .pipe(z.string(INVALID_BARCODE_MESSAGE));

export const barcodeFormSchema = z.object({ barcode: barcodeSchema });
