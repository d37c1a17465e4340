import {
  isSameMedicine,
  NAME_MAX_LENGTH,
  selectLatestSchedules,
  type Baby,
  type DraftChange,
  type MedicationSchedule,
  type Medicine,
} from '@moonwren/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@components/form';
import { Notice } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { useRecords } from '@hooks/useRecords';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { usePlatform } from '@hooks/useServices';
import type { RouteProps } from '@navigation/types';
import { RequireBaby } from '@screens/babies/RequireBaby';
import { useEntryMessage } from '@screens/entries/useEntryMessage';
import { requestPermissionOnce } from '@store/permissionStore';
import { MedicineFields } from './components/MedicineFields';
import { ScheduleFields } from './components/ScheduleFields';
import { useScheduleForm } from './hooks/useScheduleForm';

function toScheduleChange(record: MedicationSchedule): DraftChange {
  return { collection: 'medicationSchedules', record };
}

function ScheduleEditor({ baby, initialMedicine }: { baby: Baby; initialMedicine?: Medicine }) {
  const { t } = useTranslation('medications');
  const { notifications } = usePlatform();
  const today = useCurrentDate();
  const saveChanges = useSaveChanges();
  const getMessage = useEntryMessage();
  const schedules = useRecords('medicationSchedules', { babyIds: [baby.id] });
  const findSchedules = (...medicines: (Medicine | undefined)[]) =>
    schedules.filter((schedule) =>
      medicines.some((other) => other && isSameMedicine(schedule, other)),
    );
  const [openedSchedule] = useState(() => selectLatestSchedules(findSchedules(initialMedicine))[0]);
  const form = useScheduleForm(baby.id, initialMedicine, openedSchedule);
  const [medName = '', medSetId] = useWatch({
    control: form.control,
    name: ['medName', 'medSetId'],
  });
  const medicine = { medName: medName.slice(0, NAME_MAX_LENGTH), medSetId };
  const replacedSchedule = findSchedules(medicine).find(({ id }) => id !== form.getValues('id'));

  /** A medicine has one schedule, so any other is deleted in the same action. */
  function writeSchedule(schedule: MedicationSchedule) {
    const replacedSchedules = findSchedules(schedule, openedSchedule)
      .filter(({ id }) => id !== schedule.id)
      .map((other) => ({ ...other, deleted: true }));
    const entry = t('schedule.entry', { name: schedule.medName });
    return saveChanges([...replacedSchedules, schedule].map(toScheduleChange), {
      message: getMessage(schedule.deleted ? 'deleted' : 'saved', entry, baby.id),
    });
  }

  async function saveSchedule(schedule: MedicationSchedule) {
    const isSaved = await writeSchedule(schedule);
    if (isSaved && schedule.hasReminders && schedule.kind !== 'asNeeded') {
      void requestPermissionOnce(notifications);
    }
    return isSaved;
  }

  return (
    <FormScreen
      kind="modal"
      title={t('schedule.title')}
      subtitle={baby.name}
      accent="health"
      form={form}
      onSubmit={saveSchedule}
      onDelete={openedSchedule && (() => writeSchedule({ ...openedSchedule, deleted: true }))}>
      <MedicineFields control={form.control} baby={baby} date={today}>
        {replacedSchedule && (
          <Notice
            accent="health"
            message={t('schedule.replaces', { name: replacedSchedule.medName })}
          />
        )}
      </MedicineFields>
      <ScheduleFields form={form} baby={baby} medicine={medicine} />
    </FormScreen>
  );
}

export function MedicationScheduleScreen({ route: { params } }: RouteProps<'MedicationSchedule'>) {
  const { t } = useTranslation('medications');
  return (
    <RequireBaby babyId={params.babyId} kind="modal" title={t('schedule.title')}>
      {(baby) => <ScheduleEditor baby={baby} initialMedicine={params.medicine} />}
    </RequireBaby>
  );
}
