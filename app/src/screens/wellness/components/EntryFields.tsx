import {
  ACTIVITY_KINDS,
  ACTIVITY_MINUTES_RANGE,
  ADULT_WEIGHT_KG_RANGE,
  APPOINTMENT_QUESTION_MAX_LENGTH,
  GLASS_COUNT_RANGE,
  KICK_COUNT_RANGE,
  roundTo,
  SLEEP_MINUTES_RANGE,
  type PregnancyEventType,
  type WellnessTimerType,
} from '@moonwren/core';
import { mapValues } from 'es-toolkit';
import type { ComponentType } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField, NumberField, QuantityField, TextField } from '@components/form';
import { ToggleRow } from '@components/ui';
import { joinDetails } from '@i18n/joinDetails';
import { formatHabitTotal, MINUTES_PER_HOUR } from '../formatWellness';
import { TIMER_DURATION_INPUTS, type EntryControl } from '../hooks/useEntryForm';
import { WELLNESS_STYLES } from '../presentations';
import { BloodPressureFields, GlucoseFields, type EntryFieldsProps } from './ReadingFields';

const SLEEP_STEP_HOURS = 0.5;
const ACTIVITY_STEP_MINUTES = 5;

function createScaleConversion(factor: number) {
  return {
    toDisplay: (value: number) => roundTo(value / factor, 2),
    fromDisplay: (value: number) => roundTo(value * factor, 2),
  };
}

function ToggleField({
  label,
  ...props
}: {
  control: EntryControl;
  name: 'hasMovementChanged' | 'isAnswered';
  label: string;
}) {
  const { field } = useController(props);
  return <ToggleRow label={label} value={field.value === true} onChange={field.onChange} />;
}

function TimerDurationField({ control, type }: { control: EntryControl; type: WellnessTimerType }) {
  const { t } = useTranslation('wellness');
  const { unit, unitMs, range } = TIMER_DURATION_INPUTS[type];
  return (
    <NumberField
      control={control}
      name="durationMs"
      label={t('field.duration')}
      suffix={t(`unit.${unit}`)}
      range={range}
      conversion={createScaleConversion(unitMs)}
    />
  );
}

function WaterFields({ control }: EntryFieldsProps) {
  const { t } = useTranslation('wellness');
  return (
    <NumberField
      control={control}
      name="glassCount"
      label={t('field.glassCount')}
      range={GLASS_COUNT_RANGE}
      accent={WELLNESS_STYLES.water.accent}
      step={1}
      isInteger
    />
  );
}

function SleepFields({ control }: EntryFieldsProps) {
  const { t } = useTranslation('wellness');
  const conversion = createScaleConversion(MINUTES_PER_HOUR);
  const minutes = useWatch({ control, name: 'durationMinutes' });
  return (
    <NumberField
      control={control}
      name="durationMinutes"
      label={t('field.sleepDuration')}
      hint={joinDetails(minutes > 0 && formatHabitTotal('sleep', minutes), t('field.sleepHint'))}
      suffix={t('unit.hours')}
      range={mapValues(SLEEP_MINUTES_RANGE, conversion.toDisplay)}
      conversion={conversion}
      accent={WELLNESS_STYLES.sleep.accent}
      step={SLEEP_STEP_HOURS}
    />
  );
}

function ActivityFields({ control }: EntryFieldsProps) {
  const { t } = useTranslation('wellness');
  const { accent } = WELLNESS_STYLES.activity;
  return (
    <>
      <ChipField
        control={control}
        name="activityKind"
        label={t('field.activityKind')}
        accent={accent}
        options={ACTIVITY_KINDS.map((value) => ({ value, label: t(`activityKind.${value}`) }))}
      />
      <NumberField
        control={control}
        name="durationMinutes"
        label={t('field.duration')}
        suffix={t('unit.minutes')}
        range={ACTIVITY_MINUTES_RANGE}
        accent={accent}
        step={ACTIVITY_STEP_MINUTES}
        isInteger
      />
    </>
  );
}

function WeightFields(props: EntryFieldsProps) {
  const { t } = useTranslation('wellness');
  return (
    <QuantityField
      {...props}
      name="weightKg"
      label={t('type.weight')}
      quantity="weight"
      range={ADULT_WEIGHT_KG_RANGE}
    />
  );
}

function KickCountFields({ control, autoFocus }: EntryFieldsProps) {
  const { t } = useTranslation('wellness');
  return (
    <>
      <NumberField
        control={control}
        name="kickCount"
        label={t('field.kickCount')}
        range={KICK_COUNT_RANGE}
        autoFocus={autoFocus}
        isInteger
      />
      <TimerDurationField control={control} type="kick_count" />
      <ToggleField control={control} name="hasMovementChanged" label={t('kicks.hasChanged')} />
    </>
  );
}

function ContractionFields({ control }: EntryFieldsProps) {
  return <TimerDurationField control={control} type="contraction" />;
}

function QuestionFields({ control, autoFocus }: EntryFieldsProps) {
  const { t } = useTranslation('wellness');
  return (
    <>
      <TextField
        control={control}
        name="text"
        label={t('type.question')}
        errorMessages={{
          too_long: t('field.questionTooLong', { max: APPOINTMENT_QUESTION_MAX_LENGTH }),
        }}
        autoFocus={autoFocus}
        multiline
      />
      <ToggleField control={control} name="isAnswered" label={t('field.isAnswered')} />
    </>
  );
}

/** The fields of each type, besides its time and note. */
export const ENTRY_FIELDS: Partial<Record<PregnancyEventType, ComponentType<EntryFieldsProps>>> = {
  water: WaterFields,
  sleep: SleepFields,
  activity: ActivityFields,
  weight: WeightFields,
  blood_pressure: BloodPressureFields,
  glucose: GlucoseFields,
  kick_count: KickCountFields,
  contraction: ContractionFields,
  question: QuestionFields,
};
