import moment, { type Moment } from 'moment';

/** An ISO 8601 timestamp, a Date, or milliseconds since the epoch. */
type Instant = string | number | Date;

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
/** The no-break space keeps "am" or "pm" on the same line as the digits. */
const TIME_FORMAT = 'h:mm\u00A0a';
const DATE_FORMAT = 'D MMM YYYY';

/** Without `utcOffsetMinutes`, this and the functions below use the device's zone. */
function toMoment(instant: Instant, utcOffsetMinutes?: number): Moment {
  const localMoment = moment(instant);
  return utcOffsetMinutes === undefined ? localMoment : localMoment.utcOffset(utcOffsetMinutes);
}

/** "12:30 pm" */
export function formatTime(instant: Instant, utcOffsetMinutes?: number): string {
  return toMoment(instant, utcOffsetMinutes).format(TIME_FORMAT);
}

/** "21:30" gives "9:30 pm". */
export function formatTimeOfDay(timeOfDay: string): string {
  return moment.utc(timeOfDay, 'HH:mm').format(TIME_FORMAT);
}

/** Like formatTimeOfDay, but "21:00" gives "9 pm". */
export function formatShortTime(timeOfDay: string): string {
  return formatTimeOfDay(timeOfDay).replace(':00', '');
}

/** "31 Aug 2027". A calendar date such as "2027-08-31" is the same day in every zone. */
export function formatDate(instant: Instant, utcOffsetMinutes?: number): string {
  const isCalendarDate = typeof instant === 'string' && CALENDAR_DATE_PATTERN.test(instant);
  return toMoment(instant, isCalendarDate ? undefined : utcOffsetMinutes).format(DATE_FORMAT);
}

/** "Today", "Yesterday" or "Tomorrow", else undefined. */
function getRelativeDay(instant: Instant, utcOffsetMinutes?: number): string | undefined {
  const today = toMoment(Date.now(), utcOffsetMinutes).startOf('day');
  const dayOffset = toMoment(instant, utcOffsetMinutes).startOf('day').diff(today, 'days');
  return ['Yesterday', 'Today', 'Tomorrow'][dayOffset + 1];
}

/** "Today, 12:30 pm", likewise for yesterday and tomorrow, else "31 Aug 2027, 12:30 pm". */
export function formatDateTime(instant: Instant, utcOffsetMinutes?: number): string {
  const day = getRelativeDay(instant, utcOffsetMinutes) ?? formatDate(instant, utcOffsetMinutes);
  return `${day}, ${formatTime(instant, utcOffsetMinutes)}`;
}

/** For use inside a sentence: "today at 12:30 pm", or "on 31 Aug 2027 at 12:30 pm". */
export function formatDateTimePhrase(instant: Instant, utcOffsetMinutes?: number): string {
  const day =
    getRelativeDay(instant, utcOffsetMinutes)?.toLowerCase() ??
    `on ${formatDate(instant, utcOffsetMinutes)}`;
  return `${day} at ${formatTime(instant, utcOffsetMinutes)}`;
}
