import { formatDailyHours, type WeeklyHours } from '@/utils/hours';
import { getOpenState } from '@/utils/openState';

import { buildDailyHours } from '../support/restaurants';

// 15 January 2027 is a Friday.
function getStateAt(hours: Partial<WeeklyHours>, localTime: string) {
  const restaurant = { hours: { ...buildDailyHours(), ...hours }, utcOffsetMinutes: 480 };
  return getOpenState(restaurant, Date.parse(`2027-01-${localTime}+08:00`));
}

const SPLIT_FRIDAY = {
  fri: [
    ['11:00', '12:30'],
    ['14:30', '22:00'],
  ],
};

test.each([
  ['15T10:59', 'Closed', 'opens 11\u00A0am'],
  ['15T11:00', 'Open', 'until 12:30\u00A0pm'],
  ['15T12:00', 'Closes soon', '12:30\u00A0pm'],
  ['15T12:30', 'Closed', 'opens 2:30\u00A0pm'],
  ['15T22:00', 'Closed', 'opens 11\u00A0am Fri'],
  ['14T09:00', 'Closed', 'opens 11\u00A0am tomorrow'],
])('split hours at %s read "%s · %s"', (localTime, label, detail) => {
  expect(getStateAt(SPLIT_FRIDAY, localTime)).toMatchObject({ label, detail });
});

test('a closing time before the opening time is on the next day', () => {
  const hours = { thu: [['07:00', '04:00']], fri: [['09:00', '17:00']] };
  expect(getStateAt(hours, '15T02:00')).toMatchObject({ isOpen: true, detail: 'until 4\u00A0am' });
  expect(getStateAt(hours, '15T05:00').isOpen).toBe(false);
});

test("Sunday's hours continue into Monday", () => {
  expect(getStateAt({ sun: [['07:00', '04:00']] }, '18T02:00').isOpen).toBe(true);
});

test('a restaurant that is always open does not close soon before midnight', () => {
  expect(getStateAt(buildDailyHours(['00:00', '00:00']), '17T23:50')).toMatchObject({
    label: 'Open',
    detail: '24 hours',
  });
});

test.each([
  ['Los Angeles', -480, true],
  ['New York', -300, false],
  ['Makassar', 480, true],
  ['Jakarta', 420, false],
])("hours use the restaurant's zone in %s", (_city, utcOffsetMinutes, isOpen) => {
  const restaurant = { hours: buildDailyHours(['11:00', '21:00']), utcOffsetMinutes };
  expect(getOpenState(restaurant, Date.parse('2027-01-15T03:00Z')).isOpen).toBe(isOpen);
});

test('unknown hours are not open', () => {
  expect(getOpenState({ hours: null, utcOffsetMinutes: 480 }, 0)).toMatchObject({
    isOpen: false,
    label: 'Hours not listed',
  });
});

test.each([
  [[], 'Closed'],
  [[['00:00', '00:00']], 'Open 24 hours'],
  [[['18:00', '00:00']], '6\u00A0pm – midnight'],
  [SPLIT_FRIDAY.fri, '11\u00A0am – 12:30\u00A0pm, 2:30\u00A0pm – 10\u00A0pm'],
])('the daily hours %j read "%s"', (intervals, expected) => {
  expect(formatDailyHours(intervals)).toBe(expected);
});

test('an opening at midnight cannot wrap before "am"', () => {
  const hours = buildDailyHours(['00:00', '04:00']);

  expect(getStateAt(hours, '15T22:00').detail).toBe('opens 12\u00A0am tomorrow');
});
