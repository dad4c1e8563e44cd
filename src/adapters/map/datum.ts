import gcoord from 'gcoord';

import type { Coordinate } from '@/adapters/location/location';

type Datum = typeof gcoord.WGS84 | typeof gcoord.GCJ02;

// The country decides, because gcoord's own bounding box of China contains Singapore and Korea.
function getMapDatum(country: string): Datum {
  return country === 'CN' ? gcoord.GCJ02 : gcoord.WGS84;
}

function convertDatum(coordinate: Coordinate, source: Datum, target: Datum): Coordinate {
  const position: [number, number] = [coordinate.lng, coordinate.lat];
  const [lng, lat] = gcoord.transform(position, source, target);
  return { lat, lng };
}

/** Converts from WGS-84 to the datum of the maps of `country`, which is GCJ-02 in China. */
export function toMapDatum(coordinate: Coordinate, country: string): Coordinate {
  return convertDatum(coordinate, gcoord.WGS84, getMapDatum(country));
}

export function fromMapDatum(coordinate: Coordinate, country: string): Coordinate {
  return convertDatum(coordinate, getMapDatum(country), gcoord.WGS84);
}
