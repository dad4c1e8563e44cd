import type { Product } from '@/services/products';
import { formatDate } from '@/utils/dates';
import { pluralize } from '@/utils/pluralize';
import { PRODUCT_STATUS_APPEARANCES, type ProductStatus } from '@/utils/productStatus';

export const PRODUCT_DISCLAIMER = 'This result is guidance, not a Halal certificate.';

export function formatBrandAndBarcode(brand: string | null | undefined, barcode: string): string {
  return brand ? `${brand} · ${barcode}` : barcode;
}

/** The line under the status. `status` is the current one, which can differ from `product`'s. */
export function formatStatusSummary(product: Product, status: ProductStatus): string {
  const { certifier, certExpiry, reasons, automaticCheck } = product;
  const expiryDate = certExpiry && formatDate(certExpiry);
  const flagCount = automaticCheck?.flags.length;

  switch (status) {
    case 'certified':
      return expiryDate ? `By ${certifier}, valid until ${expiryDate}` : `By ${certifier}`;
    case 'certificate_expired':
      return `Was certified by ${certifier} until ${expiryDate}`;
    case 'likely_halal':
      return 'We have no Halal certificate for it';
    case 'doubtful':
      return `${pluralize(reasons.length, 'ingredient is', 'ingredients are')} in doubt`;
    case 'likely_not_halal':
      return `Our reviewer flagged ${pluralize(reasons.length, 'ingredient')}`;
    case 'unknown':
      return flagCount
        ? `Not reviewed yet. An automatic check flagged ${pluralize(flagCount, 'ingredient')}`
        : 'Not reviewed yet';
  }
}

export function formatConfidenceNote(product: Product, status: ProductStatus): string {
  const { reviewedAt, confidenceNote } = product;
  return [
    status === 'certificate_expired' && "We don't know whether it has been renewed.",
    reviewedAt ? `Reviewed on ${formatDate(reviewedAt)}.` : "We can't say yet whether it is Halal.",
    confidenceNote,
  ]
    .filter(Boolean)
    .join(' ');
}

/** A shared message outlives the status, so it carries the date `fetchedAt` and the disclaimer. */
export function formatShareText(
  product: Product,
  status: ProductStatus,
  fetchedAt: number
): string {
  const { name, brand, barcode } = product;
  const { label } = PRODUCT_STATUS_APPEARANCES[status];
  return [
    [name, brand, barcode].filter(Boolean).join(' · '),
    `${label}. ${formatStatusSummary(product, status)}.`,
    `From Dulang, ${formatDate(fetchedAt)}. ${PRODUCT_DISCLAIMER}`,
  ].join('\n');
}
