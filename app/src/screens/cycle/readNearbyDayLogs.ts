import { addDays, MAX_CYCLE_DAYS, type CalendarDate, type DayLog } from '@moonwren/core';
import { uniqBy } from 'es-toolkit';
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
