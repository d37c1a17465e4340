import {
  addMilliseconds,
  DAY_MS,
  DOSE_HISTORY_DAY_COUNT,
  toLocalDate,
  type Dose,
  type Instant,
  type MedicationHistory,
} from '@moonwren/core';
import type { LocalDatabase } from '@sync/types';

/** Reads the records that a dose at `at` is checked against. */
export function readMedicationHistory(
  database: LocalDatabase,
  babyId: string,
  at: Instant,
): MedicationHistory {
  const babyIds = [babyId];
  const doses = database.queryRecords('babyEvents', {
    babyIds,
    types: ['medication'],
    from: addMilliseconds(at, -DOSE_HISTORY_DAY_COUNT * DAY_MS),
    to: addMilliseconds(at, DOSE_HISTORY_DAY_COUNT * DAY_MS),
  }) as Dose[];
  return {
    birthDate: database.getRecord('babies', babyId)?.birthDate ?? toLocalDate(at),
    doses,
    schedules: database.queryRecords('medicationSchedules', { babyIds }),
  };
}
