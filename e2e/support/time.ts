import {
  addDays,
  MINUTE_MS,
  toInstant,
  toLocalDate,
  toLocalInstant,
  type CalendarDate,
  type Instant,
} from '@moonwren/core';

export const MIDDAY_HOUR = 12;

/** Returns a fixed-offset time zone in which the current hour is `localHour`. */
export function getTimeZoneAtHour(localHour: number): string {
  const offsetHours = ((localHour - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign of an Etc zone is the opposite of its UTC offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

export function getMinutesAgo(minuteCount: number): Instant {
  return toInstant(Date.now() - minuteCount * MINUTE_MS);
}

/** Returns a local date; a negative `dayCount` is in the future. */
export function getDaysAgo(dayCount: number): CalendarDate {
  return addDays(toLocalDate(getMinutesAgo(0)), -dayCount);
}

/** Returns the instant of a local `HH:mm` time, today or `daysAgo` days earlier. */
export function getLocalTime(clockTime: string, daysAgo = 0): Instant {
  return toLocalInstant(getDaysAgo(daysAgo), clockTime);
}
