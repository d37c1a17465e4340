import type { GlucoseUnit, UnitSystem, WellnessPreferences } from '@moonwren/core';
import { useUpdateUser, useUser } from '@hooks/useUser';
import type { TrackerType } from '../presentations';

const DEFAULT_GLUCOSE_UNITS: Record<UnitSystem, GlucoseUnit> = {
  metric: 'mmolL',
  imperial: 'mgDl',
};
const TRACKER_TYPES: readonly TrackerType[] = [
  'water',
  'weight',
  'blood_pressure',
  'sleep',
  'vitamin',
  'activity',
  'glucose',
];

export function useWellnessPreferences() {
  const { units, wellness = {} } = useUser();
  const updateUser = useUpdateUser();
  const isHidden = (type: TrackerType) =>
    (type === 'weight' && wellness.isWeightHidden) ||
    (type === 'glucose' && !wellness.isGlucoseTracked);
  return {
    units,
    glucoseUnit: wellness.glucoseUnit ?? DEFAULT_GLUCOSE_UNITS[units],
    vitaminReminderTime: wellness.vitaminReminderTime,
    visibleTrackers: TRACKER_TYPES.filter((type) => !isHidden(type)),
    updatePreferences: (fields: WellnessPreferences) =>
      updateUser({ wellness: { ...wellness, ...fields } }),
  };
}
