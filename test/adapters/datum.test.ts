import { fromMapDatum, toMapDatum } from '@/adapters/map/datum';

const WGS84_SHANGHAI = { lat: 31.1774276, lng: 121.5272106 };
const GCJ02_SHANGHAI = { lat: 31.175304, lng: 121.5315419 };

test('converts a coordinate in China to GCJ-02', () => {
  const { lat, lng } = toMapDatum(WGS84_SHANGHAI, 'CN');

  expect(lat).toBeCloseTo(GCJ02_SHANGHAI.lat, 6);
  expect(lng).toBeCloseTo(GCJ02_SHANGHAI.lng, 6);
});

test('converts a GCJ-02 coordinate in China back to WGS-84', () => {
  const { lat, lng } = fromMapDatum(GCJ02_SHANGHAI, 'CN');

  expect(lat).toBeCloseTo(WGS84_SHANGHAI.lat, 5);
  expect(lng).toBeCloseTo(WGS84_SHANGHAI.lng, 5);
});

test.each([
  ['SG', { lat: 1.3021, lng: 103.859 }],
  ['KR', { lat: 37.5345, lng: 126.9946 }],
])('does not move a coordinate in %s', (country, coordinate) => {
  expect(toMapDatum(coordinate, country)).toEqual(coordinate);
  expect(fromMapDatum(coordinate, country)).toEqual(coordinate);
});
