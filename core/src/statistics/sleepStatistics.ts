import type { BabyEvent } from '../babies';
import { DAY_START_HOUR, NIGHT_START_HOUR, type Instant } from '../time';
import type { DayQuery } from './daySummary';
import { clipTimeSpans, getSleepSpans, sumSpanMinutes, toTimeSpan } from './timeSpans';

/** Splits a local day's sleep at 07:00 and 20:00. */
export function splitDaySleep({ events, dayStart, dayEnd, now }: DayQuery): {
  daytimeMinutes: number;
  nightMinutes: number;
} {
  const spans = clipTimeSpans(getSleepSpans(events, now), toTimeSpan(dayStart, dayEnd));
  const daytime = {
    startMs: new Date(dayStart).setHours(DAY_START_HOUR),
    endMs: new Date(dayStart).setHours(NIGHT_START_HOUR),
  };
  const daytimeMinutes = sumSpanMinutes(clipTimeSpans(spans, daytime));
  return { daytimeMinutes, nightMinutes: sumSpanMinutes(spans) - daytimeMinutes };
}

/** Returns the longest uninterrupted time asleep, which midnight does not split; 0 without sleeps. */
export function getLongestSleepMs(events: readonly BabyEvent[], now: Instant): number {
  return Math.max(0, ...getSleepSpans(events, now).map(({ startMs, endMs }) => endMs - startMs));
}
