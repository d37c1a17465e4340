import { range } from 'es-toolkit';
import { combineDayLogsByDate } from '../dayLogs/editing';
import type { DayLog, DayLogDraft, Flow } from '../dayLogs/schemas';
import { findPregnancyOnDate } from '../pregnancy/gestation';
import type { DraftChange } from '../records/collections';
import { addDays, type CalendarDate } from '../time';
import type { CycleHistory } from './history';
import { DEFAULT_PERIOD_FLOW, isPeriodFlow, replacePeriods } from './periodEditing';
import {
  containsDate,
  countIntervalDays,
  estimatePeriodEnd,
  isSamePeriod,
  type DateInterval,
  type PeriodSpan,
} from './periodSpans';
import { isRecoveryDate } from './pregnancyOverlap';

/** Whether each logged date has period flow. A date without a log is absent. */
type FlowByDate = ReadonlyMap<CalendarDate, boolean>;

function indexFlowByDate(dayLogs: readonly DayLog[]): Map<CalendarDate, boolean> {
  return new Map(combineDayLogsByDate(dayLogs).map(({ date, flow }) => [date, isPeriodFlow(flow)]));
}

function findPeriodOnDate({ cycles }: CycleHistory, date: CalendarDate): PeriodSpan | undefined {
  return cycles.find(({ period }) => containsDate(period, date))?.period;
}

function listElapsedDates({ start, end }: DateInterval, today: CalendarDate): CalendarDate[] {
  const dayCount = countIntervalDays({ start, end: end < today ? end : today });
  return range(dayCount).map((index) => addDays(start, index));
}

/** Returns the end of `flowInterval`, or `undefined` if its period may still be in progress. */
function resolveEnd(
  { periodLength, today }: CycleHistory,
  flowByDate: FlowByDate,
  flowInterval: DateInterval,
): CalendarDate | undefined {
  const isInProgress =
    estimatePeriodEnd(flowInterval.start, periodLength) >= today &&
    listElapsedDates({ start: flowInterval.end, end: today }, today).every(
      (date) => flowByDate.get(date) !== false,
    );
  return isInProgress ? undefined : flowInterval.end;
}

/** Returns the end of `period` once it begins at `start`. It stays open if that excludes no flow. */
function resolveBackdatedEnd(
  { periodLength, today }: CycleHistory,
  flowByDate: FlowByDate,
  period: PeriodSpan,
  start: CalendarDate,
): CalendarDate | undefined {
  if (!period.isOpen) {
    return period.end;
  }
  const estimatedEnd = estimatePeriodEnd(start, periodLength);
  return listElapsedDates(period, today)
    .filter((date) => date > estimatedEnd && (date === period.start || flowByDate.get(date)))
    .at(-1);
}

function addPeriodDay(history: CycleHistory, flowByDate: FlowByDate, date: CalendarDate) {
  const adjacentPeriods = history.cycles
    .map(({ period }) => period)
    .filter((period) => isSamePeriod(period, { start: date, end: date }));
  if (adjacentPeriods.length === 0 && isRecoveryDate(history.pregnancies, date)) {
    return [];
  }
  const start = adjacentPeriods.find((period) => period.start < date)?.start ?? date;
  const laterPeriod = adjacentPeriods.find((period) => period.start > date);
  const end = laterPeriod
    ? resolveBackdatedEnd(history, flowByDate, laterPeriod, start)
    : resolveEnd(history, flowByDate, { start, end: date });
  return replacePeriods(adjacentPeriods, { start, end });
}

/** Trims the days without flow from both ends of `period`. A day in the middle does not split it. */
function removePeriodDay(
  { today }: CycleHistory,
  flowByDate: FlowByDate,
  period: PeriodSpan,
  removedDate: CalendarDate,
): DraftChange[] {
  const dates = listElapsedDates(period, today);
  const isLastDay = period.isOpen
    ? !dates.some((date) => date > removedDate && flowByDate.get(date))
    : removedDate === dates.at(-1);
  if (!isLastDay && removedDate !== period.start) {
    return [];
  }
  const remainingDates = dates.filter(
    (date) =>
      (isLastDay ? date < removedDate : date > removedDate) &&
      (date === period.start || flowByDate.get(date) !== false),
  );
  const [start] = remainingDates;
  const end = period.isOpen && !isLastDay ? undefined : remainingDates.at(-1);
  return replacePeriods([period], start === undefined ? undefined : { start, end });
}

/** Returns the flow that a new day log for `date` opens with. */
export function getDefaultFlow(history: CycleHistory, date: CalendarDate): Flow {
  return findPeriodOnDate(history, date) && !findPregnancyOnDate(history.pregnancies, date)
    ? DEFAULT_PERIOD_FLOW
    : 'none';
}

/**
 * Returns the period changes implied by saving or deleting `dayLog`. `storedLogs` are the logs around
 * its date, including its previous version.
 */
export function createFlowPeriodChanges(
  history: CycleHistory,
  storedLogs: readonly DayLog[],
  { date, flow, deleted }: DayLogDraft,
): DraftChange[] {
  if (date > history.today || findPregnancyOnDate(history.pregnancies, date)) {
    return [];
  }
  const flowByDate = indexFlowByDate(storedLogs);
  const period = findPeriodOnDate(history, date);
  const hadFlow = flowByDate.get(date) ?? period !== undefined;
  const hasFlow = !deleted && isPeriodFlow(flow);
  flowByDate.set(date, hasFlow);
  if (period === undefined) {
    return hasFlow ? addPeriodDay(history, flowByDate, date) : [];
  }
  return hadFlow && !hasFlow ? removePeriodDay(history, flowByDate, period, date) : [];
}

/** Returns the changes that close each open period whose logs would contradict a new `periodLength`. */
export function createPeriodLengthChanges(
  { cycles, today }: CycleHistory,
  dayLogs: readonly DayLog[],
  periodLength: number,
): DraftChange[] {
  const flowByDate = indexFlowByDate(dayLogs);
  return cycles
    .filter(({ period }) => period.isOpen)
    .flatMap(({ start, period }) => {
      const estimatedEnd = estimatePeriodEnd(start, periodLength);
      const addedDates = listElapsedDates(
        { start: addDays(period.end, 1), end: estimatedEnd },
        today,
      );
      const end = addedDates.some((date) => flowByDate.get(date) === false)
        ? period.end
        : listElapsedDates(period, today)
            .filter((date) => date > estimatedEnd && flowByDate.get(date))
            .at(-1);
      return end === undefined ? [] : replacePeriods([period], { start, end });
    });
}
