import { sortBy } from 'es-toolkit';
import type { BabyEvent } from '../babies';
import { getPumpedMl } from '../pumping/volume';
import { isTimerEvent, type TimerEvent } from '../sync/timerRules';
import { getEndMs } from './timeSpans';

/** Two entries of one baby and type that may record the same sleep, feed or pumping session. */
export interface TimerOverlap {
  earlier: TimerEvent;
  later: TimerEvent;
}

function isUnresolvedOverlap({ earlier, later }: TimerOverlap): boolean {
  if (earlier.type !== later.type || earlier.babyId !== later.babyId) {
    return false;
  }
  const overlapMs = getEndMs(earlier) - Date.parse(later.start);
  const isStoppedByLater =
    earlier.needsReview === true && overlapMs >= 0 && getEndMs(earlier) <= getEndMs(later);
  if (earlier.type === 'pump') {
    // Stored milk refers to a session with a volume, so a merge must never delete one.
    return isStoppedByLater && getPumpedMl(earlier) === undefined;
  }
  const isKeptSeparate = earlier.needsReview === false && later.needsReview === false;
  return isStoppedByLater || (overlapMs > 0 && !isKeptSeparate);
}

/**
 * Returns, oldest first, overlapping sleeps, overlapping breastfeeds, and each timer that the server
 * stopped paired with the one that stopped it. `needsReview: false` on both marks a pair as kept.
 */
export function findTimerOverlaps(events: readonly BabyEvent[]): TimerOverlap[] {
  const timers = sortBy(
    events.filter(isTimerEvent).filter(({ deleted }) => !deleted),
    ['start', 'id'],
  );
  return timers
    .flatMap((earlier, index) => timers.slice(index + 1).map((later) => ({ earlier, later })))
    .filter(isUnresolvedOverlap);
}
