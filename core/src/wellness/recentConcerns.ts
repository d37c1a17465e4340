import { CONCERN_WINDOW_MS } from '../dayLogs/warnings';
import { getElapsedMs, type Instant } from '../time';
import type { PregnancyEvent } from './schemas';
import { isWellnessTimer } from './timers';

/**
 * Returns the first of `concerns` that an event within `CONCERN_WINDOW_MS` of `now` has, with the
 * first such event. A later unremarkable event does not clear it.
 */
export function findRecentConcern<Event extends PregnancyEvent, Concern extends string>(
  events: readonly Event[],
  concerns: readonly Concern[],
  getConcern: (event: Event, now: Instant) => string | undefined,
  now: Instant,
): { concern: Concern; event: Event } | undefined {
  const recentEvents = events.filter(
    (event) =>
      getElapsedMs(isWellnessTimer(event) ? (event.end ?? now) : event.start, now) <
      CONCERN_WINDOW_MS,
  );
  return concerns.flatMap((concern) => {
    const event = recentEvents.find((candidate) => getConcern(candidate, now) === concern);
    return event === undefined ? [] : { concern, event };
  })[0];
}
