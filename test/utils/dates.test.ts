import {
  formatDate,
  formatDateTime,
  formatDateTimePhrase,
  formatTime,
  formatTimeOfDay,
} from '@/utils/dates';

// 11:30 pm on 30 August in Singapore, and already 31 August in Tokyo.
const NOW = '2027-08-30T15:30:00Z';

beforeAll(() => jest.useFakeTimers({ now: new Date(NOW), advanceTimers: true }));

test('a time is shown at the given UTC offset', () => {
  expect(formatTime(NOW, 540)).toBe('12:30\u00A0am');
  expect(formatTime(NOW, 0)).toBe('3:30\u00A0pm');
});

test('a time of day is shown on the 12-hour clock', () => {
  expect(formatTimeOfDay('21:30')).toBe('9:30\u00A0pm');
});

test("a timestamp's date depends on the UTC offset", () => {
  expect(formatDate(NOW, 540)).toBe('31 Aug 2027');
});

test('a calendar date does not depend on the UTC offset', () => {
  expect(formatDate('2027-08-31', -420)).toBe('31 Aug 2027');
});

test.each([
  ['2027-08-30T16:15:00Z', 480, 'Tomorrow, 12:15\u00A0am'],
  ['2027-08-30T16:15:00Z', 540, 'Today, 1:15\u00A0am'],
  ['2027-08-29T04:30:00Z', 480, 'Yesterday, 12:30\u00A0pm'],
  ['2027-08-27T04:30:00Z', 480, '27 Aug 2027, 12:30\u00A0pm'],
])('%s at offset %i is "%s"', (instant, utcOffsetMinutes, expected) => {
  expect(formatDateTime(instant, utcOffsetMinutes)).toBe(expected);
});

test.each([
  ['2027-08-30T16:15:00Z', 'tomorrow at 12:15\u00A0am'],
  ['2027-08-27T04:30:00Z', 'on 27 Aug 2027 at 12:30\u00A0pm'],
])('%s in a sentence is "%s"', (instant, expected) => {
  expect(formatDateTimePhrase(instant, 480)).toBe(expected);
});
