import {
  BLOOD_PRESSURE_THRESHOLDS,
  BLOOD_PRESSURE_URGENCIES,
  BLOOD_PRESSURE_LEVELS,
  GLUCOSE_TARGETS_MMOL_L,
  GLUCOSE_TIMINGS,
  toGlucoseDisplayValue,
  type GlucoseTiming,
  type Pregnancy,
} from '@moonwren/core';
import { mapValues } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { getUrgencyAccent } from '@screens/symptoms/components/CareWarning';
import type { Accent } from '@theme/palette';
import { formatBloodPressure, formatGlucose } from '../formatWellness';
import { usePregnancyEvents } from '../hooks/usePregnancyEvents';
import { useWellnessPreferences } from '../hooks/useWellnessPreferences';
import { GlucoseUnitControl } from './PreferenceControls';
import { ReadingsPanel } from './ReadingsPanel';
import { BloodPressureWarning, GlucoseWarning } from './WellnessWarnings';

const PRESSURE_THRESHOLD_LINES = BLOOD_PRESSURE_LEVELS.flatMap((level) =>
  Object.values(BLOOD_PRESSURE_THRESHOLDS[level]).map((value) => ({
    value,
    accent: getUrgencyAccent(BLOOD_PRESSURE_URGENCIES[level]),
  })),
);

const TIMING_ACCENTS: Record<GlucoseTiming, Accent> = {
  fasting: 'health',
  one_hour: 'feed',
  two_hours: 'ovulatory',
};

export function BloodPressureOverview({ pregnancy }: { pregnancy: Pregnancy }) {
  const { t } = useTranslation('wellness');
  const readings = usePregnancyEvents(pregnancy.id, { types: ['blood_pressure'] });
  return (
    <>
      <BloodPressureWarning pregnancyId={pregnancy.id} />
      <ReadingsPanel
        readings={readings}
        series={[
          {
            label: t('bloodPressure.systolic'),
            accent: 'menstrual',
            getValue: ({ systolicMmHg }) => systolicMmHg,
          },
          {
            label: t('bloodPressure.diastolic'),
            accent: 'health',
            getValue: ({ diastolicMmHg }) => diastolicMmHg,
          },
        ]}
        thresholds={PRESSURE_THRESHOLD_LINES}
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
          label: t(`glucose.timingOption.${timing}`),
          accent: TIMING_ACCENTS[timing],
          getValue: (reading) =>
            reading.timing === timing
              ? toGlucoseDisplayValue(reading.glucoseMmolL, glucoseUnit)
              : undefined,
        }))}
        thresholds={GLUCOSE_TIMINGS.map((timing) => ({
          value: toGlucoseDisplayValue(GLUCOSE_TARGETS_MMOL_L[timing], glucoseUnit),
          accent: TIMING_ACCENTS[timing],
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
