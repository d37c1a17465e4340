import { compact, sortBy, uniq } from 'es-toolkit';
import { deriveRecordId } from '../records/ids';
import type { TimerEvent } from '../sync/timerRules';
import { toInstant } from '../time';
import { getLastSide, getTimerSegments, type TimerTimes } from '../timers/durations';
import type { TimerOverlap } from './overlaps';
import { getEndMs, unionTimeSpans } from './timeSpans';

/** A segment without a side takes the last side of `other`, so that its time is kept. */
function listSidedSegments(timer: TimerTimes, other: TimerTimes) {
  return getTimerSegments(timer).flatMap(({ side = getLastSide(other), ...interval }) =>
    side === undefined ? [] : [{ side, ...interval }],
  );
}

/** Keeps each side's time; time that both entries have on the same side counts once. */
function mergeSideTimes({ earlier, later }: TimerOverlap): Pick<TimerTimes, 'side' | 'segments'> {
  const sourceSegments = [
    ...listSidedSegments(earlier, later),
    ...listSidedSegments(later, earlier),
  ];
  const sideSpans = uniq(sourceSegments.map(({ side }) => side)).flatMap((side) => {
    const spans = sourceSegments
      .filter((segment) => segment.side === side)
      .map((segment) => ({ startMs: Date.parse(segment.start), endMs: getEndMs(segment) }));
    return unionTimeSpans(spans).map((span) => ({ side, ...span }));
  });
  const segments = sortBy(sideSpans, ['endMs']).map(({ side, startMs, endMs }) => ({
    side,
    start: toInstant(startMs),
    ...(Number.isFinite(endMs) && { end: toInstant(endMs) }),
  }));
  return segments.length > 0 ? { segments, side: segments.at(-1)?.side } : {};
}

/** Returns the records that replace `overlap` with one entry: the deletions, then that entry. */
export function mergeTimerOverlap(overlap: TimerOverlap): TimerEvent[] {
  const { earlier, later } = overlap;
  // Extending the entry that ends last leaves its stop unchanged, so the server accepts an undo.
  const base = getEndMs(earlier) > getEndMs(later) ? earlier : later;
  // A stop from a device that has not seen the merge would overwrite a running timer's new start.
  const id =
    base.end === undefined
      ? deriveRecordId('merge', earlier.id, earlier.updatedAt, later.id, later.updatedAt)
      : base.id;
  const note = uniq(compact([earlier.note, later.note])).join('\n');
  const merged = {
    ...base,
    ...mergeSideTimes(overlap),
    ...(note !== '' && { note }),
    id,
    start: earlier.start,
  } as TimerEvent;
  const deletions = [earlier, later]
    .filter((timer) => timer.id !== id)
    .map((timer) => ({ ...timer, deleted: true }));
  return [...deletions, merged];
}

/** Returns the records that mark `overlap` as two separate entries. */
export function keepTimerOverlap({ earlier, later }: TimerOverlap): TimerEvent[] {
  const timers = earlier.end === later.start ? [earlier] : [earlier, later];
  return timers.map((timer) => ({ ...timer, needsReview: false }));
}
