import {
  countDaysBetween,
  countMonthsBetween,
  DAY_MS,
  getElapsedMs,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type CalendarDate,
  type Instant,
} from '@moonwren/core';
import { i18n } from './i18n';

const t = i18n.getFixedT(null, 'format');

const AGE_IN_WEEKS_FROM_DAYS = 14;
const AGE_IN_MONTHS_FROM_MONTHS = 6;
const AGE_IN_YEARS_FROM_MONTHS = 24;

function formatMinuteCount(minuteCount: number, minutesKey: 'minutes' | 'shortMinutes'): string {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) {
    return t(minutesKey, { minutes });
  }
  return minutes === 0 ? t('hours', { hours }) : t('hoursAndMinutes', { hours, minutes });
}

/** "40 sec", "14 min" or "1h 24m". */
export function formatDuration(durationMs: number): string {
  if (durationMs > 0 && durationMs < MINUTE_MS) {
    return t('seconds', { seconds: Math.floor(durationMs / SECOND_MS) });
  }
  return formatMinuteCount(Math.max(0, Math.round(durationMs / MINUTE_MS)), 'minutes');
}

/** "Just now", "18m ago", "1h 12m ago" or "3 days ago". */
export function formatTimeSince(instant: Instant, now: Instant): string {
  const elapsedMs = getElapsedMs(instant, now);
  if (elapsedMs < MINUTE_MS) {
    return t('justNow');
  }
  const duration =
    elapsedMs < 2 * DAY_MS
      ? formatMinuteCount(Math.floor(elapsedMs / MINUTE_MS), 'shortMinutes')
      : t('days', { count: Math.floor(elapsedMs / DAY_MS) });
  return t('ago', { duration });
}

/** "4:38" or "1:02:09". */
export function formatStopwatch(durationMs: number): string {
  const elapsedMs = Math.max(0, durationMs);
  const hours = Math.floor(elapsedMs / HOUR_MS);
  const minutes = String(Math.floor((elapsedMs % HOUR_MS) / MINUTE_MS));
  const seconds = String(Math.floor((elapsedMs % MINUTE_MS) / SECOND_MS)).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

function formatWithRemainder(
  count: number,
  divisor: number,
  majorKey: 'weeks' | 'years',
  minorKey: 'days' | 'months',
): string {
  const major = t(majorKey, { count: Math.floor(count / divisor) });
  return count % divisor === 0 ? major : `${major}, ${t(minorKey, { count: count % divisor })}`;
}

/** "5 days", "12 weeks, 6 days", "9 months" or "2 years, 1 month". */
export function formatAge(birthDate: CalendarDate, date: CalendarDate): string {
  const dayCount = countDaysBetween(birthDate, date);
  if (dayCount < AGE_IN_WEEKS_FROM_DAYS) {
    return dayCount <= 0 ? t('newborn') : t('days', { count: dayCount });
  }
  const monthCount = countMonthsBetween(birthDate, date);
  if (monthCount < AGE_IN_MONTHS_FROM_MONTHS) {
    return formatWithRemainder(dayCount, 7, 'weeks', 'days');
  }
  return monthCount < AGE_IN_YEARS_FROM_MONTHS
    ? t('months', { count: monthCount })
    : formatWithRemainder(monthCount, 12, 'years', 'months');
}
