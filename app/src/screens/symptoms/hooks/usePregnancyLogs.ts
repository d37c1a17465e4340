import {
  getPregnancySpan,
  summarizeDayLogs,
  summarizePregnancyWeeks,
  type Pregnancy,
} from '@moonwren/core';
import { useMemo } from 'react';
import { useCurrentDate } from '@hooks/useNow';
import { useDayLogs } from '@screens/dayLog/hooks/useDayLogs';

/** A pregnancy's day logs, oldest first, with their summary in total and by week. */
export function usePregnancyLogs(pregnancy: Pregnancy) {
  const today = useCurrentDate();
  const { start, end = today } = getPregnancySpan(pregnancy);
  const dayLogs = useDayLogs(start, end);
  return useMemo(
    () => ({
      dayLogs,
      summary: summarizeDayLogs(dayLogs),
      weeks: summarizePregnancyWeeks(dayLogs, pregnancy.dueDate, end),
    }),
    [dayLogs, pregnancy.dueDate, end],
  );
}
