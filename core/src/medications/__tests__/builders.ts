import { createRecordId } from '../../records';
import { addMilliseconds, HOUR_MS } from '../../time';
import type { Dose, MedicationSchedule } from '../schemas';

const BASE_INSTANT = '2026-06-10T00:00:00.000Z';
const BABY_ID = createRecordId();

export const getInstant = (hours: number) =>
  addMilliseconds(BASE_INSTANT, Math.round(hours * HOUR_MS));

const buildRecord = () => ({
  id: createRecordId(),
  babyId: BABY_ID,
  updatedAt: BASE_INSTANT,
  deleted: false,
});

/** `time` is an instant, or hours after `BASE_INSTANT`. */
export function buildDose(medName: string, time: number | string, fields = {}) {
  const start = typeof time === 'number' ? getInstant(time) : new Date(time).toISOString();
  return { ...buildRecord(), type: 'medication' as const, medName, start, ...fields };
}

export function buildSchedule(medName: string, fields: object) {
  return {
    ...buildRecord(),
    medName,
    startedAt: '2026-01-01T00:00:00.000Z',
    ...fields,
  } as MedicationSchedule;
}

export function buildHistory(
  doses: Dose[],
  schedules: MedicationSchedule[] = [],
  birthDate = '2025-09-01',
) {
  return { doses, schedules, birthDate };
}
