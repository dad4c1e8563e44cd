import type { Restaurant, SearchParameters } from '@/services/restaurants';
import { searchOffline } from '@/utils/offlineSearch';

import { buildRestaurant } from '../support/restaurants';

const NOW = Date.parse('2027-01-15T04:00:00Z');
const NAMES = [
  'Phở Đà Nẵng',
  '兰州牛肉拉面',
  '浅草ハラールラーメン',
  '이태원 할랄식당',
  'Biryani House',
  'Nasi Lemak',
  'Nasi Padang',
  "McDonald's",
];

function searchNames(overrides: Partial<Restaurant>[], parameters: Partial<SearchParameters>) {
  const restaurants = overrides.map((override) => buildRestaurant(override));
  return searchOffline(restaurants, { q: '', country: 'SG', ...parameters }, NOW).map(
    ({ name }) => name
  );
}

test.each([
  ['pho da nang', 'Phở Đà Nẵng'],
  ['拉面', '兰州牛肉拉面'],
  ['ﾗｰﾒﾝ', '浅草ハラールラーメン'],
  ['할랄', '이태원 할랄식당'],
  ['biryni', 'Biryani House'],
  ['lemak nasi', 'Nasi Lemak'],
  ['mcdonalds', "McDonald's"],
])('"%s" finds only %s', (q, expectedName) => {
  const restaurants = NAMES.map((name) => ({ name }));
  expect(searchNames(restaurants, { q })).toEqual([expectedName]);
});

test('the words of a query can match different fields', () => {
  const restaurants = [{ name: 'Nasi Lemak', city: 'Bugis' }, { name: 'Nasi Padang' }];
  expect(searchNames(restaurants, { q: 'nasi bugis' })).toEqual(['Nasi Lemak']);
});

test.each<[string, Partial<SearchParameters>, Partial<Restaurant>]>([
  ['in another country', {}, { country: 'MY' }],
  ['that is archived', {}, { isArchived: true }],
  ['that has expired since', { halalType: 'certified' }, { certExpiresAt: '2027-01-15T00:00Z' }],
  ['with unknown hours', { openNow: true }, { hours: null }],
  ['with another cuisine', { cuisine: 'Malay' }, { cuisines: ['Thai'] }],
  ['beyond the radius', { lat: 1.3052, lng: 103.8596, radius: 1 }, { lat: 1.4 }],
])('the filters omit a restaurant %s', (_description, parameters, override) => {
  expect(searchNames([{ name: 'Match' }, override], parameters)).toEqual(['Match']);
});

test('an expired certificate does not count as Muslim-friendly', () => {
  const expired = { certExpiresAt: '2027-01-15T00:00Z' };
  expect(searchNames([expired], { halalType: 'muslim_friendly' })).toEqual([]);
});

test('a position sorts the matches by distance', () => {
  const restaurants = [
    { name: 'Far', lat: 1.4 },
    { name: 'Near', lat: 1.31 },
  ];
  expect(searchNames(restaurants, { lat: 1.3, lng: 103.86 })).toEqual(['Near', 'Far']);
});
