import {
  getTrendStartDate,
  groupEventsByDay,
  toLocalDate,
  toLocalInstant,
  type BabyEventOf,
  type BabyEventType,
  type TrendDay,
} from '@moonwren/core';
import { uniq } from 'es-toolkit';
import { useMemo } from 'react';
import { useNow } from '@hooks/useNow';
import { useBabyEvents } from '@hooks/useRecords';

/** The `dayCount` days that end today, oldest first, each with its events that match `filter`. */
export function useTrendDays<Type extends BabyEventType>(
  filter: { babyIds: readonly string[]; types: readonly Type[] },
  dayCount: number,
): TrendDay<BabyEventOf<Type>>[] {
  const now = useNow();
  const trendStart = toLocalInstant(getTrendStartDate(toLocalDate(now), dayCount));
  const events = useBabyEvents({ ...filter, from: trendStart });
  const earlierEvents = useBabyEvents({ ...filter, to: trendStart, limit: 1 });
  return useMemo(
    () => groupEventsByDay({ events: uniq([...events, ...earlierEvents]), dayCount, now }),
    [events, earlierEvents, dayCount, now],
  );
}
