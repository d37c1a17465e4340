import { z } from 'zod';
import type { BabyEventOf } from '../babies/events';
import { validateWithSchema, type ValidationResult } from '../records/validation';
import { addMilliseconds, getElapsedMs, MINUTE_MS, type Instant } from '../time';
import { getLastSide, getSideMs, type TimerSegment } from '../timers/durations';
import { BREAST_SIDES, type BreastSide } from './schemas';

export const BREAST_SIDE_MINUTES_RANGE = { min: 0, max: 300 };
const MAX_FEED_PAUSE_MS = 60 * MINUTE_MS;

type FeedTimes = Pick<BabyEventOf<'feed_breast'>, 'start' | 'end' | 'side' | 'segments'>;

/** The times of a finished breastfeed as a form edits them. */
export interface BreastFeedTiming {
  start: Instant;
  sideMs: Partial<Record<BreastSide, number>>;
  /** The last side, which matters only if both have a duration. */
  side?: BreastSide;
}

export function getOppositeSide(side: BreastSide): BreastSide {
  return side === 'left' ? 'right' : 'left';
}

/** Returns the side that `lastFeed` did not end on, or `undefined` if that is unknown. */
export function suggestNextSide(lastFeed: FeedTimes | undefined): BreastSide | undefined {
  const lastSide = lastFeed && getLastSide(lastFeed);
  return lastSide && getOppositeSide(lastSide);
}

/** True if `feed` has been paused for so long that resuming it would join two separate feeds. */
export function isFeedPauseExpired(feed: FeedTimes, now: Instant): boolean {
  return getElapsedMs(feed.segments?.at(-1)?.end ?? now, now) > MAX_FEED_PAUSE_MS;
}

export function getBreastFeedTiming(feed: FeedTimes): BreastFeedTiming {
  return {
    start: feed.start,
    sideMs: { left: getSideMs(feed, 'left'), right: getSideMs(feed, 'right') },
    side: getLastSide(feed),
  };
}

function shiftInterval<Interval extends TimerSegment>(interval: Interval, offsetMs: number) {
  return {
    ...interval,
    start: addMilliseconds(interval.start, offsetMs),
    ...(interval.end !== undefined && { end: addMilliseconds(interval.end, offsetMs) }),
  };
}

function shiftFeed<Feed extends FeedTimes>(feed: Feed, start: Instant): Feed {
  const offsetMs = getElapsedMs(feed.start, start);
  const segments = feed.segments?.map((segment) => shiftInterval(segment, offsetMs));
  return { ...shiftInterval(feed, offsetMs), ...(segments && { segments }) };
}

export function buildFeedTimes({
  start,
  sideMs,
  side: lastSide = 'right',
}: BreastFeedTiming): FeedTimes {
  const segments = [];
  let end = start;
  for (const side of [getOppositeSide(lastSide), lastSide]) {
    const durationMs = sideMs[side] ?? 0;
    if (durationMs > 0) {
      const segmentStart = end;
      end = addMilliseconds(segmentStart, durationMs);
      segments.push({ side, start: segmentStart, end });
    }
  }
  return { start, end, segments, side: segments.at(-1)?.side };
}

/** A duration that a timer recorded stays valid, however long it is. */
function createSideMsSchema(storedMs = 0) {
  const maxMs = Math.max(storedMs, BREAST_SIDE_MINUTES_RANGE.max * MINUTE_MS);
  return z.number().min(0).max(maxMs).default(0);
}

/**
 * Applies `timing` to a new or finished `feed`. A new start alone moves its segments, pauses
 * included; a new duration or last side replaces them with one segment per side.
 */
export function applyBreastFeedTiming<Feed extends FeedTimes>(
  feed: Feed,
  timing: BreastFeedTiming,
): ValidationResult<Feed> {
  const stored = getBreastFeedTiming(feed);
  const hasSameSides =
    timing.side === stored.side &&
    BREAST_SIDES.every((side) => (timing.sideMs[side] ?? 0) === stored.sideMs[side]);
  if (feed.end !== undefined && hasSameSides) {
    return { success: true, record: shiftFeed(feed, timing.start) };
  }
  const sideMs = z
    .object({
      left: createSideMsSchema(stored.sideMs.left),
      right: createSideMsSchema(stored.sideMs.right),
    })
    .refine(({ left, right }) => left + right > 0, { path: ['left'], error: 'duration_required' });
  const result = validateWithSchema(z.object({ sideMs }), timing);
  return result.success
    ? { success: true, record: { ...feed, ...buildFeedTimes(timing) } }
    : result;
}
