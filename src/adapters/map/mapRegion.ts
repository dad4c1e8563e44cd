import type { Coordinate } from '@/adapters/location/location';
import type { MapRegion } from '@/adapters/map/map';

/** About 100 m. Keeps a region that encloses a single point displayable. */
export const MIN_SPAN_DEGREES = 0.001;

/** The region centred on `center`, clamped to valid coordinates. Spans are in degrees. */
export function createRegion(center: Coordinate, latSpan: number, lngSpan = latSpan): MapRegion {
  return {
    south: Math.max(center.lat - latSpan / 2, -90),
    west: Math.max(center.lng - lngSpan / 2, -180),
    north: Math.min(center.lat + latSpan / 2, 90),
    east: Math.min(center.lng + lngSpan / 2, 180),
  };
}

export function getRegionCenter({ south, west, north, east }: MapRegion): Coordinate {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}
