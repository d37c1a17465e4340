import { sortBy } from 'es-toolkit';
import type { Draft } from '../records/collections';
import { addDays, countDaysBetween, type CalendarDate } from '../time';
import { PERIOD_LENGTH_RANGE, type Period } from './schemas';

/** Up to this many consecutive days without flow do not split a period. */
const MAX_FLOW_GAP_DAYS = 2;

/** Inclusive at both ends. */
export interface DateInterval {
  start: CalendarDate;
  end: CalendarDate;
}

/** One period, merged from every record that describes it. */
export interface PeriodSpan extends DateInterval {
  /** The id of the first record. */
  id: string;
  /** No end was logged, so `end` is estimated from the typical period length. */
  isOpen: boolean;
  /** Ordered by `start`, then by `id`. */
  records: Draft<Period>[];
}

export function containsDate({ start, end }: DateInterval, date: CalendarDate): boolean {
  return start <= date && date <= end;
}

export function countIntervalDays({ start, end }: DateInterval): number {
  return countDaysBetween(start, end) + 1;
}

export function estimatePeriodEnd(start: CalendarDate, periodLength: number): CalendarDate {
  return addDays(start, periodLength - 1);
}

export function isWithinFlowGap(period: DateInterval, laterDate: CalendarDate): boolean {
  return countDaysBetween(period.end, laterDate) <= MAX_FLOW_GAP_DAYS + 1;
}

/** Whether flow on `laterDate` belongs to `period` instead of starting a cycle. */
export function continuesPeriod(period: DateInterval, laterDate: CalendarDate): boolean {
  return (
    isWithinFlowGap(period, laterDate) ||
    countDaysBetween(period.start, laterDate) < PERIOD_LENGTH_RANGE.max
  );
}

/** Whether `mergePeriods` would merge the two intervals, in either order. */
export function isSamePeriod(first: DateInterval, second: DateInterval): boolean {
  return first.start <= second.start
    ? continuesPeriod(first, second.start)
    : continuesPeriod(second, first.start);
}

/** `loggedEnd` closes the span, unless an open record starts after it, at `lastStart`. */
function resolveSpanEnd(
  {
    start,
    lastStart,
    loggedEnd,
  }: { start: CalendarDate; lastStart: CalendarDate; loggedEnd?: CalendarDate },
  periodLength: number,
): Pick<PeriodSpan, 'end' | 'isOpen'> {
  if (loggedEnd !== undefined && loggedEnd >= lastStart) {
    return { end: loggedEnd, isOpen: false };
  }
  const estimatedEnd = estimatePeriodEnd(start, periodLength);
  return { end: estimatedEnd > lastStart ? estimatedEnd : lastStart, isOpen: true };
}

/** Returns the distinct periods, oldest first. `periodLength` is the length of an open period. */
export function mergePeriods(
  periods: readonly Draft<Period>[],
  periodLength: number,
): PeriodSpan[] {
  const liveRecords = periods.filter(({ deleted }) => !deleted);
  const spans: PeriodSpan[] = [];
  for (const record of sortBy(liveRecords, ['start', 'id'])) {
    const lastSpan = spans.at(-1);
    const span = lastSpan && continuesPeriod(lastSpan, record.start) ? spans.pop() : undefined;
    const { id, start } = span ?? record;
    const records = span?.records ?? [];
    records.push(record);
    const loggedEnd = span && !span.isOpen && span.end > (record.end ?? '') ? span.end : record.end;
    const end = resolveSpanEnd({ start, lastStart: record.start, loggedEnd }, periodLength);
    spans.push({ id, start, ...end, records });
  }
  return spans;
}
