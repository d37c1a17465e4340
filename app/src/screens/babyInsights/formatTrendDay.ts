import { DAYS_PER_WEEK, toLocalDate, type TrendDay } from '@moonwren/core';
import { formatCalendarDate } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';

/** A column's axis label: "Today", and otherwise "Mon" within a week or "Dec 9" beyond one. */
export function formatTrendDay(
  { date, now }: Pick<TrendDay, 'date' | 'now'>,
  dayCount: number,
): string {
  return date === toLocalDate(now)
    ? i18n.t('format:today')
    : formatCalendarDate(date, dayCount > DAYS_PER_WEEK ? 'short' : 'shortWeekday');
}
