import { meanBy, range, takeRightWhile } from 'es-toolkit';
import type { BabyEvent } from '../babies';
import { addDays, getDayBounds, toLocalDate, type CalendarDate, type Instant } from '../time';
import type { DayQuery } from './daySummary';
import { toTimeSpan } from './timeSpans';

export const TREND_DAY_COUNTS = [7, 30, 90] as const;
export type TrendDayCount = (typeof TREND_DAY_COUNTS)[number];

/** One local day with the events that `selectDayEvents` gives it. */
export interface TrendDay<Event extends BabyEvent = BabyEvent> extends DayQuery<Event> {
  date: CalendarDate;
  /** False for today and for days before the first event. */
  isAveraged: boolean;
}

/** Returns the first of the `dayCount` dates that end with `today`. */
export function getTrendStartDate(today: CalendarDate, dayCount: number): CalendarDate {
  return addDays(today, 1 - dayCount);
}

/**
 * Returns the `dayCount` days that end today, oldest first. If the history starts before them,
 * `events` must include an earlier event, so that leading days without events are averaged.
 */
export function groupEventsByDay<Event extends BabyEvent>({
  events,
  dayCount,
  now,
}: {
  events: readonly Event[];
  dayCount: number;
  now: Instant;
}): TrendDay<Event>[] {
  const today = toLocalDate(now);
  const startDate = getTrendStartDate(today, dayCount);
  const spans = events
    .filter(({ deleted }) => !deleted)
    .map((event) => {
      const end = event.type === 'sleep' ? (event.end ?? now) : event.start;
      return { event, ...toTimeSpan(event.start, end) };
    })
    .sort((left, right) => right.startMs - left.startMs);
  const firstStartMs = spans.at(-1)?.startMs ?? Infinity;

  let daySpans: typeof spans = [];
  return range(dayCount).map((dayIndex) => {
    const date = addDays(startDate, dayIndex);
    const bounds = getDayBounds(date);
    const { startMs, endMs } = toTimeSpan(bounds.dayStart, bounds.dayEnd);
    const startedCount = takeRightWhile(spans, (span) => span.startMs < endMs).length;
    daySpans = [...spans.splice(spans.length - startedCount), ...daySpans].filter(
      (span) => span.startMs >= startMs || span.endMs > startMs,
    );
    return {
      ...bounds,
      date,
      now,
      events: daySpans.map(({ event }) => event),
      isAveraged: date < today && firstStartMs < endMs,
    };
  });
}

/** Returns the mean over the averaged `days`, or `undefined` if there is none. */
export function calculateDailyAverage<Day extends Pick<TrendDay, 'isAveraged'>>(
  days: readonly Day[],
  getValue: (day: Day) => number,
): number | undefined {
  const averagedDays = days.filter(({ isAveraged }) => isAveraged);
  return averagedDays.length > 0 ? meanBy(averagedDays, getValue) : undefined;
}
