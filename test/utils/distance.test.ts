import { formatDistance, getDistanceKm } from '@/utils/distance';

test('one degree of latitude is 111 km', () => {
  expect(getDistanceKm({ lat: 1, lng: 103 }, { lat: 2, lng: 103 })).toBeCloseTo(111.2, 1);
});

test.each([
  [0.348, 'SG', '350 m'],
  [0.998, 'SG', '1 km'],
  [1.14, 'SG', '1.1 km'],
  [5312.4, 'JP', '5,312 km'],
  [0.02, 'US', '0.1 mi'],
  [8.04672, 'US', '5 mi'],
] as const)('%d km in %s reads "%s"', (distanceKm, country, expected) => {
  expect(formatDistance(distanceKm, country)).toBe(expected);
});
