import { useEffect } from 'react';
import { useNow } from '@hooks/useNow';
import { useSyncStatus } from '@hooks/useRecords';
import { useSession } from '@hooks/useServices';
import { getDoseSyncState, type DoseSyncState } from '@services/doseSyncState';

/** Also starts a sync if a shared baby's doses are outdated, as when a reminder opens the app. */
export function useDoseSyncState(babyId: string): DoseSyncState {
  const session = useSession();
  const now = useNow();
  const syncState = useSyncStatus(() => getDoseSyncState(session, babyId, now));
  useEffect(() => {
    if (syncState === 'checking' && session.syncEngine.getStatus().connection === 'online') {
      void session.syncEngine.syncNow();
    }
  }, [session, syncState]);
  return syncState;
}
