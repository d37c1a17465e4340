import { addDays, combineDayLogsByDate, type CalendarDate, type DayLog } from '@moonwren/core';
import { useMemo } from 'react';
import { useRecords } from '@hooks/useRecords';

/** One log per date from `firstDate` to `lastDate` inclusive, oldest first. */
export function useDayLogs(firstDate: CalendarDate, lastDate: CalendarDate): readonly DayLog[] {
  const records = useRecords('dayLogs', { from: firstDate, to: addDays(lastDate, 1) });
  return useMemo(() => combineDayLogsByDate(records), [records]);
}
