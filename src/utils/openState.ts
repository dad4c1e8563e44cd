import moment from 'moment';

import type { Restaurant } from '@/services/restaurants';
import type { Tone } from '@/theme';
import { formatShortTime } from '@/utils/dates';
import { formatOpeningTime, WEEKDAY_NAMES, WEEKDAYS, type WeeklyHours } from '@/utils/hours';

interface OpenState {
  isOpen: boolean;
  label: string;
  /** The next change, such as "until 10 pm". */
  detail?: string;
  tone: Tone;
}

/** A half-open range of minutes since Monday 00:00. */
interface MinuteRange {
  start: number;
  end: number;
}

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const CLOSING_SOON_MINUTES = 30;

/** The opening ranges of the previous, current and next week, with adjacent ones merged. */
function listOpenRanges(hours: WeeklyHours): MinuteRange[] {
  const weekRanges = WEEKDAYS.flatMap((weekday, dayIndex) =>
    hours[weekday].map((interval) => {
      const [start, end] = interval.map(
        (time) => dayIndex * MINUTES_PER_DAY + moment.duration(time).asMinutes()
      ) as [number, number];
      return { start, end: end > start ? end : end + MINUTES_PER_DAY };
    })
  ).sort((first, second) => first.start - second.start);

  const ranges: MinuteRange[] = [];
  for (const offset of [-MINUTES_PER_WEEK, 0, MINUTES_PER_WEEK]) {
    for (const { start, end } of weekRanges) {
      const previous = ranges.at(-1);
      if (previous && start + offset <= previous.end) {
        previous.end = Math.max(previous.end, end + offset);
      } else {
        ranges.push({ start: start + offset, end: end + offset });
      }
    }
  }
  return ranges;
}

function formatMinute(minute: number): string {
  return formatOpeningTime(moment.utc(minute * 60_000).format('HH:mm'));
}

function describeOpening(start: number, currentMinute: number): string {
  const dayIndex = Math.floor(start / MINUTES_PER_DAY);
  const dayCount = dayIndex - Math.floor(currentMinute / MINUTES_PER_DAY);
  // "Midnight tomorrow" would be read as a day later than it is.
  const time = start % MINUTES_PER_DAY === 0 ? formatShortTime('00:00') : formatMinute(start);
  if (dayCount === 0) return `opens ${time}`;
  const day = dayCount === 1 ? 'tomorrow' : WEEKDAY_NAMES[WEEKDAYS[dayIndex % 7]!].slice(0, 3);
  return `opens ${time} ${day}`;
}

/** Whether the restaurant is open at `now` in its own zone, and when that changes. */
export function getOpenState(
  { hours, utcOffsetMinutes }: Pick<Restaurant, 'hours' | 'utcOffsetMinutes'>,
  now: number
): OpenState {
  if (!hours) return { isOpen: false, label: 'Hours not listed', tone: 'neutral' };

  const localTime = moment(now).utcOffset(utcOffsetMinutes);
  const minute = localTime.diff(localTime.clone().startOf('isoWeek'), 'minutes');
  const range = listOpenRanges(hours).find(({ end }) => end > minute);
  if (!range || range.start > minute) {
    const detail = range && describeOpening(range.start, minute);
    return { isOpen: false, label: 'Closed', detail, tone: 'danger' };
  }

  const remainingMinutes = range.end - minute;
  const closingTime = formatMinute(range.end);
  if (remainingMinutes <= CLOSING_SOON_MINUTES) {
    return { isOpen: true, label: 'Closes soon', detail: closingTime, tone: 'warning' };
  }
  const detail = remainingMinutes > MINUTES_PER_DAY ? '24 hours' : `until ${closingTime}`;
  return { isOpen: true, label: 'Open', detail, tone: 'success' };
}
