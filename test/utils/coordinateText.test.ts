import { formatCoordinate, parseCoordinate } from '@/utils/coordinateText';

test.each(['-6.9175, 107.6191', ' -6.9175 107.6191 ', '(-6.9175,107.6191)'])(
  'parseCoordinate reads %j',
  (text) => expect(parseCoordinate(text)).toEqual({ lat: -6.9175, lng: 107.6191 })
);

test.each(['', '1.3', '1.3,', '103.8, 1.3', '1.3, 181', '1,30 103,85', 'Kampong Glam'])(
  'parseCoordinate rejects %j',
  (text) => expect(parseCoordinate(text)).toBeNull()
);

test('formatCoordinate rounds to seven decimals, without trailing zeros', () => {
  expect(formatCoordinate({ lat: 1.30520000004, lng: 103.123456789 })).toBe('1.3052, 103.1234568');
});

test('a position beside the equator can be parsed after it is formatted', () => {
  const coordinate = { lat: 0.0000004, lng: 109.3 };
  expect(parseCoordinate(formatCoordinate(coordinate))).toEqual(coordinate);
});
