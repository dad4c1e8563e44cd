import type { IllustrationName } from '@/components/ui';
import type { Animal, Offering, ServiceType } from '@/services/offerings';
import type { Tint } from '@/theme';
import { formatDate } from '@/utils/dates';

interface ServiceContent {
  name: string;
  summary: string;
  illustration: IllustrationName;
  tint: Tint;
  nameHint: string;
}

export const SERVICE_TYPES = ['qurban', 'aqiqah', 'nazar'] as const satisfies ServiceType[];
export const ANIMAL_TYPES = ['goat', 'sheep', 'cow_share'] as const satisfies Animal[];

export const SERVICES: Record<ServiceType, ServiceContent> = {
  qurban: {
    name: 'Qurban',
    summary: 'The Eid al-Adha sacrifice, for yourself or someone you name.',
    illustration: 'cow',
    tint: 'green',
    nameHint: 'Full name',
  },
  aqiqah: {
    name: 'Aqiqah',
    summary: 'A sacrifice in thanks for the birth of a child.',
    illustration: 'sheep',
    tint: 'purple',
    nameHint: "The child's full name",
  },
  nazar: {
    name: 'Nazar',
    summary: 'A sacrifice that fulfils a vow you have made.',
    illustration: 'goat',
    tint: 'yellow',
    nameHint: 'Who made the vow',
  },
};

export const ANIMALS: Record<
  Animal,
  { name: string; illustration: IllustrationName; share: string }
> = {
  goat: { name: 'Goat', illustration: 'goat', share: 'one goat' },
  sheep: { name: 'Sheep', illustration: 'sheep', share: 'one sheep' },
  cow_share: { name: 'Cow share', illustration: 'cow', share: 'a seventh of a cow' },
};

export function isOfferingOpen({ seasonState }: Offering): boolean {
  return seasonState === 'open';
}

export function getOfferingsOfType(offerings: Offering[], type: ServiceType): Offering[] {
  return offerings
    .filter((offering) => offering.type === type)
    .sort((a, b) => ANIMAL_TYPES.indexOf(a.animal) - ANIMAL_TYPES.indexOf(b.animal));
}

/** "from 1 Mar 2027 to 30 Apr 2027", or null for an offering without dates. */
export function formatSeason({ seasonStart, seasonEnd }: Offering): string | null {
  if (seasonStart && seasonEnd)
    return `from ${formatDate(seasonStart)} to ${formatDate(seasonEnd)}`;
  if (seasonStart) return `from ${formatDate(seasonStart)}`;
  return seasonEnd && `until ${formatDate(seasonEnd)}`;
}

/** The first day on which one of `offerings` opens, if any is still to open. */
export function getNextOpeningDate(offerings: Offering[]): string | undefined {
  return offerings
    .flatMap(({ seasonState, seasonStart }) =>
      seasonState === 'upcoming' && seasonStart ? [seasonStart] : []
    )
    .sort()[0];
}

/** The last day on which every one of `offerings` that is open now is still open. */
export function getNextClosingDate(offerings: Offering[]): string | undefined {
  return offerings
    .filter(isOfferingOpen)
    .flatMap(({ seasonEnd }) => seasonEnd ?? [])
    .sort()[0];
}
