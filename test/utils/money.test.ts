import { formatMoney, parseMoney } from '@/utils/money';

test.each([
  [0, 'S$0.00'],
  [650, 'S$6.50'],
  [245_000, 'S$2,450.00'],
])('%i cents is shown as %s', (cents, expected) => {
  expect(formatMoney(cents)).toBe(expected);
});

test.each([
  ['6.5', 650],
  [' 19.99 ', 1999],
  ['6,50', 650],
  ['1,200', null],
  ['-1', null],
  ['1e3', null],
  ['', null],
])('"%s" is parsed as %s', (text, expected) => {
  expect(parseMoney(text)).toBe(expected);
});
