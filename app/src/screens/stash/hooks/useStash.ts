import { summarizeStash, type StashSummary } from '@moonwren/core';
import { useMemo } from 'react';
import { useBabies } from '@hooks/useBabies';
import { useFocusedStore } from '@hooks/useFocusedStore';
import { useNow } from '@hooks/useNow';
import { useDatabaseStatus } from '@hooks/useRecords';
import { useSession } from '@hooks/useServices';
import { readStash, selectSupplyStates, type StashSnapshot } from '../readStash';

export function useStashSnapshot(): StashSnapshot {
  const { database } = useSession();
  return useFocusedStore(database, () => readStash(database));
}

/** The stash that `babyId` draws on; `undefined` while older containers are still loading. */
export function useStashSummary(babyId: string): StashSummary | undefined {
  const snapshot = useStashSnapshot();
  const isHistoryLoaded = useDatabaseStatus((status) => status.isHistoryLoaded);
  const babies = useBabies();
  const now = useNow();
  return useMemo(
    () =>
      isHistoryLoaded
        ? summarizeStash(selectSupplyStates(snapshot, babyId, babies), now)
        : undefined,
    [isHistoryLoaded, snapshot, babyId, babies, now],
  );
}
