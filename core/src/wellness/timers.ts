import { sortBy } from 'es-toolkit';
import { getNextUpdatedAt, pickLaterVersion } from '../records/versions';
import { getElapsedMs, type Instant } from '../time';
import type { PregnancyEvent, PregnancyEventOf } from './schemas';

export const WELLNESS_TIMER_TYPES = ['kick_count', 'contraction'] as const;
export type WellnessTimerType = (typeof WELLNESS_TIMER_TYPES)[number];
export type WellnessTimer = PregnancyEventOf<WellnessTimerType>;

export function isWellnessTimerType(type: string): type is WellnessTimerType {
  return WELLNESS_TIMER_TYPES.some((timerType) => timerType === type);
}

export function isWellnessTimer(event: PregnancyEvent): event is WellnessTimer {
  return isWellnessTimerType(event.type);
}

export function isRunningWellnessTimer(event: PregnancyEvent): boolean {
  return isWellnessTimer(event) && event.end === undefined && !event.deleted;
}

/** `end` is never before `start`, which a device with a faster clock may have set. */
export function stopWellnessTimer<Timer extends WellnessTimer>(timer: Timer, now: Instant): Timer {
  return { ...timer, end: now > timer.start ? now : timer.start };
}

/** Stops a timer on the user's behalf, marking its duration as unknown. */
export function interruptWellnessTimer(timer: WellnessTimer, now: Instant): WellnessTimer {
  return { ...stopWellnessTimer(timer, now), needsReview: true };
}

/** Returns `undefined` for a running or interrupted timer. */
export function getMeasuredMs({ start, end, needsReview }: WellnessTimer): number | undefined {
  return end === undefined || needsReview ? undefined : getElapsedMs(start, end);
}

/** The time that a running timer has reached at `now`, its measured duration, or 0 if unknown. */
export function getWellnessTimerMs(timer: WellnessTimer, now: Instant): number {
  return timer.end === undefined ? getElapsedMs(timer.start, now) : (getMeasuredMs(timer) ?? 0);
}

/** A running version loses to a stopped one, and an interrupted version to one that the user stopped. */
function isSuperseded(timer: WellnessTimer, other: WellnessTimer): boolean {
  return timer.end === undefined
    ? other.end !== undefined
    : getMeasuredMs(timer) === undefined && getMeasuredMs(other) !== undefined;
}

/** A stopped timer never runs again, but it takes a later deletion or report of changed movement. */
export function mergePregnancyEvents(
  stored: PregnancyEvent,
  incoming: PregnancyEvent,
): PregnancyEvent {
  const later = pickLaterVersion(stored, incoming);
  const earlier = later === stored ? incoming : stored;
  if (!isWellnessTimer(later) || !isWellnessTimer(earlier) || !isSuperseded(later, earlier)) {
    return later;
  }
  return {
    ...earlier,
    ...(later.type === 'kick_count' && later.hasMovementChanged && { hasMovementChanged: true }),
    deleted: later.deleted || earlier.deleted,
    updatedAt: getNextUpdatedAt(later),
  };
}

/** The latest start keeps running; each earlier timer is interrupted where the next one starts. */
export function stopEarlierWellnessTimers(events: readonly PregnancyEvent[]): PregnancyEvent[] {
  const timers = sortBy(events.filter(isWellnessTimer), ['start', 'id']);
  return timers.flatMap((timer, index) => {
    const nextTimer = timers[index + 1];
    return nextTimer === undefined
      ? []
      : {
          ...interruptWellnessTimer(timer, nextTimer.start),
          updatedAt: getNextUpdatedAt(timer, nextTimer),
        };
  });
}
