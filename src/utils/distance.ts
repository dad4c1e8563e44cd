import type { Coordinate } from '@/adapters/location/location';
import type { CountryCode } from '@/utils/countries';

interface RadiusOption {
  label: string;
  /** In km. */
  value: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const KM_PER_MILE = 1.609344;
const RADIUS_STEPS = [1, 2, 5, 10, 25];

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

function getUnit(country: CountryCode): { symbol: string; lengthKm: number } {
  return country === 'US' ? { symbol: 'mi', lengthKm: KM_PER_MILE } : { symbol: 'km', lengthKm: 1 };
}

const SHORT_DISTANCE_FORMAT = new Intl.NumberFormat('en-SG', { maximumFractionDigits: 1 });
const LONG_DISTANCE_FORMAT = new Intl.NumberFormat('en-SG', { maximumFractionDigits: 0 });

/** "350 m", "1.1 km" or "5,312 km", and miles in the US. */
export function formatDistance(distanceKm: number, country: CountryCode): string {
  const { symbol, lengthKm } = getUnit(country);
  const metres = Math.max(10, Math.round(distanceKm * 100) * 10);
  if (symbol === 'km' && metres < 1000) return `${metres} m`;
  const distance = Math.max(0.1, distanceKm / lengthKm);
  const format = distance < 10 ? SHORT_DISTANCE_FORMAT : LONG_DISTANCE_FORMAT;
  return `${format.format(distance)} ${symbol}`;
}

export function listRadiusOptions(country: CountryCode): RadiusOption[] {
  const { symbol, lengthKm } = getUnit(country);
  return RADIUS_STEPS.map((step) => ({ label: `${step} ${symbol}`, value: step * lengthKm }));
}
