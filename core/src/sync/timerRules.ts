import type { BabyEvent, BabyEventOf, BabyEventType } from '../babies/events';
import { getNextUpdatedAt, pickLaterVersion } from '../records/versions';
import type { Instant } from '../time';

export const TIMER_TYPES = ['feed_breast', 'sleep', 'pump'] as const;
export type TimerType = (typeof TIMER_TYPES)[number];
export type TimerEvent = BabyEventOf<TimerType>;

export function isTimerEvent(event: BabyEvent): event is TimerEvent {
  return (TIMER_TYPES as readonly BabyEventType[]).includes(event.type);
}

export function isRunningTimer(event: BabyEvent): boolean {
  return isTimerEvent(event) && event.end === undefined && !event.deleted;
}

export function getRunningTimerType(event: BabyEvent): string | undefined {
  return isRunningTimer(event) ? event.type : undefined;
}

/** Sets `end`, drops segments that start after it and closes those that run past it. */
export function endTimerAt<Timer extends TimerEvent>(timer: Timer, end: Instant): Timer {
  if (!('segments' in timer) || timer.segments === undefined) {
    return { ...timer, end };
  }
  const segments = timer.segments
    .filter((segment) => segment.start <= end)
    .map((segment) =>
      segment.end !== undefined && segment.end <= end ? segment : { ...segment, end },
    );
  return { ...timer, end, segments, side: segments.at(-1)?.side ?? timer.side };
}

/** Running (0) loses to stopped by the server (1), which loses to stopped by a user (2). */
function getStopPrecedence(timer: TimerEvent): number {
  if (timer.end === undefined) {
    return 0;
  }
  return timer.needsReview ? 1 : 2;
}

/** A stopped timer never runs again; only a newer note or deletion is taken from the other. */
export function mergeBabyEvents(stored: BabyEvent, incoming: BabyEvent): BabyEvent {
  const later = pickLaterVersion(stored, incoming);
  const earlier = later === stored ? incoming : stored;
  if (
    !isTimerEvent(later) ||
    !isTimerEvent(earlier) ||
    getStopPrecedence(later) >= getStopPrecedence(earlier)
  ) {
    return later;
  }
  const note = later.note ?? earlier.note;
  const deleted = later.deleted || earlier.deleted;
  if (earlier === stored && note === stored.note && deleted === stored.deleted) {
    return stored;
  }
  return {
    ...earlier,
    ...(note !== undefined && { note }),
    deleted,
    updatedAt: getNextUpdatedAt(later),
  };
}

/** The latest start keeps running; each earlier timer ends where the next one starts. */
export function stopEarlierTimers(runningTimers: readonly BabyEvent[]): BabyEvent[] {
  const sortedTimers = runningTimers
    .filter(isTimerEvent)
    .sort((left, right) => (left.start + left.id < right.start + right.id ? -1 : 1));
  return sortedTimers.flatMap((timer, index) => {
    const nextTimer = sortedTimers[index + 1];
    if (nextTimer === undefined) {
      return [];
    }
    const updatedAt = getNextUpdatedAt(timer, nextTimer);
    return [{ ...endTimerAt(timer, nextTimer.start), needsReview: true, updatedAt }];
  });
}
