import { getDayBounds, type CalendarDate, type Instant } from '../time';

/** Inclusive local dates. An absent bound is open. */
export interface ExportRange {
  firstDate?: CalendarDate;
  lastDate?: CalendarDate;
}

/** An undefined `end` is ongoing. */
export function overlapsDates(
  { firstDate = '', lastDate }: ExportRange,
  start: CalendarDate,
  end: CalendarDate | undefined,
): boolean {
  return (lastDate === undefined || start <= lastDate) && (end === undefined || end >= firstDate);
}

/** Returns the equivalent of `overlapsDates` for instants. */
export function createInstantFilter({ firstDate, lastDate }: ExportRange) {
  const from = firstDate === undefined ? '' : getDayBounds(firstDate).dayStart;
  const to = lastDate === undefined ? undefined : getDayBounds(lastDate).dayEnd;
  return (start: Instant, end: Instant | undefined): boolean =>
    (to === undefined || start < to) && (end === undefined || end >= from);
}
