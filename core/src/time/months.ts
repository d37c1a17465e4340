import { chunk } from 'es-toolkit';
import moment from 'moment';
import { addDays, type CalendarDate } from './time';

export const DAYS_PER_WEEK = 7;

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  return moment.utc(date).startOf('month').add(monthOffset, 'months').format('YYYY-MM-DD');
}

/** Returns the whole weeks, Sunday first, that cover the month of `date`. */
export function getMonthWeeks(date: CalendarDate): CalendarDate[][] {
  const monthStart = getMonthStart(date);
  const leadingDayCount = moment.utc(monthStart).day();
  const weekCount = Math.ceil((leadingDayCount + moment.utc(date).daysInMonth()) / DAYS_PER_WEEK);
  const dates = Array.from({ length: weekCount * DAYS_PER_WEEK }, (_, index) =>
    addDays(monthStart, index - leadingDayCount),
  );
  return chunk(dates, DAYS_PER_WEEK);
}
