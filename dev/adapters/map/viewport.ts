import type { Coordinate } from '@/adapters/location/location';
import type { MapRegion } from '@/adapters/map/map';
import { createRegion, getRegionCenter, MIN_SPAN_DEGREES } from '@/adapters/map/mapRegion';

/** Pixels from the centre of the map; `y` increases downwards. */
export interface Offset {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An equirectangular projection whose scale is true at the latitude of `center`. */
export interface Viewport {
  center: Coordinate;
  pixelsPerLatDegree: number;
}

const MAX_LATITUDE = 80;
const MIN_SCALE = 4;
const MAX_SCALE = 2_000_000;

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

function getLngScale({ center, pixelsPerLatDegree }: Viewport): number {
  return pixelsPerLatDegree * Math.cos((center.lat * Math.PI) / 180);
}

export function fitViewport(region: MapRegion, { width, height }: Size): Viewport {
  const center = getRegionCenter(region);
  const latSpan = Math.max(region.north - region.south, MIN_SPAN_DEGREES);
  const lngSpan = Math.max(region.east - region.west, MIN_SPAN_DEGREES);
  const lngRatio = getLngScale({ center, pixelsPerLatDegree: 1 });
  return { center, pixelsPerLatDegree: Math.min(height / latSpan, width / (lngSpan * lngRatio)) };
}

export function getVisibleRegion(viewport: Viewport, { width, height }: Size): MapRegion {
  const latSpan = height / viewport.pixelsPerLatDegree;
  return createRegion(viewport.center, latSpan, width / getLngScale(viewport));
}

export function toOffset(viewport: Viewport, { lat, lng }: Coordinate): Offset {
  return {
    x: (lng - viewport.center.lng) * getLngScale(viewport),
    y: (viewport.center.lat - lat) * viewport.pixelsPerLatDegree,
  };
}

export function toCoordinate(viewport: Viewport, { x, y }: Offset): Coordinate {
  return {
    lat: clamp(viewport.center.lat - y / viewport.pixelsPerLatDegree, -MAX_LATITUDE, MAX_LATITUDE),
    lng: clamp(viewport.center.lng + x / getLngScale(viewport), -180, 180),
  };
}

export function panViewport(viewport: Viewport, { x, y }: Offset): Viewport {
  return { ...viewport, center: toCoordinate(viewport, { x: -x, y: -y }) };
}

export function zoomViewport(viewport: Viewport, factor: number): Viewport {
  const pixelsPerLatDegree = clamp(viewport.pixelsPerLatDegree * factor, MIN_SCALE, MAX_SCALE);
  return { ...viewport, pixelsPerLatDegree };
}
