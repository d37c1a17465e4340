import { getDayBounds, type CalendarDate, type DayQuery } from '@moonwren/core';
import { useMemo } from 'react';
import { useNow } from '@hooks/useNow';
import { useBabyEvents } from '@hooks/useRecords';

/** The baby's events that touch the local day `date`, newest first, with that day's bounds. */
export function useDayQuery(babyId: string, date: CalendarDate): DayQuery {
  const now = useNow();
  const { dayStart, dayEnd } = getDayBounds(date);
  const events = useBabyEvents({ babyIds: [babyId], from: dayStart, to: dayEnd });
  return useMemo(() => ({ events, dayStart, dayEnd, now }), [events, dayStart, dayEnd, now]);
}
