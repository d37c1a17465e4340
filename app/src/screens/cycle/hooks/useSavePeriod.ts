import type { CycleHistory, PeriodEdit } from '@moonwren/core';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useSession } from '@hooks/useServices';
import { preparePeriodChanges } from '../periodChanges';

/** Returns the function that saves `edit` with a toast and Undo. */
export function useSavePeriod(history: CycleHistory) {
  const { database } = useSession();
  const saveChanges = useSaveChanges();
  return async (edit: PeriodEdit, message: string) =>
    saveChanges(await preparePeriodChanges(database, history, edit), { message });
}
