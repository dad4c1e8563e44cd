import type { IconName } from '@/components/ui';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme';
import { getHalalStatus, HALAL_STATUS_APPEARANCES } from '@/utils/halalStatus';

export type ProductStatus = Schemas['EffectiveProductStatus'];

export interface ProductStatusFields {
  status: ProductStatus;
  /** Absent from a summary, which is never stored on the device. */
  certExpiresAt?: string | null;
}

export const PRODUCT_STATUS_APPEARANCES: Record<
  ProductStatus,
  { label: string; icon: IconName; tone: Tone }
> = {
  certified: HALAL_STATUS_APPEARANCES.certified,
  certificate_expired: HALAL_STATUS_APPEARANCES.certificate_expired,
  likely_halal: { label: 'Likely Halal', icon: 'thumbs-up', tone: 'info' },
  doubtful: { label: 'Doubtful', icon: 'help-circle', tone: 'warning' },
  likely_not_halal: { label: 'Likely not Halal', icon: 'close-circle', tone: 'danger' },
  unknown: { label: 'Unknown', icon: 'remove-circle', tone: 'neutral' },
};

/** The server's status, unless the certificate has expired since it was fetched. */
export function getProductStatus(
  { status, certExpiresAt = null }: ProductStatusFields,
  now: number
): ProductStatus {
  const isExpired =
    status === 'certified' &&
    getHalalStatus({ halalStatus: status, certExpiresAt }, now) === 'certificate_expired';
  return isExpired ? 'certificate_expired' : status;
}
