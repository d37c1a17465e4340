import { applyEditedFields, type DraftChange } from '@moonwren/core';
import { useCallback } from 'react';
import { i18n } from '@i18n/i18n';
import { displayToast, type ToastAction } from '@store/toastStore';
import { InvalidRecordError } from '@sync/InvalidRecordError';
import type { LocalDatabase } from '@sync/types';
import { useSession } from './useServices';

export interface SaveToast {
  message: string;
  /** Shown before Undo. */
  actions?: readonly ToastAction[];
  /** What Undo saves. Default: each record's previous version, or its deletion if it was new. */
  undoChanges?: readonly DraftChange[];
  /** Adjusts those changes when Undo is pressed, for a record that merges more finely than by field. */
  rebaseUndoChanges?(changes: readonly DraftChange[]): readonly DraftChange[];
}

/** Returns a function that reverts only the fields that `drafts` change, keeping what syncs meanwhile. */
function prepareUndo(database: LocalDatabase, drafts: readonly DraftChange[]): () => DraftChange[] {
  const previousRecords = drafts.map(({ collection, record }) =>
    database.getRecord(collection, record.id),
  );
  return () =>
    drafts.map(({ collection, record }, index) => {
      const savedRecord = { deleted: false, ...record };
      const previousRecord = previousRecords[index] ?? { ...record, deleted: true };
      const currentRecord = database.getRecord(collection, record.id) ?? {
        ...record,
        deleted: true,
      };
      return {
        collection,
        record: applyEditedFields<object>(savedRecord, previousRecord, currentRecord),
      } as DraftChange;
    });
}

async function saveWithToast(
  database: LocalDatabase,
  drafts: readonly DraftChange[],
  toast?: SaveToast,
): Promise<boolean> {
  const getInverseChanges = prepareUndo(database, drafts);
  try {
    await database.saveChanges(drafts);
  } catch (error) {
    const message = i18n.t(error instanceof InvalidRecordError ? 'saveInvalid' : 'saveFailed');
    displayToast({ message, isError: true });
    return false;
  }
  if (toast !== undefined) {
    const undoSave = async () => {
      const undoChanges = toast.undoChanges ?? getInverseChanges();
      if (await saveWithToast(database, toast.rebaseUndoChanges?.(undoChanges) ?? undoChanges)) {
        displayToast({ message: i18n.t('undone') });
      }
    };
    displayToast({
      message: toast.message,
      actions: [...(toast.actions ?? []), { label: i18n.t('undo'), onPress: undoSave }],
    });
  }
  return true;
}

/**
 * Returns the function that saves one user action. It resolves with false after showing a failure;
 * with `toast`, it confirms the save and offers Undo.
 */
export function useSaveChanges() {
  const { database } = useSession();
  return useCallback(
    (drafts: readonly DraftChange[], toast?: SaveToast) => saveWithToast(database, drafts, toast),
    [database],
  );
}
