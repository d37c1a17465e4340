import type { BabyEvent, Draft, Instant } from '@moonwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@hooks/useServices';
import { getCurrentInstant } from '@store/clock';
import { displayToast } from '@store/toastStore';

type ImportAction = 'saving' | 'undoing';

/** Saves and undoes whole imports, each as one atomic write that outlives the screen. */
export function useImportActions(onProgress: (fraction: number) => void) {
  const { t } = useTranslation(['import', 'common']);
  const { database } = useSession();
  const [runningAction, setRunningAction] = useState<ImportAction>();

  async function saveEvents(action: ImportAction, events: readonly Draft<BabyEvent>[]) {
    onProgress(0);
    setRunningAction(action);
    try {
      await database.saveChanges(
        events.map((record) => ({ collection: 'babyEvents', record })),
        onProgress,
      );
      return true;
    } catch {
      displayToast({ message: t('common:saveFailed'), isError: true });
      return false;
    } finally {
      setRunningAction(undefined);
    }
  }

  async function undoImport(babyId: string, importedAt: Instant): Promise<void> {
    await database.waitForHistory();
    const deletions = database
      .queryRecords('babyEvents', { babyIds: [babyId] })
      .filter((event) => event.importedAt === importedAt)
      .map((event) => ({ ...event, deleted: true }));
    if (await saveEvents('undoing', deletions)) {
      displayToast({ message: t('past.undone') });
    }
  }

  /** Resolves with false after showing a failure. */
  async function saveImport(babyId: string, newEvents: readonly Draft<BabyEvent>[]) {
    const importedAt = getCurrentInstant();
    // Another device may have imported, and edited, the same rows since the preview was built.
    const events = newEvents
      .filter(({ id }) => database.getRecord('babyEvents', id) === undefined)
      .map((event) => ({ ...event, importedAt }));
    const isSaved = await saveEvents('saving', events);
    if (isSaved) {
      displayToast({
        message: t('saved', { count: events.length }),
        actions: [{ label: t('common:undo'), onPress: () => undoImport(babyId, importedAt) }],
      });
    }
    return isSaved;
  }

  return { runningAction, saveImport, undoImport };
}
