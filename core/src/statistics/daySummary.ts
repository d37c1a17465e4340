import { sumBy } from 'es-toolkit';
import type { BabyEvent } from '../babies';
import type { DiaperKind } from '../babyCare/schemas';
import { getPumpedMl } from '../pumping/volume';
import type { Instant } from '../time';
import { clipTimeSpans, getSleepSpans, sumSpanMinutes, toTimeSpan } from './timeSpans';

export interface DayQuery<Event extends BabyEvent = BabyEvent> {
  /** In any order. Deleted events and those of other days are ignored. */
  events: readonly Event[];
  dayStart: Instant;
  /** Exclusive. */
  dayEnd: Instant;
  now: Instant;
}

export interface DayTotals {
  feedCount: number;
  breastFeedCount: number;
  bottleCount: number;
  bottleMl: number;
  sleepMinutes: number;
  diaperCount: number;
  diaperCountByKind: Record<DiaperKind, number>;
  pumpedMl: number;
}

/** An event belongs to the day on which it starts; a sleep also to each later day that it reaches. */
export function selectDayEvents<Event extends BabyEvent>(query: DayQuery<Event>): Event[] {
  const { startMs, endMs } = toTimeSpan(query.dayStart, query.dayEnd);
  return query.events.filter(({ type, start, end, deleted }) => {
    const eventStartMs = Date.parse(start);
    if (deleted || eventStartMs >= endMs) {
      return false;
    }
    return eventStartMs >= startMs || (type === 'sleep' && Date.parse(end ?? query.now) > startMs);
  });
}

export function summarizeDay(query: DayQuery): DayTotals {
  const events = selectDayEvents(query);
  const breastFeedCount = events.filter((event) => event.type === 'feed_breast').length;
  const bottles = events.filter((event) => event.type === 'feed_bottle');
  const diapers = events.filter((event) => event.type === 'diaper');
  const pumpSessions = events.filter((event) => event.type === 'pump');
  const countDiapers = (kind: DiaperKind) => diapers.filter(({ diaper }) => diaper === kind).length;
  const daySpan = toTimeSpan(query.dayStart, query.dayEnd);
  return {
    feedCount: breastFeedCount + bottles.length,
    breastFeedCount,
    bottleCount: bottles.length,
    bottleMl: sumBy(bottles, ({ amountMl = 0 }) => amountMl),
    sleepMinutes: sumSpanMinutes(clipTimeSpans(getSleepSpans(events, query.now), daySpan)),
    diaperCount: diapers.length,
    diaperCountByKind: {
      wet: countDiapers('wet'),
      soiled: countDiapers('soiled'),
      both: countDiapers('both'),
    },
    pumpedMl: sumBy(pumpSessions, (session) => getPumpedMl(session) ?? 0),
  };
}
