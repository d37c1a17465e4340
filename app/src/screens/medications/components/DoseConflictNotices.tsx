import {
  findUnconfirmedConflicts,
  identifyMedicine,
  type Baby,
  type DoseConflict,
  type MedicationHistory,
} from '@moonwren/core';
import { groupBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useDevicePreference } from '@hooks/useDevicePreference';
import { DoseConflictPanel } from './DoseConflictPanel';

const MAX_DISMISSED_COUNT = 500;

/** One notice per medicine whose doses turned out to conflict. Each device dismisses its own. */
export function DoseConflictNotices({ baby, history }: { baby: Baby; history: MedicationHistory }) {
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

  return Object.entries(conflictsByMedicine).map(([medicineKey, group]) => (
    <DoseConflictPanel
      key={medicineKey}
      babyName={baby.name}
      conflicts={group}
      onDismiss={() => dismissConflicts(group)}
    />
  ));
}
