import type { StaffRestaurant } from '@/services/staffRestaurants';
import { COUNTRIES } from '@/utils/countries';

/** "12 Example Street · Kampong Glam · Singapore", without a part that the address includes. */
export function formatLocation({ address, city, country }: StaffRestaurant): string {
  const areas = [...new Set([city, COUNTRIES[country].name])];
  return [address, ...areas.filter((area) => area && !address?.includes(area))]
    .filter(Boolean)
    .join(' · ');
}
