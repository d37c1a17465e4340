import { clamp, orderBy, range, uniq, uniqBy, windowed } from 'es-toolkit';
import {
  addDays,
  toInstant,
  toLocalDate,
  toLocalInstant,
  type CalendarDate,
  type Instant,
} from '../time';
import { identifyMedicine } from './identity';
import type { MedicationSchedule } from './schemas';

/** One set time on one day. A dose in `[windowStart, windowEnd)` counts as this slot's. */
export interface DailySlot {
  dueAt: Instant;
  windowStart: Instant;
  windowEnd: Instant;
}

/** A dose after midnight but before this time is a late dose of the previous day. */
const DAY_ROLLOVER_TIME = '04:00';
/** The part of an overnight gap that each of its two slots keeps, wherever the rollover falls. */
const MIN_WINDOW_FRACTION = 0.25;
/** The slot that contains an instant can be on an adjacent day, and needs a neighbor of its own. */
const PADDING_DAY_COUNT = 2;

function getWindowBoundary(earlier: Instant, later: Instant): Instant {
  const [earlierMs, laterMs] = [Date.parse(earlier), Date.parse(later)];
  if (toLocalDate(earlier) === toLocalDate(later)) {
    return toInstant((earlierMs + laterMs) / 2);
  }
  const marginMs = (laterMs - earlierMs) * MIN_WINDOW_FRACTION;
  const rolloverMs = Date.parse(toLocalInstant(toLocalDate(later), DAY_ROLLOVER_TIME));
  return toInstant(clamp(rolloverMs, earlierMs + marginMs, laterMs - marginMs));
}

/** Returns the slot whose window contains `from`, then those of at least `dayCount` more days. */
export function listDailySlots(
  clockTimes: readonly string[],
  from: Instant,
  dayCount = 0,
): DailySlot[] {
  const firstDate = toLocalDate(from);
  const dueTimes = range(-PADDING_DAY_COUNT, dayCount + PADDING_DAY_COUNT + 1).flatMap((offset) =>
    clockTimes.map((clockTime) => toLocalInstant(addDays(firstDate, offset), clockTime)),
  );
  // A clock time that a clock change skips can coincide with the next one.
  return windowed(uniq(dueTimes).sort(), 3)
    .map(([previous = from, dueAt = from, next = from]) => ({
      dueAt,
      windowStart: getWindowBoundary(previous, dueAt),
      windowEnd: getWindowBoundary(dueAt, next),
    }))
    .filter(({ windowEnd }) => windowEnd > from);
}

export function isInSlot({ windowStart, windowEnd }: DailySlot, instant: Instant): boolean {
  return instant >= windowStart && instant < windowEnd;
}

export function hasScheduleEnded({ endDate }: { endDate?: CalendarDate }, at: Instant): boolean {
  return endDate !== undefined && toLocalDate(at) > endDate;
}

/** Keeps the latest schedule of each medicine, since two offline devices can each create one. */
export function selectLatestSchedules(
  schedules: readonly MedicationSchedule[],
): MedicationSchedule[] {
  return uniqBy(
    orderBy(schedules, ['updatedAt', 'id'], ['desc']),
    (schedule) => identifyMedicine(schedule).key,
  );
}
