import { addDays, isRecentDayLog, toLocalDate, type DayLog } from '@moonwren/core';
import { useNow } from '@hooks/useNow';
import { useDayLogs } from '@screens/dayLog/hooks/useDayLogs';

/** The logs whose warning signs still apply, newest first. */
export function useRecentDayLogs(): DayLog[] {
  const now = useNow();
  const today = toLocalDate(now);
  return useDayLogs(addDays(today, -1), today)
    .filter((dayLog) => isRecentDayLog(dayLog, now))
    .reverse();
}
