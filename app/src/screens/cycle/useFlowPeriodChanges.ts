import { createFlowPeriodChanges, type DayLogDraft, type DraftChange } from '@moonwren/core';
import { useSession } from '@hooks/useServices';
import { useCycleHistory } from './hooks/useCycleHistory';
import { readNearbyDayLogs } from './periodChanges';

/** Returns the function that gives the period changes implied by saving or deleting `dayLog`. */
export function useFlowPeriodChanges(): (dayLog: DayLogDraft) => DraftChange[] {
  const { database } = useSession();
  const history = useCycleHistory();
  return (dayLog) =>
    createFlowPeriodChanges(history, readNearbyDayLogs(database, [dayLog.date]), dayLog);
}
