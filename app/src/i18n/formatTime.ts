import { countDaysBetween, toLocalDate, type CalendarDate, type Instant } from '@moonwren/core';
import moment from 'moment';
import { i18n } from './i18n';

const t = i18n.getFixedT(null, 'format');

const USES_24_HOUR_CLOCK = new Date('2000-01-01T13:00:00').toLocaleTimeString().includes('13');

/** "14:05" or "2:05 PM", by the device's convention. */
export function formatClockTime(instant: Instant): string {
  return moment(new Date(instant)).format(USES_24_HOUR_CLOCK ? 'HH:mm' : 'h:mm A');
}

/** An axis label for `hour` (0–23): "18:00" or "6 PM". */
export function formatHour(hour: number): string {
  return moment.utc({ hour }).format(USES_24_HOUR_CLOCK ? 'HH:mm' : 'h A');
}

/** "14:15–14:45", "2:15–2:45 PM" or "11:50 AM–12:20 PM". */
export function formatClockRange(start: Instant, end: Instant): string {
  return `${formatClockTime(start)}–${formatClockTime(end)}`.replace(/( [AP]M)(?=–.*\1)/, '');
}

const DATE_FORMATS = {
  short: 'MMM D',
  withYear: 'MMM D, YYYY',
  long: 'dddd, MMMM D',
  weekday: 'dddd',
  shortWeekday: 'ddd',
  month: 'MMMM YYYY',
  shortMonth: 'MMM',
};

export function formatCalendarDate(
  date: CalendarDate,
  style: keyof typeof DATE_FORMATS = 'short',
): string {
  return moment.utc(Date.parse(date)).format(DATE_FORMATS[style]);
}

/** "Today", "Yesterday", "Tomorrow", "Dec 9", or with the year if it differs from `today`'s. */
export function formatRelativeDay(date: CalendarDate, today: CalendarDate): string {
  const nameKey = (['yesterday', 'today', 'tomorrow'] as const)[countDaysBetween(today, date) + 1];
  if (nameKey !== undefined) {
    return t(nameKey);
  }
  return formatCalendarDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
}

/** "Yesterday, 19:20". */
export function formatDayAndTime(instant: Instant, now: Instant): string {
  const day = formatRelativeDay(toLocalDate(instant), toLocalDate(now));
  return t('dayAndTime', { day, time: formatClockTime(instant) });
}
