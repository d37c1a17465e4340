import { isDoseDue, listMedicineStatuses, type Baby } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListPanel } from '@components/ui';
import { useBabies, useSelectedBaby } from '@hooks/useBabies';
import { useNow } from '@hooks/useNow';
import { useUser } from '@hooks/useUser';
import { DoseConflictNotices } from './components/DoseConflictNotices';
import { DoseSyncNotice } from './components/DoseSyncNotice';
import { MedicineStatusRow } from './components/MedicineStatusRow';
import { useMedicationHistory } from './hooks/useMedicationHistory';

function BabyDueMedicines({ baby, showsName }: { baby: Baby; showsName: boolean }) {
  const navigation = useNavigation();
  const { selectBaby } = useSelectedBaby();
  const now = useNow();
  const history = useMedicationHistory(baby);
  const statuses = listMedicineStatuses(history, now).filter(
    (status) => status.notBefore !== undefined || isDoseDue(status, now),
  );

  function openMedicines() {
    selectBaby(baby.id);
    navigation.navigate('Health', { section: 'medicines' });
  }

  if (statuses.length === 0) {
    return null;
  }
  return (
    <>
      <DoseSyncNotice babyId={baby.id} isQuiet />
      <ListPanel>
        {statuses.map((status) => (
          <MedicineStatusRow
            key={status.key}
            status={status}
            now={now}
            babyName={showsName ? baby.name : undefined}
            isCompact
            onPress={openMedicines}
          />
        ))}
      </ListPanel>
    </>
  );
}

function BabyDoseConflicts({ baby }: { baby: Baby }) {
  return <DoseConflictNotices baby={baby} history={useMedicationHistory(baby)} />;
}

/**
 * For Today in every mode, and for every baby: doses that conflict go above `children`, and doses
 * that are due or must wait go below.
 */
export function DueMedicines({ children }: { children?: ReactNode }) {
  const babies = useBabies();
  const showsName = useUser().mode !== 'baby' || babies.length > 1;
  return (
    <>
      {babies.map((baby) => (
        <BabyDoseConflicts key={baby.id} baby={baby} />
      ))}
      {children}
      {babies.map((baby) => (
        <BabyDueMedicines key={baby.id} baby={baby} showsName={showsName} />
      ))}
    </>
  );
}
