import { minBy } from 'es-toolkit';
import { toInstant, toLocalInstant, type Instant } from '../time';
import { detectDateOrder, listOccurrences, parseTimestamp, type Timestamp } from './timestamps';
import type { TrackerRow } from './TrackerRow';

/** Noon stays on the same date in the most time zones. */
const UNTIMED_CLOCK_TIME = '12:00';

/** Returns `undefined` if the cell is empty or invalid. */
export function findTimestamp(row: TrackerRow, name: string): Timestamp | undefined {
  const text = row.getText(name);
  const { provenDateOrder } = row.file;
  // An ambiguous date is valid in both orders or in neither, so an invalid cell raises no question.
  const timestamp = parseTimestamp(text, provenDateOrder);
  return timestamp && provenDateOrder === undefined && detectDateOrder(text) === 'ambiguous'
    ? parseTimestamp(
        text,
        row.requireAnswer(timestamp.time ? 'dateOrder' : 'growthDateOrder', name),
      )
    : timestamp;
}

function readTimestamp(row: TrackerRow, name: string): Timestamp {
  row.requireText(name);
  return findTimestamp(row, name) ?? row.rejectCell('invalid_time', name);
}

function readOccurrences(row: TrackerRow, name: string, timeZone?: string): number[] {
  const timestamp = readTimestamp(row, name);
  return timestamp.time === undefined
    ? row.rejectCell('invalid_time', name)
    : listOccurrences(timestamp, timeZone);
}

/** A time without an offset is in the zone that the column `zoneName` states, or the device's. */
export function readInstant(row: TrackerRow, name: string, zoneName?: string): Instant {
  const timeZone = (zoneName && row.getText(zoneName)) || undefined;
  const [epochMs] = readOccurrences(row, name, timeZone);
  return toInstant(epochMs ?? row.rejectCell('invalid_value', zoneName ?? name));
}

/** Reads a column that holds only a date. */
export function readDateAsInstant(row: TrackerRow, name: string): Instant {
  return toLocalInstant(readTimestamp(row, name).date, UNTIMED_CLOCK_TIME);
}

/** In an hour that a clock change repeats, picks the interval whose length is nearest `durationMs`. */
export function readInterval(row: TrackerRow, startName: string, endName: string, durationMs = 0) {
  const startTimes = readOccurrences(row, startName);
  const endTimes = readOccurrences(row, endName);
  const intervals = startTimes.flatMap((startMs) =>
    endTimes.filter((endMs) => endMs >= startMs).map((endMs) => ({ startMs, endMs })),
  );
  const interval =
    minBy(intervals, ({ startMs, endMs }) => Math.abs(endMs - startMs - durationMs)) ??
    row.rejectCell('end_before_start', endName);
  return { start: toInstant(interval.startMs), end: toInstant(interval.endMs) };
}
