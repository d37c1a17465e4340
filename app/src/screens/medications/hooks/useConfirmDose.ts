import {
  findDoseConflicts,
  HOUR_MS,
  listConflictDoses,
  type Dose,
  type DoseConflict,
} from '@moonwren/core';
import { compact, uniqBy } from 'es-toolkit';
import { useSession } from '@hooks/useServices';
import { formatDuration } from '@i18n/formatDuration';
import { i18n } from '@i18n/i18n';
import { getDoseSyncState } from '@services/doseSyncState';
import { readMedicationHistory } from '@services/medicationHistory';
import { getCurrentInstant } from '@store/clock';
import { requestConfirmation } from '@store/confirmationStore';
import { formatDoseTitle, formatIngredients } from '../formatMedicine';
import { useDoseAttribution } from './useDoseAttribution';

const t = i18n.getFixedT(null, 'medications');

function formatLimit({ kind, limit }: DoseConflict): string {
  const name = formatIngredients(limit.medicine);
  if (kind === 'tooMany') {
    return t('confirm.count', { name, count: limit.maxDoseCount });
  }
  return limit.isHeuristic
    ? t('confirm.duplicate', { name })
    : t('confirm.gap', { name, duration: formatDuration(limit.minGapHours * HOUR_MS) });
}

/**
 * Returns a function that asks before `dose` is logged too soon or too often, or after
 * `hasSyncFailed`. It resolves with true if the dose should be saved.
 */
export function useConfirmDose() {
  const session = useSession();
  const getAttribution = useDoseAttribution();

  return async function confirmDose(dose: Dose, { hasSyncFailed = false } = {}): Promise<boolean> {
    const history = readMedicationHistory(session.database, dose.babyId, dose.start);
    const conflicts = findDoseConflicts(dose, history);
    if (conflicts.length === 0 && !hasSyncFailed) {
      return true;
    }
    const now = getCurrentInstant();
    const isOutdated = getDoseSyncState(session, dose.babyId, now) !== 'current';
    const limits = uniqBy(conflicts, ({ kind }) => kind).map(formatLimit);
    const doseLines = listConflictDoses(conflicts)
      .filter(({ id }) => id !== dose.id)
      .map((other) =>
        t('confirm.dose', { entry: formatDoseTitle(other), ...getAttribution(other, now) }),
      );
    return requestConfirmation({
      title: t(conflicts[0] ? `confirm.title.${conflicts[0].kind}` : 'confirm.unsyncedTitle'),
      message: compact([
        doseLines.join('\n'),
        limits.length > 0 && [...limits, t('confirm.advice')].join(' '),
        isOutdated && `${t('sync.staleTitle')} ${t('sync.stale')}`,
      ]).join('\n\n'),
      confirmLabel: t('confirm.accept'),
      cancelLabel: t('confirm.cancel'),
      isDestructive: true,
    });
  };
}
