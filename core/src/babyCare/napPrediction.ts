import { clamp } from 'es-toolkit';
import { median, medianAbsoluteDeviation } from 'simple-statistics';
import type { BabyEvent } from '../babies/events';
import { getSleepSpans, type TimeSpan } from '../statistics/timeSpans';
import {
  DAY_MS,
  getElapsedMs,
  HOUR_MS,
  isNightTime,
  MINUTE_MS,
  toInstant,
  type Instant,
} from '../time';

export const NAP_HISTORY_DAYS = 3;
const MIN_SLEEP_COUNT = 5;
/** A gap of this length or less is part of one sleep. */
const SAME_SLEEP_GAP_MS = 10 * MINUTE_MS;
/** A longer gap means that a sleep was not logged. */
export const MAX_WAKE_WINDOW_MS = 8 * HOUR_MS;
const MIN_MARGIN_MS = 15 * MINUTE_MS;
const MAX_MARGIN_MS = 45 * MINUTE_MS;

export interface NapPrediction {
  lastWakeAt: Instant;
  expectedAt: Instant;
  windowStart: Instant;
  windowEnd: Instant;
}

/** Returns the gaps that end in a daytime sleep or, if there are none, all of them. */
function getWakeWindowsMs(sortedSleeps: readonly TimeSpan[]): number[] {
  const gaps: { durationMs: number; isNight: boolean }[] = [];
  let wakeMs = -Infinity;
  for (const { startMs, endMs } of sortedSleeps) {
    const durationMs = startMs - wakeMs;
    if (durationMs > SAME_SLEEP_GAP_MS && durationMs <= MAX_WAKE_WINDOW_MS) {
      gaps.push({ durationMs, isNight: isNightTime(toInstant(startMs)) });
    }
    wakeMs = endMs;
  }
  const daytimeGaps = gaps.filter(({ isNight }) => !isNight);
  return (daytimeGaps.length > 0 ? daytimeGaps : gaps).map(({ durationMs }) => durationMs);
}

/**
 * Predicts one baby's next nap: the last wake plus the median wake window of the last 3 days.
 * Returns `undefined` while the baby is asleep, and with fewer than 5 sleeps in that time.
 */
export function predictNextNap({
  events,
  now,
}: {
  events: readonly BabyEvent[];
  now: Instant;
}): NapPrediction | undefined {
  const nowMs = Date.parse(now);
  const sleeps = events.filter(
    ({ type, deleted, start }) => type === 'sleep' && !deleted && Date.parse(start) <= nowMs,
  );
  if (sleeps.some(({ end }) => end === undefined)) {
    return undefined;
  }
  const recentSleeps = getSleepSpans(sleeps, now).filter(
    ({ endMs }) => endMs >= nowMs - NAP_HISTORY_DAYS * DAY_MS,
  );
  const wakeWindowsMs = getWakeWindowsMs(recentSleeps);
  const lastWakeMs = recentSleeps.at(-1)?.endMs;
  if (
    lastWakeMs === undefined ||
    recentSleeps.length < MIN_SLEEP_COUNT ||
    wakeWindowsMs.length === 0
  ) {
    return undefined;
  }
  const expectedMs = lastWakeMs + median(wakeWindowsMs);
  const marginMs = clamp(medianAbsoluteDeviation(wakeWindowsMs), MIN_MARGIN_MS, MAX_MARGIN_MS);
  return {
    lastWakeAt: toInstant(lastWakeMs),
    expectedAt: toInstant(expectedMs),
    windowStart: toInstant(expectedMs - marginMs),
    windowEnd: toInstant(expectedMs + marginMs),
  };
}

/** False during a night waking, and once so long has passed that a sleep was probably not logged. */
export function isNapPredictionRelevant(prediction: NapPrediction, now: Instant): boolean {
  const isNightWaking = isNightTime(prediction.lastWakeAt) && isNightTime(prediction.expectedAt);
  return !isNightWaking && getElapsedMs(prediction.lastWakeAt, now) <= MAX_WAKE_WINDOW_MS;
}
