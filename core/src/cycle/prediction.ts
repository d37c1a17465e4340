import { addDays, countDaysBetween, type CalendarDate } from '../time';
import { buildCycleHistory, type Cycle, type CycleHistory, type CycleInput } from './history';
import { countIntervalDays, type DateInterval } from './periodSpans';

export const CYCLE_PHASES = ['menstrual', 'follicular', 'ovulatory', 'luteal'] as const;
export type CyclePhase = (typeof CYCLE_PHASES)[number];

/** Days from ovulation to the next period's start. */
const LUTEAL_DAYS = 14;
/** Inclusive offsets in days from ovulation. */
const FERTILE_OFFSETS = { min: -5, max: 1 };
const OVULATORY_OFFSETS = { min: -1, max: 1 };
const PROJECTED_CYCLE_COUNT = 12;

/** The lengths in days that determine one cycle's phases. */
interface PhaseLengths {
  cycleLength: number;
  periodLength: number;
}

export interface CycleDate {
  /** Counts from 1. */
  cycleDay: number;
  phase: CyclePhase;
  isFertile: boolean;
}

export interface CyclePrediction extends CycleDate, PhaseLengths {
  cycleStart: CalendarDate;
  /** Before `today` while the period is late. */
  nextPeriodStart: CalendarDate;
  /** Negative while the period is late. */
  daysUntilPeriod: number;
  fertileStart: CalendarDate;
  fertileEnd: CalendarDate;
}

function getOvulationOffset(cycleDay: number, cycleLength: number): number {
  return cycleDay - (cycleLength + 1 - LUTEAL_DAYS);
}

/** Where phases overlap, menstrual has priority, then ovulatory. Days past `cycleLength` are luteal. */
export function getCyclePhase(cycleDay: number, lengths: PhaseLengths): CyclePhase {
  if (cycleDay <= lengths.periodLength) {
    return 'menstrual';
  }
  const offset = getOvulationOffset(cycleDay, lengths.cycleLength);
  if (offset < OVULATORY_OFFSETS.min) {
    return 'follicular';
  }
  return offset <= OVULATORY_OFFSETS.max ? 'ovulatory' : 'luteal';
}

function classifyCycleDay(cycleDay: number, lengths: PhaseLengths): CycleDate {
  const offset = getOvulationOffset(cycleDay, lengths.cycleLength);
  const isFertile = FERTILE_OFFSETS.min <= offset && offset <= FERTILE_OFFSETS.max;
  return { cycleDay, phase: getCyclePhase(cycleDay, lengths), isFertile };
}

function getPhaseLengths(history: CycleHistory, cycle: Cycle): PhaseLengths {
  return {
    cycleLength: cycle.status === 'current' ? history.cycleLength : cycle.length,
    periodLength: countIntervalDays(cycle.period),
  };
}

function findLastStartedCycle({ cycles }: CycleHistory, date: CalendarDate): Cycle | undefined {
  return cycles.filter(({ start }) => start <= date).at(-1);
}

/** Classifies a future day past the predicted end of `current`. A late period stops the projection. */
function projectCycleDay(history: CycleHistory, current: Cycle, cycleDay: number) {
  const { cycleLength } = history;
  const isLate = current.length > cycleLength + 1;
  return isLate || cycleDay > cycleLength * (PROJECTED_CYCLE_COUNT + 1)
    ? undefined
    : classifyCycleDay(((cycleDay - 1) % cycleLength) + 1, history);
}

/**
 * Returns the cycle day and phase of a past or future `date`. They are undefined before the first
 * period, after the period of a `pregnancy` or `gap` cycle, and after today while a period is late.
 */
export function getCycleDate(history: CycleHistory, date: CalendarDate): CycleDate | undefined {
  const cycle = findLastStartedCycle(history, date);
  if (cycle === undefined) {
    return undefined;
  }
  const cycleDay = countDaysBetween(cycle.start, date) + 1;
  if (cycle.status === 'pregnancy' || cycle.status === 'gap') {
    return date <= cycle.period.end
      ? { cycleDay, phase: 'menstrual', isFertile: false }
      : undefined;
  }
  return date > history.today && cycleDay > history.cycleLength
    ? projectCycleDay(history, cycle, cycleDay)
    : classifyCycleDay(cycleDay, getPhaseLengths(history, cycle));
}

/** Returns whether `date` is a period day. The expected days of a late period remain `predicted`. */
export function getPeriodStatus(
  history: CycleHistory,
  date: CalendarDate,
): 'logged' | 'predicted' | undefined {
  if (getCycleDate(history, date)?.phase === 'menstrual') {
    return date <= history.today ? 'logged' : 'predicted';
  }
  const lastCycle = history.cycles.at(-1);
  if (lastCycle?.status !== 'current') {
    return undefined;
  }
  const dayIndex = countDaysBetween(lastCycle.start, date) - history.cycleLength;
  return dayIndex >= 0 && dayIndex < history.periodLength ? 'predicted' : undefined;
}

/** Returns `undefined` without a period, and from a pregnancy until the first period after it. */
export function getCyclePrediction(history: CycleHistory): CyclePrediction | undefined {
  const cycle = history.cycles.at(-1);
  if (cycle?.status !== 'current') {
    return undefined;
  }
  const lengths = getPhaseLengths(history, cycle);
  const nextPeriodStart = addDays(cycle.start, history.cycleLength);
  return {
    ...classifyCycleDay(cycle.length, lengths),
    ...lengths,
    cycleStart: cycle.start,
    nextPeriodStart,
    daysUntilPeriod: countDaysBetween(history.today, nextPeriodStart),
    fertileStart: addDays(nextPeriodStart, FERTILE_OFFSETS.min - LUTEAL_DAYS),
    fertileEnd: addDays(nextPeriodStart, FERTILE_OFFSETS.max - LUTEAL_DAYS),
  };
}

export function predictCycle(input: CycleInput): CyclePrediction | undefined {
  return getCyclePrediction(buildCycleHistory(input));
}

/** Returns the current cycle's fertile window or, once it is over and unless late, the next cycle's. */
export function getUpcomingFertileWindow(
  prediction: CyclePrediction,
  today: CalendarDate,
): DateInterval {
  const { fertileStart, fertileEnd, daysUntilPeriod, cycleLength } = prediction;
  const offsetDays = fertileEnd < today && daysUntilPeriod >= 0 ? cycleLength : 0;
  return { start: addDays(fertileStart, offsetDays), end: addDays(fertileEnd, offsetDays) };
}
