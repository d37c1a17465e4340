import {
  addDays,
  createPeriodChanges,
  MAX_CYCLE_DAYS,
  type CalendarDate,
  type CycleHistory,
  type DayLog,
  type DraftChange,
  type PeriodEdit,
} from '@moonwren/core';
import { compact, uniqBy } from 'es-toolkit';
import type { LocalDatabase } from '@sync/types';

/** Returns every day log that can be in the same period as one of `dates`. */
export function readNearbyDayLogs(
  database: LocalDatabase,
  dates: readonly CalendarDate[],
): DayLog[] {
  const dayLogs = dates.flatMap((date) =>
    database.queryRecords('dayLogs', {
      from: addDays(date, -MAX_CYCLE_DAYS),
      to: addDays(date, MAX_CYCLE_DAYS),
    }),
  );
  return uniqBy(dayLogs, ({ id }) => id);
}

/** Resolves with the period and day log changes of `edit`, once older day logs have loaded. */
export async function preparePeriodChanges(
  database: LocalDatabase,
  history: CycleHistory,
  edit: PeriodEdit,
): Promise<DraftChange[]> {
  await database.waitForHistory();
  const dayLogs = readNearbyDayLogs(database, compact([edit.previous?.start, edit.next?.start]));
  return createPeriodChanges(history, dayLogs, edit);
}
