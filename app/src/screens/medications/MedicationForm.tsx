import {
  attachKnownDoses,
  getMedicineStatus,
  isSameMedicine,
  NAME_MAX_LENGTH,
  toLocalDate,
  type Dose,
} from '@moonwren/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InstantField, useValidatedForm, validateDraft } from '@components/form';
import { ListPanel } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useRecord } from '@hooks/useRecords';
import { useSession } from '@hooks/useServices';
import { EventFormScreen } from '@screens/entries/EventFormScreen';
import type { EventFormProps } from '@screens/entries/types';
import { useInitialEvent } from '@screens/entries/useEventForm';
import { readMedicationHistory } from '@services/medicationHistory';
import { DoseSyncNotice } from './components/DoseSyncNotice';
import { MedicineFields } from './components/MedicineFields';
import { MedicineStatusRow } from './components/MedicineStatusRow';
import { useConfirmDose } from './hooks/useConfirmDose';
import { useMedicationHistory } from './hooks/useMedicationHistory';

/** False for an edit that cannot affect a limit, such as of the note. */
function needsCheck(dose: Dose, openedDose: Dose | undefined): boolean {
  return (
    dose.start !== openedDose?.start ||
    dose.babyId !== openedDose.babyId ||
    !isSameMedicine(dose, openedDose)
  );
}

export function MedicationForm(props: EventFormProps<'medication'>) {
  const { t } = useTranslation(['medications', 'entries']);
  const { database } = useSession();
  const now = useNow();
  const confirmDose = useConfirmDose();
  const [openedDose] = useState(props.event);
  const form = useValidatedForm<Dose>(useInitialEvent('medication', props), (values) => {
    const result = validateDraft('babyEvents', values);
    if (!result.success || !needsCheck(result.record, openedDose)) {
      return result;
    }
    const { babyId, start } = result.record;
    const record = attachKnownDoses(result.record, readMedicationHistory(database, babyId, start));
    return { success: true, record };
  });
  const { control } = form;
  const [babyId, start, medName = '', medSetId] = useWatch({
    control,
    name: ['babyId', 'start', 'medName', 'medSetId'],
  });
  const baby = useRecord('babies', babyId) ?? props.baby;
  const medicine = { medName: medName.slice(0, NAME_MAX_LENGTH), medSetId };
  const status = getMedicineStatus(medicine, useMedicationHistory(baby), now);

  return (
    <EventFormScreen
      title={t('medicine')}
      accent="health"
      form={form}
      event={props.event}
      confirmSave={async (dose) => !needsCheck(dose, openedDose) || confirmDose(dose)}>
      {!openedDose && <DoseSyncNotice babyId={baby.id} />}
      <MedicineFields control={control} baby={baby} date={toLocalDate(start)}>
        {!openedDose && status.lastDose && (
          <ListPanel>
            <MedicineStatusRow status={{ ...status, medicine: status.lastDose }} now={now} />
          </ListPanel>
        )}
      </MedicineFields>
      <InstantField control={control} name="start" label={t('entries:time')} />
    </EventFormScreen>
  );
}
