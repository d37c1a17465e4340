import {
  addDays,
  buildCycleHistory,
  createRecordId,
  type DayLog,
  type Period,
  type Pregnancy,
} from '../..';

export const TODAY = '2026-06-14';
export const SETTINGS = { avgCycleLen: 28, avgPeriodLen: 5 };

export const getDaysAgo = (dayCount: number) => addDays(TODAY, -dayCount);

const buildRecord = () => ({
  id: createRecordId(),
  updatedAt: `${TODAY}T00:00:00.000Z`,
  deleted: false,
});

/** Without `dayCount` the period is open. */
export function buildPeriod(startDaysAgo: number, dayCount?: number): Period {
  const end = dayCount === undefined ? undefined : getDaysAgo(startDaysAgo - dayCount + 1);
  return { ...buildRecord(), start: getDaysAgo(startDaysAgo), end };
}

/** Returns 5-day periods around cycles of `cycleLengths`, oldest first. */
export function buildPeriods(cycleLengths: number[], lastStartDaysAgo = 10): Period[] {
  let startDaysAgo = lastStartDaysAgo;
  const periods = [buildPeriod(startDaysAgo, 5)];
  for (const length of [...cycleLengths].reverse()) {
    startDaysAgo += length;
    periods.unshift(buildPeriod(startDaysAgo, 5));
  }
  return periods;
}

export function buildDayLog(daysAgo: number, fields: Partial<DayLog> = {}): DayLog {
  return { ...buildRecord(), date: getDaysAgo(daysAgo), flow: 'none', symptoms: [], ...fields };
}

export function buildPregnancy(
  lastPeriodDaysAgo: number,
  status: Pregnancy['status'] = 'active',
  endDaysAgo?: number,
): Pregnancy {
  const endedAt = endDaysAgo === undefined ? undefined : getDaysAgo(endDaysAgo);
  return { ...buildRecord(), dueDate: getDaysAgo(lastPeriodDaysAgo - 280), status, endedAt };
}

export function buildHistory(periods: Period[], pregnancies: Pregnancy[] = []) {
  return buildCycleHistory({ periods, pregnancies, settings: SETTINGS, today: TODAY });
}
