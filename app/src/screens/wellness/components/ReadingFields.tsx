import {
  compareToRange,
  DIASTOLIC_MMHG_RANGE,
  getBloodPressureLevel,
  getGlucoseLevel,
  GLUCOSE_DISPLAY_RANGES,
  GLUCOSE_MMOL_L_RANGE,
  GLUCOSE_TIMINGS,
  GLUCOSE_URGENCIES,
  SYSTOLIC_MMHG_RANGE,
  toGlucoseDisplayValue,
  toGlucoseMmolL,
  type ValueRange,
} from '@moonwren/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField, SegmentedField } from '@components/form';
import { Column, Row } from '@components/ui';
import { CareWarning } from '@screens/symptoms/components/CareWarning';
import { useBloodPressureWarning } from '../hooks/useBloodPressureWarning';
import type { EntryControl } from '../hooks/useEntryForm';
import { useWellnessPreferences } from '../hooks/useWellnessPreferences';

export interface EntryFieldsProps {
  control: EntryControl;
  autoFocus: boolean;
}

function getPlausibleValue(value: number, range: ValueRange): number | undefined {
  return compareToRange(value, range) === 'within' ? value : undefined;
}

/** Warns as soon as either number is typed, before the reading is saved. */
export function BloodPressureFields({ control, autoFocus }: EntryFieldsProps) {
  const { t } = useTranslation('wellness');
  const [systolicMmHg, diastolicMmHg] = useWatch({
    control,
    name: ['systolicMmHg', 'diastolicMmHg'],
  });
  const level = getBloodPressureLevel({
    systolicMmHg: getPlausibleValue(systolicMmHg, SYSTOLIC_MMHG_RANGE),
    diastolicMmHg: getPlausibleValue(diastolicMmHg, DIASTOLIC_MMHG_RANGE),
  });
  const warning = useBloodPressureWarning(level);
  const fieldProps = { control, suffix: t('unit.mmHg'), isInteger: true };
  return (
    <>
      <Row gap="medium" align="flex-start">
        <Column fill>
          <NumberField
            {...fieldProps}
            name="systolicMmHg"
            label={t('field.systolic')}
            range={SYSTOLIC_MMHG_RANGE}
            autoFocus={autoFocus}
          />
        </Column>
        <Column fill>
          <NumberField
            {...fieldProps}
            name="diastolicMmHg"
            label={t('field.diastolic')}
            range={DIASTOLIC_MMHG_RANGE}
            errorMessages={{ not_below_systolic: t('field.notBelowSystolic') }}
          />
        </Column>
      </Row>
      {warning && <CareWarning {...warning} />}
    </>
  );
}

export function GlucoseFields({ control, autoFocus }: EntryFieldsProps) {
  const { t } = useTranslation('wellness');
  const { glucoseUnit } = useWellnessPreferences();
  const [typedMmolL, timing] = useWatch({ control, name: ['glucoseMmolL', 'timing'] });
  const glucoseMmolL = getPlausibleValue(typedMmolL, GLUCOSE_MMOL_L_RANGE);
  const level = glucoseMmolL === undefined ? undefined : getGlucoseLevel({ glucoseMmolL, timing });
  return (
    <>
      <NumberField
        key={glucoseUnit}
        control={control}
        name="glucoseMmolL"
        label={t('type.glucose')}
        suffix={t(`unit.${glucoseUnit}`)}
        range={GLUCOSE_DISPLAY_RANGES[glucoseUnit]}
        conversion={{
          toDisplay: (value) => toGlucoseDisplayValue(value, glucoseUnit),
          fromDisplay: (value) => toGlucoseMmolL(value, glucoseUnit),
        }}
        autoFocus={autoFocus}
      />
      {level && level !== 'aboveTarget' && (
        <CareWarning urgency={GLUCOSE_URGENCIES[level]} reason={t(`glucose.warning.${level}`)} />
      )}
      <SegmentedField
        control={control}
        name="timing"
        label={t('field.timing')}
        hint={t('field.timingHint')}
        options={GLUCOSE_TIMINGS.map((value) => ({
          value,
          label: t(`glucose.timingOption.${value}`),
        }))}
      />
    </>
  );
}
