import type { CalendarDate } from '@moonwren/core';
import { formatCalendarDate } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';

/** "Mar 1, 2026 to Mar 14, 2026", or one date if they are equal. */
export function formatDateRange(firstDate: CalendarDate, lastDate: CalendarDate): string {
  const first = formatCalendarDate(firstDate, 'withYear');
  const last = formatCalendarDate(lastDate, 'withYear');
  return firstDate === lastDate ? first : i18n.t('export:dateRange', { first, last });
}
