import { isRunningTimer, type Instant } from '@moonwren/core';
import { useBabyEvents, useDatabaseStatus } from '@hooks/useRecords';

/** True once the baby's events from `start` onward are in memory. History loads newest first. */
export function useIsLoadedSince(babyId: string, start: Instant): boolean {
  const isHistoryLoaded = useDatabaseStatus((status) => status.isHistoryLoaded);
  const [earlierEvent] = useBabyEvents({ babyIds: [babyId], to: start, limit: 1 });
  return isHistoryLoaded || (earlierEvent !== undefined && !isRunningTimer(earlierEvent));
}
