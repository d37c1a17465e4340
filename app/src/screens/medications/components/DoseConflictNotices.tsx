import {
  findUnconfirmedConflicts,
  identifyMedicine,
  listConflictDoses,
  type Baby,
  type DoseConflict,
  type MedicationHistory,
} from '@moonwren/core';
import { groupBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';
import { useDevicePreference } from '@hooks/useDevicePreference';
import { useNow } from '@hooks/useNow';
import { formatIngredients } from '../formatMedicine';
import { useDoseFormatter } from '../hooks/useDoseFormatter';

const MAX_DISMISSED_COUNT = 500;

/** One notice per medicine whose doses turned out to conflict. Each device dismisses its own. */
export function DoseConflictNotices({ baby, history }: { baby: Baby; history: MedicationHistory }) {
  const { t } = useTranslation('medications');
  const now = useNow();
  const { formatDoseLines } = useDoseFormatter();
  const [dismissedKeys = [], setDismissedKeys] = useDevicePreference<string[]>(
    `dismissedDoseConflicts/${baby.id}`,
  );
  const conflicts = useMemo(() => findUnconfirmedConflicts(history), [history]);
  const conflictsByMedicine = groupBy(
    conflicts.filter(({ key }) => !dismissedKeys.includes(key)),
    ({ limit }) => identifyMedicine(limit.medicine).key,
  );

  function dismissConflicts(group: DoseConflict[]) {
    setDismissedKeys(
      [...dismissedKeys, ...group.map(({ key }) => key)].slice(-MAX_DISMISSED_COUNT),
    );
  }

  return Object.entries(conflictsByMedicine).map(([medicineKey, group]) => {
    const [conflict] = group;
    return (
      conflict && (
        <Notice
          key={medicineKey}
          accent="danger"
          title={t(`conflict.${conflict.kind}`, {
            baby: baby.name,
            name: formatIngredients(conflict.limit.medicine),
          })}
          message={`\n${formatDoseLines(listConflictDoses(group), now)}\n${t('conflict.advice')}`}
          action={{ label: t('conflict.dismiss'), onPress: () => dismissConflicts(group) }}
        />
      )
    );
  });
}
