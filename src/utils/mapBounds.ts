import type { Coordinate } from '@/adapters/location/location';
import type { MapRegion } from '@/adapters/map/map';
import { createRegion, getRegionCenter, MIN_SPAN_DEGREES } from '@/adapters/map/mapRegion';

/** Keeps the outermost markers clear of the map's edges and controls. */
const PADDING_FACTOR = 1.5;
/** Width over height of the Search map on a typical phone. */
const MAP_ASPECT_RATIO = 0.65;

/** The smallest region that contains `coordinates`, of which there must be at least one. */
export function getBounds(coordinates: Coordinate[]): MapRegion {
  const lats = coordinates.map(({ lat }) => lat);
  const lngs = coordinates.map(({ lng }) => lng);
  return {
    south: Math.min(...lats),
    west: Math.min(...lngs),
    north: Math.max(...lats),
    east: Math.max(...lngs),
  };
}

/** A region that displays `bounds` with a margin, and spans at least `minSpan` degrees. */
export function padBounds(bounds: MapRegion, minSpan = MIN_SPAN_DEGREES): MapRegion {
  return createRegion(
    getRegionCenter(bounds),
    Math.max((bounds.north - bounds.south) * PADDING_FACTOR, minSpan),
    Math.max((bounds.east - bounds.west) * PADDING_FACTOR, minSpan)
  );
}

/** What a map that is fitted to `region` displays, for use until the map has reported it. */
export function estimateVisibleRegion(region: MapRegion): MapRegion {
  const center = getRegionCenter(region);
  const lngPerLat = MAP_ASPECT_RATIO / Math.cos((center.lat * Math.PI) / 180);
  const latSpan = Math.max(region.north - region.south, (region.east - region.west) / lngPerLat);
  return createRegion(center, latSpan, latSpan * lngPerLat);
}

export function isInRegion({ lat, lng }: Coordinate, region: MapRegion): boolean {
  return lat >= region.south && lat <= region.north && lng >= region.west && lng <= region.east;
}

/** False for restaurants in one building, which no zoom level would separate. */
export function isSeparableByZoom({ south, west, north, east }: MapRegion): boolean {
  return Math.max(north - south, east - west) >= MIN_SPAN_DEGREES;
}
