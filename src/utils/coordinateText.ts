import type { Coordinate } from '@/adapters/location/location';

const COORDINATE_PATTERN = /^\(?(-?\d+(?:\.\d+)?)[\s,]+(-?\d+(?:\.\d+)?)\)?$/;
/** About 1 cm, and the precision of OpenStreetMap. */
const DECIMAL_COUNT = 7;

/** Reads "1.3052, 103.8596", as maps apps copy it. Returns null for anything else. */
export function parseCoordinate(text: string): Coordinate | null {
  const match = COORDINATE_PATTERN.exec(text.trim());
  if (!match) return null;
  const coordinate = { lat: Number(match[1]), lng: Number(match[2]) };
  return Math.abs(coordinate.lat) <= 90 && Math.abs(coordinate.lng) <= 180 ? coordinate : null;
}

export function formatCoordinate({ lat, lng }: Coordinate): string {
  return [lat, lng]
    .map((degrees) => degrees.toFixed(DECIMAL_COUNT).replace(/\.?0+$/, ''))
    .join(', ');
}
