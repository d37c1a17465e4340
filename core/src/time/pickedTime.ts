import {
  addDays,
  FUTURE_TOLERANCE_MS,
  getElapsedMs,
  MINUTE_MS,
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
}

/**
 * Applies a picked `HH:mm` to `current`. A time that would be in the future means the day before,
 * and an end that would precede `notBefore` means the day after.
 */
export function resolvePickedTime({ current, clockTime, now, notBefore }: PickedTime): Instant {
  // Keeps the seconds, and the right occurrence of an hour that a clock change repeats.
  if (clockTime === toClockTime(current)) {
    return current;
  }
  const date = toLocalDate(current);
  const isFuture = (instant: Instant) => getElapsedMs(now, instant) > FUTURE_TOLERANCE_MS;
  const sameDay = toLocalInstant(date, clockTime);
  if (isFuture(sameDay)) {
    return toLocalInstant(addDays(date, -1), clockTime);
  }
  if (notBefore === undefined || sameDay >= notBefore) {
    return sameDay;
  }
  if (getElapsedMs(sameDay, notBefore) < MINUTE_MS) {
    return notBefore;
  }
  const nextDay = toLocalInstant(addDays(date, 1), clockTime);
  return isFuture(nextDay) ? sameDay : nextDay;
}
