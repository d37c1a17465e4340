import {
  addDays,
  DAY_MS,
  FUTURE_TOLERANCE_MS,
  getElapsedMs,
  toClockTime,
  toLocalDate,
  toLocalInstant,
  type Instant,
} from './time';

interface PickedTime {
  /** The value being edited; it supplies the date. */
  current: Instant;
  clockTime: string;
  now: Instant;
  /** The start of the interval, when an end is being picked. */
  notBefore?: Instant;
  /** The end of the interval, when a start is being picked. */
  notAfter?: Instant;
}

function getOccurrence(reference: Instant, dayOffset: number, clockTime: string): Instant {
  return toLocalInstant(addDays(toLocalDate(reference), dayOffset), clockTime);
}

function getFirstOccurrenceFrom(start: Instant, clockTime: string): Instant {
  if (clockTime === toClockTime(start)) {
    return start;
  }
  const sameDay = getOccurrence(start, 0, clockTime);
  return sameDay > start ? sameDay : getOccurrence(start, 1, clockTime);
}

/**
 * Chooses the date of a picked `HH:mm`, so that an interval can cross midnight without a date being
 * picked: an end follows its start, a start stays near its end, and a future time means yesterday.
 */
export function resolvePickedTime({
  current,
  clockTime,
  now,
  notBefore,
  notAfter,
}: PickedTime): Instant {
  // Keeps the seconds, and the right occurrence of an hour that a clock change repeats.
  if (clockTime === toClockTime(current)) {
    return current;
  }
  const candidates = [getOccurrence(current, 0, clockTime)];
  const nextDay = getOccurrence(current, 1, clockTime);
  if (notBefore !== undefined) {
    candidates.unshift(getFirstOccurrenceFrom(notBefore, clockTime));
  } else if (
    notAfter !== undefined &&
    nextDay <= notAfter &&
    getElapsedMs(current, notAfter) < DAY_MS / 2
  ) {
    candidates.unshift(nextDay);
  }
  return (
    candidates.find((instant) => getElapsedMs(now, instant) <= FUTURE_TOLERANCE_MS) ??
    getOccurrence(current, -1, clockTime)
  );
}
