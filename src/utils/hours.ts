import moment from 'moment';

import type { Schemas } from '@/services/api/types';
import { formatShortTime } from '@/utils/dates';

export type Weekday = 'mon' | 'tue' | 'wed' | 'thu' | 'fri' | 'sat' | 'sun';

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

/** Monday first. */
export const WEEKDAYS = Object.keys(WEEKDAY_NAMES) as Weekday[];

/** The [opening, closing] times of each day, as "HH:mm" in the restaurant's zone. */
export type WeeklyHours = NonNullable<Schemas['RestaurantResponse']['hours']>;

export function getWeekday(now: number, utcOffsetMinutes: number): Weekday {
  return WEEKDAYS[moment(now).utcOffset(utcOffsetMinutes).isoWeekday() - 1]!;
}

/** "22:00" gives "10 pm", "14:30" gives "2:30 pm" and "00:00" gives "midnight". */
export function formatOpeningTime(timeOfDay: string): string {
  if (timeOfDay === '00:00') return 'midnight';
  return formatShortTime(timeOfDay);
}

/** "11 am – 2:30 pm" for each interval, joined by `separator`, or "Closed". */
export function formatDailyHours(intervals: readonly string[][], separator = ', '): string {
  if (intervals.length === 0) return 'Closed';
  return intervals
    .map((interval) =>
      interval.every((time) => time === '00:00')
        ? 'Open 24 hours'
        : interval.map(formatOpeningTime).join(' – ')
    )
    .join(separator);
}
