import {
  addDays,
  addMilliseconds,
  MINUTE_MS,
  toClockTime,
  toLocalDate,
  toLocalInstant,
  type Instant,
} from '../time';
import type { PumpingPreferences } from './schemas';

type QuietHours = NonNullable<PumpingPreferences['quietHours']>;

function deferPastQuietHours(instant: Instant, { start, end }: QuietHours): Instant {
  const clockTime = toClockTime(instant);
  const isQuiet =
    start <= end ? clockTime >= start && clockTime < end : clockTime >= start || clockTime < end;
  return isQuiet
    ? toLocalInstant(addDays(toLocalDate(instant), clockTime < end ? 0 : 1), end)
    : instant;
}

/** Returns `undefined` if reminders are off. One that falls in the quiet hours moves to their end. */
export function getPumpReminderTime(
  lastStart: Instant,
  { reminderMinutes, quietHours }: PumpingPreferences = {},
): Instant | undefined {
  if (reminderMinutes === undefined) {
    return undefined;
  }
  const dueAt = addMilliseconds(lastStart, reminderMinutes * MINUTE_MS);
  return quietHours ? deferPastQuietHours(dueAt, quietHours) : dueAt;
}
