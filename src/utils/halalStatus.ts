import type { IconName } from '@/components/ui';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme';

export type HalalStatus = Schemas['HalalStatus'];

export type CertificateFields = Pick<
  Schemas['RestaurantResponse'],
  'halalStatus' | 'certExpiresAt'
>;

export const HALAL_STATUS_APPEARANCES: Record<
  HalalStatus,
  { label: string; icon: IconName; tone: Tone }
> = {
  certified: { label: 'Halal certified', icon: 'shield-checkmark', tone: 'success' },
  certificate_expired: { label: 'Certificate expired', icon: 'alert-circle', tone: 'warning' },
  muslim_friendly: { label: 'Muslim-friendly', icon: 'moon', tone: 'info' },
};

/** The server's status, unless the certificate has expired since it was fetched. */
export function getHalalStatus(
  { halalStatus, certExpiresAt }: CertificateFields,
  now: number
): HalalStatus {
  const hasExpired = certExpiresAt !== null && Date.parse(certExpiresAt) <= now;
  return halalStatus === 'certified' && hasExpired ? 'certificate_expired' : halalStatus;
}
