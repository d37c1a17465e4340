import type { CatalogSymptom } from '../dayLogs/catalog';
import type { CareUrgency } from '../dayLogs/warnings';
import type { PregnancyEventOf } from './schemas';

export type BloodPressure = Pick<
  PregnancyEventOf<'blood_pressure'>,
  'systolicMmHg' | 'diastolicMmHg'
>;

/** Most urgent first. */
export const BLOOD_PRESSURE_LEVELS = ['severe', 'high'] as const;
export type BloodPressureLevel = (typeof BLOOD_PRESSURE_LEVELS)[number];

/** Either number at or above its threshold reaches the level (NICE). */
export const BLOOD_PRESSURE_THRESHOLDS: Record<BloodPressureLevel, BloodPressure> = {
  severe: { systolicMmHg: 160, diastolicMmHg: 110 },
  high: { systolicMmHg: 140, diastolicMmHg: 90 },
};

export const BLOOD_PRESSURE_URGENCIES: Record<BloodPressureLevel, CareUrgency> = {
  severe: 'emergency',
  high: 'today',
};

/** Returns `undefined` below both thresholds. A missing number reaches neither. */
export function getBloodPressureLevel({
  systolicMmHg = 0,
  diastolicMmHg = 0,
}: Partial<BloodPressure>): BloodPressureLevel | undefined {
  return BLOOD_PRESSURE_LEVELS.find(
    (level) =>
      systolicMmHg >= BLOOD_PRESSURE_THRESHOLDS[level].systolicMmHg ||
      diastolicMmHg >= BLOOD_PRESSURE_THRESHOLDS[level].diastolicMmHg,
  );
}

/** With one of these at any severity, a high reading cannot wait for a call later that day. */
const PREECLAMPSIA_SYMPTOMS: readonly CatalogSymptom[] = [
  'headache',
  'persistent_headache',
  'vision_changes',
  'severe_abdominal_pain',
  'face_or_hand_swelling',
];

export function hasPreeclampsiaSymptom(symptoms: readonly string[]): boolean {
  return PREECLAMPSIA_SYMPTOMS.some((symptom) => symptoms.includes(symptom));
}
