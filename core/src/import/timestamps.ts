import { memoize } from 'es-toolkit';
import moment from 'moment';
import { DAY_MS, MINUTE_MS, type CalendarDate } from '../time';
import type { DateOrder } from './types';

const MONTHS_PER_YEAR = 12;
const HOURS_PER_HALF_DAY = 12;
const MAX_TIMESTAMP_LENGTH = 60;

/** Excel's non-Unicode CSV has "?" for the narrow space before "am". */
const TIME_SUFFIX =
  /(?:,? +(?:at )?|T)(\d{1,2})[:.](\d\d)(?:[:.](\d\d)(?:[.,](\d+))?)? ?(?:\??([ap])\.? ?m\.?)? ?(Z|[+-]\d\d:?\d\d)?$/i;
const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)$/;
const MONTH_NAME_FORMATS = ['D MMM YYYY', 'D MMMM YYYY', 'D MMM YY', 'MMM D YYYY', 'MMMM D YYYY'];

export interface Timestamp {
  date: CalendarDate;
  /** `HH:mm:ss.SSS`. */
  time?: string;
  /** `Z` or `±HH:mm`. */
  offset?: string;
}

function padNumber(value: string | number): string {
  return String(value).padStart(2, '0');
}

function splitTimestamp(cell: string) {
  const text = cell.slice(0, MAX_TIMESTAMP_LENGTH).normalize('NFKC');
  const timeMatch = TIME_SUFFIX.exec(text);
  return { dateText: text.slice(0, timeMatch?.index), timeMatch };
}

/** Returns the order that `text` proves, `ambiguous` if both give a different date, or `undefined`. */
export function detectDateOrder(text: string): DateOrder | 'ambiguous' | undefined {
  const [, first, second] = YEAR_LAST_DATE.exec(splitTimestamp(text).dateText)?.map(Number) ?? [];
  if (!first || !second || first === second || Math.min(first, second) > MONTHS_PER_YEAR) {
    return undefined;
  }
  if (Math.max(first, second) <= MONTHS_PER_YEAR) {
    return 'ambiguous';
  }
  return first > second ? 'dayFirst' : 'monthFirst';
}

function toIsoDate(text: string, dateOrder: DateOrder | undefined): string {
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst) {
    return yearFirst.slice(1).map(padNumber).join('-');
  }
  const [, first, second, year] = YEAR_LAST_DATE.exec(text) ?? [];
  if (first && second && year) {
    const monthAndDay = dateOrder === 'dayFirst' ? [second, first] : [first, second];
    return [year.padStart(4, '20'), ...monthAndDay.map(padNumber)].join('-');
  }
  const words = text.replace(/[\s,.-]+/g, ' ').replace(/\b0(?=\d )/, '');
  return moment.utc(words, MONTH_NAME_FORMATS, true).format('YYYY-MM-DD');
}

/** `meridiem` is the initial of AM or PM, and absent on a 24-hour clock. */
export function toHourOfDay(hour: number, meridiem: string | undefined): number {
  if (meridiem === undefined) {
    return hour;
  }
  return (hour % HOURS_PER_HALF_DAY) + (/p/i.test(meridiem) ? HOURS_PER_HALF_DAY : 0);
}

function toIsoTime(timeMatch: RegExpExecArray): string | undefined {
  const [, hourText, minute, second = '00', fraction = '', meridiem] = timeMatch;
  if (meridiem !== undefined && Number(hourText) > HOURS_PER_HALF_DAY) {
    return undefined;
  }
  const hour = toHourOfDay(Number(hourText), meridiem);
  return `${padNumber(hour)}:${minute}:${second}.${fraction.padEnd(3, '0').slice(0, 3)}`;
}

/** Returns `undefined` unless `text` is an existing date, with or without a time. */
export function parseTimestamp(text: string, dateOrder?: DateOrder): Timestamp | undefined {
  const { dateText, timeMatch } = splitTimestamp(text);
  const date = toIsoDate(dateText, dateOrder);
  const time = timeMatch ? toIsoTime(timeMatch) : '00:00:00.000';
  const offset = timeMatch?.[6]?.toUpperCase().replace(/(\d\d):?(\d\d)/, '$1:$2');
  const wallClock = `${date}T${time}`;
  // Date.parse moves February 30 into March, so the day is compared with the input.
  const isValid =
    Number.isFinite(Date.parse(wallClock + (offset ?? 'Z'))) &&
    new Date(`${wallClock}Z`).getUTCDate() === Number(date.slice(-2));
  if (!isValid) {
    return undefined;
  }
  return timeMatch ? { date, time, offset } : { date };
}

/** Returns `undefined` if the runtime does not know `timeZone`. */
const getZoneFormat = memoize((timeZone: string) => {
  const style = '2-digit';
  const fields = { year: 'numeric', month: style, day: style, hour: style, minute: style } as const;
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone, ...fields });
  } catch {
    return undefined;
  }
});

/** Returns the UTC offset of `timeZone`, or of the device, at `epochMs`; `NaN` for an unknown zone. */
function getZoneOffsetMs(epochMs: number, timeZone: string | undefined): number {
  if (timeZone === undefined) {
    return -new Date(epochMs).getTimezoneOffset() * MINUTE_MS;
  }
  const local = parseTimestamp(getZoneFormat(timeZone)?.format(epochMs) ?? '', 'monthFirst');
  const minuteMs = Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
  return local ? Date.parse(`${local.date}T${local.time}Z`) - minuteMs : NaN;
}

/**
 * Returns the epoch times at which clocks in `timeZone` (default: the device's) showed `timestamp`,
 * earliest first: two in an hour that a clock change repeats, none if the zone is unknown.
 */
export function listOccurrences({ date, time, offset }: Timestamp, timeZone?: string): number[] {
  const wallClockMs = Date.parse(`${date}T${time}${offset ?? 'Z'}`);
  if (offset !== undefined) {
    return [wallClockMs];
  }
  const earlierMs = wallClockMs - getZoneOffsetMs(wallClockMs - DAY_MS, timeZone);
  const laterMs = wallClockMs - getZoneOffsetMs(wallClockMs + DAY_MS, timeZone);
  if (Number.isNaN(earlierMs)) {
    return [];
  }
  const isOccurrence = (ms: number) => ms + getZoneOffsetMs(ms, timeZone) === wallClockMs;
  const occurrences = earlierMs === laterMs ? [] : [earlierMs, laterMs].filter(isOccurrence);
  // A time that a clock change omits is read with the offset from before the change.
  return occurrences.length > 0 ? occurrences : [earlierMs];
}
