import {
  BLOOD_PRESSURE_THRESHOLDS,
  BLOOD_PRESSURE_URGENCIES,
  BLOOD_PRESSURE_LEVELS,
  GLUCOSE_TARGETS_MMOL_L,
  GLUCOSE_TIMINGS,
  toGlucoseDisplayValue,
  type Pregnancy,
} from '@moonwren/core';
import { mapValues } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { getUrgencyAccent } from '@screens/symptoms/components/CareWarning';
import { formatBloodPressure, formatGlucose } from '../formatWellness';
import { usePregnancyEvents } from '../hooks/usePregnancyEvents';
import { useWellnessPreferences } from '../hooks/useWellnessPreferences';
import { GlucoseUnitControl } from './PreferenceControls';
import { ReadingsPanel } from './ReadingsPanel';
import { BloodPressureWarning, GlucoseWarning } from './WellnessWarnings';

const PRESSURE_SERIES = [
  { name: 'systolic', field: 'systolicMmHg' },
  { name: 'diastolic', field: 'diastolicMmHg' },
] as const;

export function BloodPressureOverview({ pregnancy }: { pregnancy: Pregnancy }) {
  const { t } = useTranslation('wellness');
  const readings = usePregnancyEvents(pregnancy.id, { types: ['blood_pressure'] });
  return (
    <>
      <BloodPressureWarning pregnancyId={pregnancy.id} />
      <ReadingsPanel
        readings={readings}
        series={PRESSURE_SERIES.map(({ name, field }) => ({
          label: t(`field.${name}`),
          accent: 'health',
          thresholds: BLOOD_PRESSURE_LEVELS.map((level) => ({
            value: BLOOD_PRESSURE_THRESHOLDS[level][field],
            accent: getUrgencyAccent(BLOOD_PRESSURE_URGENCIES[level]),
          })),
          getValue: (reading) => reading[field],
        }))}
        caption={t('bloodPressure.caption')}
        formatValue={(reading) => formatBloodPressure(reading)}
      />
    </>
  );
}

export function GlucoseOverview({ pregnancy }: { pregnancy: Pregnancy }) {
  const { t } = useTranslation('wellness');
  const { glucoseUnit } = useWellnessPreferences();
  const readings = usePregnancyEvents(pregnancy.id, { types: ['glucose'] });
  return (
    <>
      <GlucoseWarning pregnancyId={pregnancy.id} />
      <GlucoseUnitControl />
      <ReadingsPanel
        readings={readings}
        series={GLUCOSE_TIMINGS.map((timing) => ({
          label: t(`glucose.timing.${timing}`),
          accent: 'health',
          thresholds: [
            {
              value: toGlucoseDisplayValue(GLUCOSE_TARGETS_MMOL_L[timing], glucoseUnit),
              accent: 'warning',
            },
          ],
          getValue: (reading) =>
            reading.timing === timing
              ? toGlucoseDisplayValue(reading.glucoseMmolL, glucoseUnit)
              : undefined,
        }))}
        caption={t(
          'glucose.caption',
          mapValues(GLUCOSE_TARGETS_MMOL_L, (target) => formatGlucose(target, glucoseUnit)),
        )}
        formatValue={({ glucoseMmolL }) => formatGlucose(glucoseMmolL, glucoseUnit)}
      />
    </>
  );
}
