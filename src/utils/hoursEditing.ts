import moment from 'moment';

import { WEEKDAYS, type Weekday, type WeeklyHours } from '@/utils/hours';

/** The [opening, closing] times of one day. */
export type DailyHours = WeeklyHours[Weekday];

export type DayMode = 'open' | 'allDay' | 'closed';

export const MAX_DAILY_INTERVAL_COUNT = 6;

/** The hours that a day starts with in each mode. */
export const DAY_MODE_HOURS: Record<DayMode, DailyHours> = {
  open: [['09:00', '21:00']],
  allDay: [['00:00', '00:00']],
  closed: [],
};

export const CLOSED_WEEK: WeeklyHours = {
  mon: [],
  tue: [],
  wed: [],
  thu: [],
  fri: [],
  sat: [],
  sun: [],
};

export function getDayMode(dailyHours: DailyHours): DayMode {
  if (dailyHours.length === 0) return 'closed';
  return dailyHours.flat().every((time) => time === '00:00') ? 'allDay' : 'open';
}

/** Appends an interval of three hours that opens an hour after the last one closes. */
export function appendInterval(dailyHours: DailyHours): DailyHours {
  const lastClosingTime = moment.utc(dailyHours.at(-1)?.[1], 'HH:mm');
  const interval = [1, 4].map((hourCount) =>
    lastClosingTime.clone().add(hourCount, 'hours').format('HH:mm')
  );
  return [...dailyHours, interval];
}

/** The server refuses such a day. Only the interval that opens last may run past midnight. */
export function hasOverlap(dailyHours: DailyHours): boolean {
  const intervals = [...dailyHours].sort();
  return intervals.some(([openingTime, closingTime], index) => {
    const nextOpeningTime = intervals[index + 1]?.[0];
    if (nextOpeningTime === undefined) return false;
    return closingTime! <= openingTime! || nextOpeningTime < closingTime!;
  });
}

export function isEverOpen(hours: WeeklyHours | null): boolean {
  return hours !== null && WEEKDAYS.some((day) => hours[day].length > 0);
}

export function copyDailyHours(
  hours: WeeklyHours,
  sourceDay: Weekday,
  targetDays: readonly Weekday[]
): WeeklyHours {
  return { ...hours, ...Object.fromEntries(targetDays.map((day) => [day, hours[sourceDay]])) };
}

export function getNextWeekday(day: Weekday): Weekday {
  return WEEKDAYS[(WEEKDAYS.indexOf(day) + 1) % WEEKDAYS.length]!;
}
