import { z } from 'zod';
import type { DayLog, Flow } from '../dayLogs/schemas';
import { findPregnancyOnDate } from '../pregnancy/gestation';
import type { DraftChange } from '../records/collections';
import { dateSchema } from '../records/fields';
import { createRecordId } from '../records/ids';
import { END_NOT_BEFORE_START } from '../records/intervals';
import { validateWithSchema, type ValidationResult } from '../records/validation';
import { countDaysBetween } from '../time';
import { MAX_CYCLE_DAYS, type CycleHistory } from './history';
import {
  containsDate,
  continuesPeriod,
  estimatePeriodEnd,
  isSamePeriod,
  isWithinFlowGap,
  type DateInterval,
  type PeriodSpan,
} from './periodSpans';
import { isRecoveryDate, overlapsPregnancy } from './pregnancyOverlap';
import type { Period } from './schemas';

/** The flow of a period day for which the user has not chosen one. */
export const DEFAULT_PERIOD_FLOW: Flow = 'medium';

export type PeriodDates = Pick<Period, 'start' | 'end'>;

/** Without `previous` the edit adds a period; without `next` it deletes one. */
export interface PeriodEdit {
  previous?: PeriodSpan;
  next?: PeriodDates;
}

export interface PeriodAction {
  type: 'start' | 'end' | 'edit';
  /** The period to end or edit. */
  period?: PeriodSpan;
}

/** Omits the estimated end of an open period. */
export function getLoggedDates({ start, end, isOpen }: PeriodSpan): PeriodDates {
  return isOpen ? { start } : { start, end };
}

export function isPeriodFlow(flow: Flow): boolean {
  return flow !== 'none' && flow !== 'spotting';
}

export function findPeriodByRecordId(
  { cycles }: CycleHistory,
  recordId: string | undefined,
): PeriodSpan | undefined {
  return cycles.find(({ period }) => period.records.some(({ id }) => id === recordId))?.period;
}

/** Returns the action that applies today, or `undefined` during and just after a pregnancy. */
export function getPeriodAction(history: CycleHistory): PeriodAction | undefined {
  const { cycles, pregnancies, today } = history;
  const cycle = cycles.at(-1);
  if (cycle?.status === 'current' && continuesPeriod(cycle.period, today)) {
    const { period } = cycle;
    return { type: period.isOpen && isWithinFlowGap(period, today) ? 'end' : 'edit', period };
  }
  return overlapsPregnancy(pregnancies, today) || isRecoveryDate(pregnancies, today)
    ? undefined
    : { type: 'start' };
}

function toInterval({ start, end }: PeriodDates, periodLength: number): DateInterval {
  return { start, end: end ?? estimatePeriodEnd(start, periodLength) };
}

/** Validates the dates of a new period, or those that replace `previous`. */
export function validatePeriodDates(
  history: CycleHistory,
  input: Partial<PeriodDates>,
  previous?: PeriodSpan,
): ValidationResult<PeriodDates> {
  const { cycles, periodLength, pregnancies, today } = history;
  const pastDate = dateSchema.refine((date) => date <= today, 'in_future');
  const otherCycles = cycles.filter(({ start }) => start !== previous?.start);
  const intervalRules = z
    .custom<PeriodDates>()
    .refine(...END_NOT_BEFORE_START)
    .refine(({ start, end = start }) => countDaysBetween(start, end) < MAX_CYCLE_DAYS, {
      path: ['end'],
      error: 'too_long',
    })
    .refine(
      ({ start }) => start === previous?.start || !overlapsPregnancy(pregnancies, start, start),
      { path: ['start'], error: 'in_pregnancy' },
    )
    .refine(
      (dates) =>
        !otherCycles.some(({ period }) => isSamePeriod(period, toInterval(dates, periodLength))),
      { path: ['start'], error: 'overlaps_period' },
    );
  const fields = z.object({ start: pastDate, end: pastDate.optional() });
  return validateWithSchema(fields.pipe(intervalRules), input);
}

/** Returns the changes that replace every record of `spans` with at most one, which has `dates`. */
export function replacePeriods(
  spans: readonly PeriodSpan[],
  dates: PeriodDates | undefined,
): DraftChange[] {
  const stored = spans.flatMap(({ records }) => records);
  const saved = dates
    ? [{ ...(stored[0] ?? { id: createRecordId() }), start: dates.start, end: dates.end }]
    : [];
  const deleted = stored.slice(saved.length).map((record) => ({ ...record, deleted: true }));
  return [...saved, ...deleted].map((record) => ({ collection: 'periods', record }));
}

function reconcileFlow({ date, flow }: DayLog, previous?: DateInterval, next?: DateInterval): Flow {
  const wasPeriodDay = previous !== undefined && containsDate(previous, date);
  if (next === undefined || !containsDate(next, date)) {
    return wasPeriodDay && isPeriodFlow(flow) ? 'none' : flow;
  }
  if (date === next.start) {
    return isPeriodFlow(flow) ? flow : DEFAULT_PERIOD_FLOW;
  }
  return flow === 'none' && !wasPeriodDay ? DEFAULT_PERIOD_FLOW : flow;
}

/** Adds an end to open `next` dates if their estimated end would exclude flow logged in `previous`. */
function includeLoggedFlow(
  { previous, next }: PeriodEdit,
  dayLogs: readonly DayLog[],
  periodLength: number,
): PeriodDates | undefined {
  if (previous === undefined || next === undefined || next.end !== undefined) {
    return next;
  }
  const interval = toInterval(next, periodLength);
  const lastFlowDate = dayLogs
    .filter(({ date, flow }) => isPeriodFlow(flow) && containsDate(previous, date))
    .map(({ date }) => date)
    .filter((date) => date > interval.end)
    .sort()
    .at(-1);
  return isSamePeriod(previous, interval) ? { ...next, end: lastFlowDate } : next;
}

/**
 * Returns the changes that apply `edit` and make the flow of the stored `dayLogs` agree with it.
 * It creates no day log, and changes none inside a pregnancy.
 */
export function createPeriodChanges(
  { periodLength, pregnancies }: CycleHistory,
  dayLogs: readonly DayLog[],
  edit: PeriodEdit,
): DraftChange[] {
  const { previous } = edit;
  const next = includeLoggedFlow(edit, dayLogs, periodLength);
  const nextInterval = next && toInterval(next, periodLength);
  const dayLogChanges = dayLogs.flatMap((dayLog): DraftChange[] => {
    const flow = reconcileFlow(dayLog, previous, nextInterval);
    return flow === dayLog.flow || findPregnancyOnDate(pregnancies, dayLog.date)
      ? []
      : [{ collection: 'dayLogs', record: { ...dayLog, flow } }];
  });
  return [...replacePeriods(previous ? [previous] : [], next), ...dayLogChanges];
}
