import {
  attachKnownDoses,
  createRecordId,
  SECOND_MS,
  type Dose,
  type MedicationSchedule,
} from '@moonwren/core';
import { delay, pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { DOUBLE_TAP_INTERVAL_MS } from '@components/ui';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useSession } from '@hooks/useServices';
import { openEntry } from '@navigation/rootNavigation';
import { useEntryMessage } from '@screens/entries/useEntryMessage';
import { getDoseSyncState } from '@services/doseSyncState';
import { readMedicationHistory } from '@services/medicationHistory';
import { getCurrentInstant } from '@store/clock';
import { useConfirmDose } from './useConfirmDose';

const SYNC_TIMEOUT_MS = 2 * SECOND_MS;

/** Shared by every button, since a saved dose moves the next one's button under the finger. */
let isLocked = false;

/** Returns a function that logs a schedule's dose now, through the same checks as the form. */
export function useMarkGiven() {
  const { t } = useTranslation();
  const session = useSession();
  const confirmDose = useConfirmDose();
  const saveChanges = useSaveChanges();
  const getMessage = useEntryMessage();

  /** Resolves with false if a sync was under way and did not complete in time. */
  async function waitForPendingSync(babyId: string): Promise<boolean> {
    return (
      getDoseSyncState(session, babyId, getCurrentInstant()) !== 'checking' ||
      Promise.race([session.syncEngine.syncNow(), delay(SYNC_TIMEOUT_MS).then(() => false)])
    );
  }

  async function saveDose(schedule: MedicationSchedule): Promise<void> {
    const { babyId, medName } = schedule;
    const start = getCurrentInstant();
    const draft: Dose = {
      ...pick(schedule, ['babyId', 'medName', 'medSetId', 'dose']),
      id: createRecordId(),
      type: 'medication',
      start,
      updatedAt: start,
      deleted: false,
    };
    const hasSyncFailed = !(await waitForPendingSync(babyId));
    const dose = attachKnownDoses(draft, readMedicationHistory(session.database, babyId, start));
    if (await confirmDose(dose, { hasSyncFailed })) {
      await saveChanges([{ collection: 'babyEvents', record: dose }], {
        message: getMessage('saved', medName, babyId),
        actions: [{ label: t('edit'), onPress: () => openEntry(dose.id) }],
      });
    }
  }

  return async function markGiven(schedule: MedicationSchedule): Promise<void> {
    if (isLocked) {
      return;
    }
    isLocked = true;
    try {
      await saveDose(schedule);
    } finally {
      await delay(DOUBLE_TAP_INTERVAL_MS);
      isLocked = false;
    }
  };
}
