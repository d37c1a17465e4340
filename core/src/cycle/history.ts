import { meanBy } from 'es-toolkit';
import type { Pregnancy } from '../pregnancy/schemas';
import type { Draft } from '../records/collections';
import { addDays, countDaysBetween, type CalendarDate } from '../time';
import { mergePeriods, type PeriodSpan } from './periodSpans';
import { overlapsPregnancy } from './pregnancyOverlap';
import type { Period } from './schemas';
import type { CycleLengths } from './settings';

export const RECENT_CYCLE_COUNT = 6;
export const MIN_AVERAGED_CYCLE_COUNT = 2;
/** A longer interval between two periods is taken to contain unlogged periods or a pregnancy. */
export const MAX_CYCLE_DAYS = 90;

export interface CycleInput {
  /** In any order; deleted, duplicate and overlapping records are allowed. */
  periods: readonly Draft<Period>[];
  settings: CycleLengths;
  today: CalendarDate;
  pregnancies?: readonly Pregnancy[];
}

/** The interval from one period's start to the day before the next. */
export interface Cycle {
  start: CalendarDate;
  /** Inclusive; `today` for the last cycle. */
  end: CalendarDate;
  /** Days from `start` to `end`, inclusive. */
  length: number;
  period: PeriodSpan;
  /** `pregnancy` and `gap` (over `MAX_CYCLE_DAYS`) are excluded from averages and have no phases. */
  status: 'complete' | 'current' | 'pregnancy' | 'gap';
}

export interface CycleHistory {
  today: CalendarDate;
  /** Oldest first. */
  cycles: Cycle[];
  /** The predicted length in whole days. */
  cycleLength: number;
  /** The length of a predicted or open period. */
  periodLength: number;
  pregnancies: readonly Pregnancy[];
}

function buildCycle(
  period: PeriodSpan,
  nextStart: CalendarDate | undefined,
  { today, pregnancies }: Pick<CycleHistory, 'today' | 'pregnancies'>,
): Cycle {
  const { start } = period;
  const lastDate = nextStart === undefined ? undefined : addDays(nextStart, -1);
  const end = lastDate ?? today;
  const cycle = { start, end, length: countDaysBetween(start, end) + 1, period };
  if (overlapsPregnancy(pregnancies, start, lastDate)) {
    return { ...cycle, status: 'pregnancy' };
  }
  if (nextStart === undefined) {
    return { ...cycle, status: 'current' };
  }
  return { ...cycle, status: cycle.length > MAX_CYCLE_DAYS ? 'gap' : 'complete' };
}

/** Returns the last `count` complete cycles, oldest first. */
export function listCompleteCycles(cycles: readonly Cycle[], count = RECENT_CYCLE_COUNT): Cycle[] {
  return cycles.filter(({ status }) => status === 'complete').slice(-count);
}

/** Periods that start after `today` are ignored. */
export function buildCycleHistory(input: CycleInput): CycleHistory {
  const { periods, settings, today } = input;
  const pregnancies = input.pregnancies?.filter(({ deleted }) => !deleted) ?? [];
  const periodLength = settings.avgPeriodLen;
  const startedPeriods = periods.filter(({ start }) => start <= today);
  const cycles = mergePeriods(startedPeriods, periodLength).map((period, index, spans) =>
    buildCycle(period, spans[index + 1]?.start, { today, pregnancies }),
  );
  const recentCycles = listCompleteCycles(cycles);
  const cycleLength =
    recentCycles.length < MIN_AVERAGED_CYCLE_COUNT
      ? settings.avgCycleLen
      : Math.round(meanBy(recentCycles, ({ length }) => length));
  return { today, cycles, cycleLength, periodLength, pregnancies };
}
