import { createPregnancyDeduplicationChanges, listActivePregnancies } from '@moonwren/core';
import { useEffect } from 'react';
import { useDatabaseStatus, useRecords, useSyncStatus } from '@hooks/useRecords';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useSession } from '@hooks/useServices';

/** Combines active pregnancies that were set up on several devices, once all their events are readable. */
export function usePregnancyDeduplication(): void {
  const { database } = useSession();
  const saveChanges = useSaveChanges();
  const hasDuplicates = listActivePregnancies(useRecords('pregnancies')).length > 1;
  const hasHistory = useDatabaseStatus(
    (status) => hasDuplicates && status.isHistoryLoaded && status.hasCompletedPull,
  );
  const isReady = useSyncStatus((status) => hasHistory && status.downloadedCount === undefined);
  useEffect(() => {
    if (isReady) {
      const pregnancies = database.queryRecords('pregnancies');
      const events = database.queryRecords('pregnancyEvents');
      void saveChanges(createPregnancyDeduplicationChanges(pregnancies, events));
    }
  }, [isReady, database, saveChanges]);
}
