import moment from 'moment';

/** An ISO 8601 instant. Stored records use the `Date.toISOString()` form. */
export type Instant = string;
/** A `YYYY-MM-DD` date, independent of time zone. */
export type CalendarDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** How far ahead of the clock a logged time or an `updatedAt` may be. */
export const FUTURE_TOLERANCE_MS = 10 * MINUTE_MS;

const DATE_FORMAT = 'YYYY-MM-DD';

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function addMilliseconds(instant: Instant, milliseconds: number): Instant {
  return toInstant(Date.parse(instant) + milliseconds);
}

export function getElapsedMs(from: Instant, to: Instant): number {
  return Date.parse(to) - Date.parse(from);
}

function toUtcDate(epochMs: number): CalendarDate {
  return toInstant(epochMs).slice(0, DATE_FORMAT.length);
}

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Instant): CalendarDate {
  const local = new Date(instant);
  return toUtcDate(Date.UTC(local.getFullYear(), local.getMonth(), local.getDate()));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns `to - from` in days; negative when `to` is earlier. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return getElapsedMs(from, to) / DAY_MS;
}

/** Returns the completed calendar months from `from` to `to`. */
export function countMonthsBetween(from: CalendarDate, to: CalendarDate): number {
  return moment.utc(to, DATE_FORMAT).diff(moment.utc(from, DATE_FORMAT), 'months');
}

/** Returns the instant of the local `HH:mm` clock time on `date`. */
export function toLocalInstant(date: CalendarDate, clockTime = '00:00'): Instant {
  return new Date(`${date}T${clockTime}:00`).toISOString();
}

/** Returns the local midnights around `date`: 23 or 25 hours apart on a clock change. */
export function getDayBounds(date: CalendarDate): { dayStart: Instant; dayEnd: Instant } {
  return { dayStart: toLocalInstant(date), dayEnd: toLocalInstant(addDays(date, 1)) };
}

/** Returns the local `HH:mm` clock time of `instant`. */
export function toClockTime(instant: Instant): string {
  return moment(new Date(instant)).format('HH:mm');
}
