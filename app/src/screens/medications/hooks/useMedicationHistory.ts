import {
  addDays,
  DOSE_HISTORY_DAY_COUNT,
  toLocalInstant,
  type Baby,
  type MedicationHistory,
} from '@moonwren/core';
import { useMemo } from 'react';
import { useCurrentDate } from '@hooks/useNow';
import { useBabyEvents, useRecords } from '@hooks/useRecords';

export function useMedicationHistory({ id, birthDate }: Baby): MedicationHistory {
  const from = toLocalInstant(addDays(useCurrentDate(), -DOSE_HISTORY_DAY_COUNT));
  const doses = useBabyEvents({ babyIds: [id], types: ['medication'], from });
  const schedules = useRecords('medicationSchedules', { babyIds: [id] });
  return useMemo(() => ({ birthDate, doses, schedules }), [birthDate, doses, schedules]);
}
