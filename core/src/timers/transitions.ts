import { isEqual, omit } from 'es-toolkit';
import type { BabyEventOf } from '../babies/events';
import { createRecordId } from '../records/ids';
import { endTimerAt, type TimerEvent, type TimerType } from '../sync/timerRules';
import type { Instant } from '../time';
import {
  getLastSide,
  getTimerSegments,
  isTimerPaused,
  type SidedTimer,
  type TimerSide,
} from './durations';

/** The type and baby of a new timer, with any other field of that type, such as `side`. */
export type TimerFields = {
  [Type in TimerType]: Pick<BabyEventOf<Type>, 'type' | 'babyId'> & Partial<BabyEventOf<Type>>;
}[TimerType];

/** Segments need a side, which a timer started through the API may lack. */
const DEFAULT_SIDES = { feed_breast: 'left', pump: 'both' } as const;

function getLaterInstant(left: Instant, right: Instant): Instant {
  return Date.parse(left) > Date.parse(right) ? left : right;
}

/** Keeps segments in order when the last one was written by a device with a faster clock. */
function getTransitionInstant(timer: TimerEvent, now: Instant): Instant {
  const { start, end = start } = getTimerSegments(timer).at(-1) ?? timer;
  return getLaterInstant(end, now);
}

function closeSegments(timer: SidedTimer, defaultSide: TimerSide, now: Instant) {
  return getTimerSegments(timer).map((segment) => ({
    ...segment,
    side: segment.side ?? defaultSide,
    end: segment.end ?? getTransitionInstant(timer, now),
  }));
}

export function createTimer(fields: TimerFields, now: Instant): TimerEvent {
  const side = 'side' in fields ? fields.side : undefined;
  return {
    id: createRecordId(),
    updatedAt: now,
    deleted: false,
    ...fields,
    start: now,
    ...(side && { segments: [{ side, start: now }] }),
  } as TimerEvent;
}

export function pauseTimer<Timer extends SidedTimer>(timer: Timer, now: Instant): Timer {
  const side = getLastSide(timer) ?? DEFAULT_SIDES[timer.type];
  return { ...timer, side, segments: closeSegments(timer, side, now) };
}

/** Runs the timer on `side` from `now`, whether it was paused or on another side. */
export function switchTimerSide<Timer extends SidedTimer>(
  timer: Timer,
  side: NonNullable<Timer['side']>,
  now: Instant,
): Timer {
  if (getLastSide(timer) === side && !isTimerPaused(timer)) {
    return timer;
  }
  const start = getTransitionInstant(timer, now);
  return { ...timer, side, segments: [...closeSegments(timer, side, now), { side, start }] };
}

/** Pauses the timer if it is running on `side`; otherwise switches to, or resumes on, `side`. */
export function toggleTimerSide<Timer extends SidedTimer>(
  timer: Timer,
  side: NonNullable<Timer['side']>,
  now: Instant,
): Timer {
  const switchedTimer = switchTimerSide(timer, side, now);
  return switchedTimer === timer ? pauseTimer(timer, now) : switchedTimer;
}

/** An earlier `start` lengthens the first segment; a later one drops the time before it. */
export function moveTimerStart<Timer extends TimerEvent>(timer: Timer, start: Instant): Timer {
  if (!('segments' in timer) || timer.segments === undefined) {
    return { ...timer, start };
  }
  const lastIndex = timer.segments.length - 1;
  const segments = timer.segments
    .filter(({ end }, index) => index === lastIndex || end === undefined || end > start)
    .map((segment, index) => ({
      ...segment,
      ...(index === 0 && { start }),
      ...(segment.end && { end: getLaterInstant(segment.end, start) }),
    }));
  return { ...timer, start, segments };
}

/**
 * Reverts a `moveTimerStart` of `originalTimer`, which restores the segments that it dropped.
 * Returns `timer` unchanged if its segments have changed in any other way.
 */
export function restoreTimerStart<Timer extends TimerEvent>(
  timer: Timer,
  originalTimer: Timer,
): Timer {
  const movedSegments = getTimerSegments(moveTimerStart(originalTimer, timer.start));
  return 'segments' in originalTimer && isEqual(getTimerSegments(timer), movedSegments)
    ? { ...timer, start: originalTimer.start, segments: originalTimer.segments }
    : timer;
}

/** Ends the timer at `end`, or when it was paused if that is earlier; never before its start. */
export function stopTimer<Timer extends TimerEvent>(timer: Timer, end: Instant): Timer {
  const pausedAt = isTimerPaused(timer) ? getTimerSegments(timer).at(-1)?.end : undefined;
  const stoppedAt = pausedAt !== undefined && pausedAt < end ? pausedAt : end;
  return clearReviewFlag(endTimerAt(timer, getLaterInstant(timer.start, stoppedAt)));
}

export function clearReviewFlag<Timer extends { needsReview?: boolean }>(timer: Timer): Timer {
  return omit(timer, ['needsReview']) as Timer;
}
