export const INVALID_BARCODE_MESSAGE = 'Invalid barcode';

const BARCODE_PATTERN = /^(\d{8}|\d{12,13})$/;
const EAN_8_PADDING_PATTERN = /^0{5}/;

function hasValidCheckDigit(ean13: string): boolean {
  const weightedSum = [...ean13].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0
  );
  return weightedSum % 10 === 0;
}

/**
 * Returns the product's key as the server stores it: 8 digits for an EAN-8, however it is padded,
 * and otherwise 13. Returns null unless `text` is a valid EAN-13, EAN-8 or UPC-A.
 */
export function normalizeBarcode(text: string): string | null {
  const digits = text.normalize('NFKC').replace(/[\s-]/g, '');
  if (!BARCODE_PATTERN.test(digits) || Number(digits) === 0) return null;
  const ean13 = digits.padStart(13, '0');
  return hasValidCheckDigit(ean13) ? ean13.replace(EAN_8_PADDING_PATTERN, '') : null;
}
