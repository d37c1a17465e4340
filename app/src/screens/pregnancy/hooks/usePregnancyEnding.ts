import {
  createPregnancyDeletionChanges,
  createPregnancyEndingChanges,
  type Pregnancy,
  type PregnancyEnding,
  type PregnancyRecords,
} from '@moonwren/core';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useSession } from '@hooks/useServices';
import { i18n } from '@i18n/i18n';
import { createUserChange } from '@services/currentUser';
import { getCurrentInstant } from '@store/clock';
import { requestConfirmation } from '@store/confirmationStore';
import { displayToast } from '@store/toastStore';
import type { LocalDatabase } from '@sync/types';
import { formatPregnancySpan } from '../formatPregnancy';

const t = i18n.getFixedT(null, 'pregnancy');

function readPregnancyRecords(database: LocalDatabase): PregnancyRecords {
  return {
    pregnancies: database.queryRecords('pregnancies'),
    dayLogs: database.queryRecords('dayLogs'),
    pregnancyEvents: database.queryRecords('pregnancyEvents'),
  };
}

/** Resolves with true once the user has confirmed and every log of the archived `pregnancy` is readable. */
async function confirmDeletion(database: LocalDatabase, pregnancy: Pregnancy): Promise<boolean> {
  await database.waitForHistory();
  if (!database.getStatus().hasCompletedPull) {
    displayToast({ message: t('deletion.needsDownload'), isError: true });
    return false;
  }
  return requestConfirmation({
    title: t('deletion.title'),
    message: t('deletion.message', { dates: formatPregnancySpan(pregnancy) }),
    confirmLabel: t('deletion.confirm'),
    isDestructive: true,
  });
}

function reportDeletion(isSaved: boolean): boolean {
  if (isSaved) {
    displayToast({ message: t('deletion.saved') });
  }
  return isSaved;
}

/** Returns the function that ends `pregnancy` without a birth. A user with a baby moves to baby mode. */
export function usePregnancyEnding(pregnancy: Pregnancy) {
  const session = useSession();
  const saveChanges = useSaveChanges();
  const { database } = session;

  return async function endPregnancy(ending: PregnancyEnding): Promise<boolean> {
    const deletesLogs = ending.logRetention === 'delete';
    const ended = { ...pregnancy, status: 'ended', endedAt: ending.endedAt } as const;
    if (deletesLogs && !(await confirmDeletion(database, ended))) {
      return false;
    }
    const hasBabies = database.queryRecords('babies').length > 0;
    const changes = [
      ...createPregnancyEndingChanges(ending, readPregnancyRecords(database), getCurrentInstant()),
      ...(hasBabies ? [createUserChange(session, { mode: 'baby' })] : []),
    ];
    return deletesLogs
      ? reportDeletion(await saveChanges(changes))
      : saveChanges(changes, { message: t('ending.saved') });
  };
}

/** Returns the function that deletes an archived pregnancy with its logs, after a confirmation. */
export function useDeletePregnancy() {
  const { database } = useSession();
  const saveChanges = useSaveChanges();

  return async function deletePregnancy(pregnancy: Pregnancy): Promise<void> {
    if (await confirmDeletion(database, pregnancy)) {
      const changes = createPregnancyDeletionChanges([pregnancy], readPregnancyRecords(database));
      reportDeletion(await saveChanges(changes));
    }
  };
}
