import type { HistoryEntry } from '@/services/staff';
import { formatDate } from '@/utils/dates';
import { HALAL_STATUS_APPEARANCES } from '@/utils/halalStatus';
import { PRODUCT_STATUS_APPEARANCES } from '@/utils/productStatus';
import { ROLE_LABELS } from '@/utils/roles';

type FieldChange = HistoryEntry['changes'][number];

const FIELD_LABELS: Record<string, string> = {
  halal_type: 'Halal status',
  status: 'Halal status',
  certifier: 'Certifier',
  certificate_number: 'Certificate number',
  cert_expiry: 'Certificate expiry',
  muslim_owned: 'Muslim-owned',
  serves_alcohol: 'Serves alcohol',
  whole_menu_halal: 'Whole menu Halal',
  role: 'Role',
  partner_restaurant: 'Restaurant',
};

const ENUM_FIELDS = ['halal_type', 'status', 'role'];

const STATUS_LABELS = Object.entries({
  ...HALAL_STATUS_APPEARANCES,
  ...PRODUCT_STATUS_APPEARANCES,
}).map(([status, { label }]) => [status, label]);
const ENUM_LABELS: Record<string, string> = {
  ...Object.fromEntries(STATUS_LABELS),
  ...ROLE_LABELS,
};

const SOURCE_LABELS: Record<HistoryEntry['source'], string> = {
  app: 'A deleted account',
  import: 'File import',
  command: 'Server operator',
};

export function getAuthorLabel({ author, source }: HistoryEntry): string {
  if (!author) return SOURCE_LABELS[source];
  return author.displayName ? `${author.displayName} (${author.email})` : author.email;
}

/** "Certifier: JAKIM → MUIS", "Certifier set to MUIS" or "Certifier removed (was MUIS)". */
export function describeFieldChange({ field, oldValue, newValue }: FieldChange): string {
  const label = FIELD_LABELS[field] ?? field;
  const oldText = formatValue(field, oldValue);
  const newText = formatValue(field, newValue);
  if (oldText === null) return `${label} set to ${newText}`;
  return newText === null
    ? `${label} removed (was ${oldText})`
    : `${label}: ${oldText} → ${newText}`;
}

function formatValue(field: string, value: FieldChange['newValue']): string | null {
  if (value === null) return null;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (field === 'cert_expiry') return formatDate(value);
  return ENUM_FIELDS.includes(field) ? (ENUM_LABELS[value] ?? value) : value;
}
