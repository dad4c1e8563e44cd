import type { Schemas } from '@/services/api/types';

export const ROLE_LABELS: Record<Schemas['Role'], string> = {
  customer: 'Customer',
  partner: 'Partner',
  staff: 'Staff',
};
