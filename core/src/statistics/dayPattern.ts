import { range } from 'es-toolkit';
import type { BabyEventType } from '../babies';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { selectDayEvents, type DayQuery } from './daySummary';
import { clipTimeSpans, getSleepSpans, toTimeSpan, unionTimeSpans } from './timeSpans';

export const HOURS_PER_DAY = DAY_MS / HOUR_MS;

/** Positions in fractional hours on the local clock (0–24), so that days align across a clock change. */
export interface DayPattern {
  sleeps: { startHour: number; endHour: number }[];
  feedHours: number[];
  diaperHours: number[];
}

function toClockHour(epochMs: number): number {
  const local = new Date(epochMs);
  return local.getHours() + (local.getMinutes() * MINUTE_MS) / HOUR_MS;
}

export function getDayPattern(query: DayQuery): DayPattern {
  const events = selectDayEvents(query);
  const daySpan = toTimeSpan(query.dayStart, query.dayEnd);
  const getStartHours = (...types: BabyEventType[]) =>
    events
      .filter(({ type }) => types.includes(type))
      .map(({ start }) => toClockHour(Date.parse(start)));
  return {
    sleeps: clipTimeSpans(getSleepSpans(events, query.now), daySpan).map(({ startMs, endMs }) => {
      const startHour = toClockHour(startMs);
      const endHour = endMs === daySpan.endMs ? HOURS_PER_DAY : toClockHour(endMs);
      // In the hour that a clock change repeats, the end can read earlier than the start.
      return { startHour, endHour: Math.max(startHour, endHour) };
    }),
    feedHours: getStartHours('feed_breast', 'feed_bottle'),
    diaperHours: getStartHours('diaper'),
  };
}

/** Returns the runs of whole hours whose midpoint is asleep on most of the days that have a sleep. */
export function findUsualSleepHours(patterns: readonly DayPattern[]): DayPattern['sleeps'] {
  const sleepPatterns = patterns.filter(({ sleeps }) => sleeps.length > 0);
  const countDaysAsleep = (hour: number) =>
    sleepPatterns.filter(({ sleeps }) =>
      sleeps.some(({ startHour, endHour }) => startHour <= hour && hour < endHour),
    ).length;
  const spans = range(HOURS_PER_DAY)
    .filter((hour) => countDaysAsleep(hour + 1 / 2) > sleepPatterns.length / 2)
    .map((hour) => ({ startMs: hour * HOUR_MS, endMs: (hour + 1) * HOUR_MS }));
  return unionTimeSpans(spans).map(({ startMs, endMs }) => ({
    startHour: startMs / HOUR_MS,
    endHour: endMs / HOUR_MS,
  }));
}
