import { sumBy } from 'es-toolkit';
import type { BabyEventOf } from '../babies/events';
import { getElapsedMs, HOUR_MS, type Instant } from '../time';

/** A timer that records sides and pauses. */
export type SidedTimer = BabyEventOf<'feed_breast' | 'pump'>;
export type TimerSide = NonNullable<SidedTimer['side']>;

export interface TimerSegment {
  start: Instant;
  end?: Instant;
  side?: TimerSide;
}

/** The fields of a timer event that its durations depend on. */
export interface TimerTimes extends TimerSegment {
  segments?: readonly TimerSegment[];
}

const LONG_TIMER_MS = 3 * HOUR_MS;

/** A timer without segments has a single one, which spans it. */
export function getTimerSegments({
  start,
  end,
  side,
  segments,
}: TimerTimes): readonly TimerSegment[] {
  return segments?.length ? segments : [{ start, end, side }];
}

/** Clips each segment to the timer, since an API client may edit `start` or `end` alone. */
function sumSegmentsMs(timer: TimerTimes, segments: readonly TimerSegment[], now?: Instant) {
  const startMs = Date.parse(timer.start);
  const endMs = timer.end === undefined ? Infinity : Date.parse(timer.end);
  return sumBy(segments, ({ start, end = timer.end ?? now ?? start }) =>
    Math.max(0, Math.min(Date.parse(end), endMs) - Math.max(Date.parse(start), startMs)),
  );
}

/** Returns the duration without pauses. A running segment counts up to `now`, if given. */
export function getActiveMs(timer: TimerTimes, now?: Instant): number {
  return sumSegmentsMs(timer, getTimerSegments(timer), now);
}

export function getSideMs(timer: TimerTimes, side: TimerSide, now?: Instant): number {
  const segments = getTimerSegments(timer).filter((segment) => segment.side === side);
  return sumSegmentsMs(timer, segments, now);
}

export function getLastSide<Timer extends TimerTimes>(timer: Timer): Timer['side'] {
  return getTimerSegments(timer).at(-1)?.side;
}

export function isTimerPaused(timer: TimerTimes): boolean {
  return timer.end === undefined && getTimerSegments(timer).at(-1)?.end !== undefined;
}

/** True for a stopped timer whose length the user must confirm. */
export function isLongTimer({ start, end = start }: TimerTimes): boolean {
  return getElapsedMs(start, end) > LONG_TIMER_MS;
}
