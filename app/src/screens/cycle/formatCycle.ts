import type { CalendarDate, CyclePhase, DateInterval } from '@moonwren/core';
import { formatCalendarDate } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';

const t = i18n.getFixedT(null, 'cycle');

export function formatPhase(phase: CyclePhase): string {
  return t('phaseTitle', { phase: t(`phase.${phase}`) });
}

export function formatDayCount(count: number): string {
  return i18n.t('format:days', { count });
}

/** `daysUntilPeriod` is negative while the period is late. */
export function formatPeriodCountdown(daysUntilPeriod: number): string {
  if (daysUntilPeriod === 0) {
    return t('nextPeriod.today');
  }
  const count = Math.abs(daysUntilPeriod);
  return t(daysUntilPeriod > 0 ? 'nextPeriod.upcoming' : 'nextPeriod.late', { count });
}

/** "Jan 5 to Jan 9", with the year of `end` if it is earlier than `today`'s. */
export function formatDateInterval({ start, end }: DateInterval, today: CalendarDate): string {
  const endText = formatCalendarDate(
    end,
    end.slice(0, 4) < today.slice(0, 4) ? 'withYear' : 'short',
  );
  return start === end
    ? endText
    : t('dateRange', { start: formatCalendarDate(start), end: endText });
}
