import { lowerCase, memoize, upperFirst } from 'es-toolkit';
import {
  DAYS_PER_WEEK,
  getElapsedMs,
  MINUTE_MS,
  toInstant,
  type CalendarDate,
  type Instant,
} from '../time';
import { convertFromMetric, roundTo, type Unit } from '../units';

/** Enough for an import to recover a value that was typed in the other unit system. */
const QUANTITY_DECIMALS = 4;

/**
 * Text that a spreadsheet would evaluate as a formula or turn into a date ("1/2"). Leading
 * apostrophes also match, so that adding one is reversible.
 */
export const EVALUATED_TEXT = /^'*(\s*[=+\-@＝＋－＠]|[\t\r\n]|\d{1,2}[/-]\d{1,2}$)/;

export function unescapeText(cell: string): string {
  return cell.startsWith("'") && EVALUATED_TEXT.test(cell) ? cell.slice(1) : cell;
}

export function toExportedValue(metricValue: number, unit: Unit): number {
  return roundTo(convertFromMetric(metricValue, unit), QUANTITY_DECIMALS);
}

const toSentenceCase = memoize((identifier: string) => upperFirst(lowerCase(identifier)));

/** Formats an enum member: `breast_milk` as "Breast milk", `runnyNose` as "Runny nose". */
export function formatKeyword(keyword: string | undefined): string | undefined {
  return keyword && toSentenceCase(keyword);
}

export function formatKeywords(keywords: readonly string[] | undefined): string | undefined {
  return keywords?.map(formatKeyword).join('; ');
}

export function toMinutes(durationMs: number): number {
  return roundTo(durationMs / MINUTE_MS, 1);
}

/** "28w 3d". */
export function formatGestationDays(dayCount: number): string {
  return `${Math.floor(dayCount / DAYS_PER_WEEK)}w ${dayCount % DAYS_PER_WEEK}d`;
}

const formatOffset = memoize((offsetMs: number) => {
  const [, offset] = toInstant(Math.abs(offsetMs)).split(/T|:00\.000Z/);
  return `${offsetMs < 0 ? '-' : '+'}${offset}`;
});

/** Slices an ISO string, which is several times faster than formatting with moment. */
function splitLocalTime(instant: Instant) {
  const utcDate = new Date(instant);
  const offsetMs = -Math.round(utcDate.getTimezoneOffset()) * MINUTE_MS;
  const [date = '', time = ''] = toInstant(utcDate.getTime() + offsetMs).split(/[TZ]/);
  return {
    date,
    time: time.slice(0, 'HH:mm'.length),
    timestamp: `${date} ${time.replace('.000', '')} ${formatOffset(offsetMs)}`,
  };
}

/** "2026-03-02 19:50". */
export function formatLocalMinute(instant: Instant): string {
  const { date, time } = splitLocalTime(instant);
  return `${date} ${time}`;
}

interface TimeCells {
  date: CalendarDate;
  time: string;
  start: string;
  end?: string;
  duration?: number;
}

/** `date` and `time` are for reading and sorting; `start` and `end` are exact and have the offset. */
export function getTimeCells(start: Instant, end?: Instant): TimeCells {
  const { date, time, timestamp } = splitLocalTime(start);
  return {
    date,
    time,
    start: timestamp,
    end: end && splitLocalTime(end).timestamp,
    duration: end === undefined ? undefined : toMinutes(getElapsedMs(start, end)),
  };
}
