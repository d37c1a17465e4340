import {
  createRecordId,
  hasScheduleEnded,
  type MedicationSchedule,
  type Medicine,
} from '@moonwren/core';
import { useState } from 'react';
import { useValidatedForm, validateDraft } from '@components/form';
import { getCurrentInstant } from '@store/clock';

const DEFAULT_CLOCK_TIME = '08:00';

export function useScheduleForm(
  babyId: string,
  medicine: Medicine | undefined,
  schedule: MedicationSchedule | undefined,
) {
  const [defaultValues] = useState(() => ({
    id: createRecordId(),
    babyId,
    kind: 'daily' as const,
    clockTimes: [DEFAULT_CLOCK_TIME],
    startedAt: getCurrentInstant(),
    hasReminders: schedule === undefined,
    ...medicine,
    ...schedule,
  }));
  return useValidatedForm<MedicationSchedule>(defaultValues, (values) => {
    if (values.endDate !== schedule?.endDate && hasScheduleEnded(values, getCurrentInstant())) {
      const message = `endDate ${values.endDate} is before the current date`;
      return { success: false, issues: [{ path: 'endDate', code: 'in_past', message }] };
    }
    return validateDraft('medicationSchedules', values);
  });
}

export type ScheduleForm = ReturnType<typeof useScheduleForm>;
