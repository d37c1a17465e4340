import { sumBy } from 'es-toolkit';
import type { BabyEvent } from '../babies';
import { MINUTE_MS, type Instant } from '../time';

/** A half-open interval in epoch milliseconds. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export function toTimeSpan(start: Instant, end: Instant): TimeSpan {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

/** Returns `Infinity` for a running timer or segment. */
export function getEndMs({ end }: { end?: Instant }): number {
  return end === undefined ? Infinity : Date.parse(end);
}

/** Returns disjoint spans in ascending order. Spans that overlap or touch become one. */
export function unionTimeSpans(spans: readonly TimeSpan[]): TimeSpan[] {
  const union: TimeSpan[] = [];
  for (const span of [...spans].sort((left, right) => left.startMs - right.startMs)) {
    const previous = union.at(-1);
    if (previous !== undefined && span.startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, span.endMs);
    } else {
      union.push({ ...span });
    }
  }
  return union;
}

export function clipTimeSpans(spans: readonly TimeSpan[], bounds: TimeSpan): TimeSpan[] {
  return spans
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, bounds.startMs),
      endMs: Math.min(endMs, bounds.endMs),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs);
}

export function sumSpanMinutes(spans: readonly TimeSpan[]): number {
  return sumBy(spans, ({ startMs, endMs }) => endMs - startMs) / MINUTE_MS;
}

/** Returns the time asleep: overlapping sleeps count once, and a running one counts up to `now`. */
export function getSleepSpans(events: readonly BabyEvent[], now: Instant): TimeSpan[] {
  return unionTimeSpans(
    events
      .filter(({ type, deleted }) => type === 'sleep' && !deleted)
      .map(({ start, end }) => toTimeSpan(start, end ?? now)),
  );
}
