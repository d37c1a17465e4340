import type { ValueRange } from '../records/fields';
import {
  listCompleteCycles,
  MAX_CYCLE_DAYS,
  MIN_AVERAGED_CYCLE_COUNT,
  RECENT_CYCLE_COUNT,
  type Cycle,
} from './history';
import { countIntervalDays } from './periodSpans';

const TYPICAL_CYCLE_DAYS: ValueRange = { min: 21, max: 35 };
const MAX_TYPICAL_VARIATION_DAYS = 7;
const MAX_TYPICAL_PERIOD_DAYS = 7;

/** `min` and `max` are the lengths of the shortest and the longest recent cycle. */
export interface CycleRegularity extends ValueRange {
  cycleCount: number;
  variationDays: number;
  isRegular: boolean;
}

export interface CycleFlag {
  kind: 'shortCycle' | 'longCycle' | 'longCurrentCycle' | 'variation' | 'longPeriod' | 'longGap';
  /** The most extreme recent value. */
  dayCount: number;
  /** The threshold that `dayCount` is beyond. */
  limit: number;
}

/** Returns `undefined` with fewer than `MIN_AVERAGED_CYCLE_COUNT` complete cycles. */
export function getCycleRegularity(cycles: readonly Cycle[]): CycleRegularity | undefined {
  const lengths = listCompleteCycles(cycles).map(({ length }) => length);
  if (lengths.length < MIN_AVERAGED_CYCLE_COUNT) {
    return undefined;
  }
  const [min, max] = [Math.min(...lengths), Math.max(...lengths)];
  const variationDays = max - min;
  const isRegular = variationDays <= MAX_TYPICAL_VARIATION_DAYS;
  return { min, max, cycleCount: lengths.length, variationDays, isRegular };
}

function flagMaximum(kind: CycleFlag['kind'], dayCounts: number[], limit: number): CycleFlag[] {
  const dayCount = Math.max(...dayCounts);
  return dayCount > limit ? [{ kind, dayCount, limit }] : [];
}

function flagMinimum(kind: CycleFlag['kind'], dayCounts: number[], limit: number): CycleFlag[] {
  const dayCount = Math.min(...dayCounts);
  return dayCount < limit ? [{ kind, dayCount, limit }] : [];
}

/** Returns at most one flag of each kind, from the recent cycles and the one in progress. */
export function listCycleFlags(cycles: readonly Cycle[]): CycleFlag[] {
  const cycleLengths = listCompleteCycles(cycles).map(({ length }) => length);
  const variationDays = getCycleRegularity(cycles)?.variationDays ?? 0;
  const lastCycles = cycles.slice(-(RECENT_CYCLE_COUNT + 1));
  const periodLengths = lastCycles
    .filter(({ period }) => !period.isOpen)
    .map(({ period, length }) => Math.min(countIntervalDays(period), length));
  const intervalLengths = lastCycles
    .filter(({ status }) => status !== 'pregnancy')
    .map(({ length }) => length);
  // Today is excluded, since a period can still start on it. `longGap` covers a longer interval.
  const elapsedLengths = lastCycles
    .filter(({ status, length }) => status === 'current' && length <= MAX_CYCLE_DAYS)
    .map(({ length }) => length - 1);
  return [
    ...flagMinimum('shortCycle', cycleLengths, TYPICAL_CYCLE_DAYS.min),
    ...flagMaximum('longCycle', cycleLengths, TYPICAL_CYCLE_DAYS.max),
    ...flagMaximum('longCurrentCycle', elapsedLengths, TYPICAL_CYCLE_DAYS.max),
    ...flagMaximum('variation', [variationDays], MAX_TYPICAL_VARIATION_DAYS),
    ...flagMaximum('longPeriod', periodLengths, MAX_TYPICAL_PERIOD_DAYS),
    ...flagMaximum('longGap', intervalLengths, MAX_CYCLE_DAYS),
  ];
}
