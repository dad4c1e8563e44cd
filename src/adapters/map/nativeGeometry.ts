import type { LatLng, Region } from 'react-native-maps';

import type { Coordinate } from '@/adapters/location/location';
import { fromMapDatum, toMapDatum } from '@/adapters/map/datum';
import type { MapRegion } from '@/adapters/map/map';
import { createRegion, getRegionCenter, MIN_SPAN_DEGREES } from '@/adapters/map/mapRegion';

export function toNativeCoordinate(coordinate: Coordinate, country: string): LatLng {
  const { lat, lng } = toMapDatum(coordinate, country);
  return { latitude: lat, longitude: lng };
}

export function fromNativeCoordinate({ latitude, longitude }: LatLng, country: string): Coordinate {
  return fromMapDatum({ lat: latitude, lng: longitude }, country);
}

export function toNativeRegion(region: MapRegion, country: string): Region {
  return {
    ...toNativeCoordinate(getRegionCenter(region), country),
    latitudeDelta: Math.max(region.north - region.south, MIN_SPAN_DEGREES),
    longitudeDelta: Math.max(region.east - region.west, MIN_SPAN_DEGREES),
  };
}

export function fromNativeRegion(region: Region, country: string): MapRegion {
  // Android subtracts the west edge from the east edge, which is negative across the antimeridian.
  const lngSpan = region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  return createRegion(fromNativeCoordinate(region, country), region.latitudeDelta, lngSpan);
}
