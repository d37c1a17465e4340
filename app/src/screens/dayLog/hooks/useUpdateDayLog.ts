import {
  addDays,
  combineDayLogsByDate,
  createEmptyDayLog,
  revertDayLogEdits,
  type CalendarDate,
  type DayLogDraft,
  type DraftChange,
} from '@moonwren/core';
import { useState } from 'react';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useSession } from '@hooks/useServices';
import { useFlowPeriodChanges } from '@screens/cycle/useFlowPeriodChanges';
import { createSerialQueue } from '@sync/concurrency';

function toDayLogChange(record: DayLogDraft): DraftChange {
  return { collection: 'dayLogs', record };
}

/**
 * Returns the function that saves `applyEdit` of the latest log of `date`, with a toast and Undo.
 * Calls are serialized, so that a quick second tap reads the result of the first.
 */
export function useUpdateDayLog(date: CalendarDate) {
  const { database, userId } = useSession();
  const saveChanges = useSaveChanges();
  const getPeriodChanges = useFlowPeriodChanges();
  const [enqueueTask] = useState(createSerialQueue);

  return (applyEdit: (current: DayLogDraft) => DayLogDraft, message: string) =>
    enqueueTask(() => {
      const storedLogs = database.queryRecords('dayLogs', { from: date, to: addDays(date, 1) });
      const [previous] = combineDayLogsByDate(storedLogs);
      const dayLog = applyEdit(previous ?? createEmptyDayLog(userId, date));
      const deletedDuplicates = storedLogs
        .filter(({ id }) => id !== dayLog.id)
        .map((duplicate) => ({ ...duplicate, deleted: true }));
      const changes = [...deletedDuplicates, dayLog].map(toDayLogChange);
      const getUndoChange = () =>
        toDayLogChange(
          revertDayLogEdits(previous, dayLog, database.getRecord('dayLogs', dayLog.id)),
        );
      return saveChanges([...changes, ...getPeriodChanges(dayLog)], {
        message,
        rebaseUndoChanges: (undoChanges) =>
          undoChanges.map((change) => (change.record.id === dayLog.id ? getUndoChange() : change)),
      });
    });
}
