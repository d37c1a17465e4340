import {
  COMMON_ILLNESS_SYMPTOMS,
  countDaysBetween,
  EMERGENCY_ILLNESS_SYMPTOMS,
  getTemperatureAdvice,
  TEMPERATURE_C_RANGE,
  TEMPERATURE_METHODS,
  temperatureSchema,
  toLocalDate,
} from '@moonwren/core';
import { mapValues } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField, InstantField, QuantityField, SegmentedField } from '@components/form';
import { useBabyEvents, useRecord } from '@hooks/useRecords';
import { useUnits } from '@hooks/useUser';
import { EventFormScreen } from '@screens/entries/EventFormScreen';
import type { EventFormProps } from '@screens/entries/types';
import { useEventForm } from '@screens/entries/useEventForm';
import { AdviceNotice } from './components/AdviceNotice';
import { formatTemperature } from './formatReading';
import { useIllnessReadings } from './hooks/useIllnessReadings';

const ARMPIT_ONLY_AGE_DAYS = 28;

export function TemperatureForm(props: EventFormProps<'temperature'>) {
  const { t } = useTranslation(['temperature', 'entries']);
  const units = useUnits();
  const [lastReading] = useBabyEvents({
    babyIds: [props.baby.id],
    types: ['temperature'],
    limit: 1,
  });
  const form = useEventForm('temperature', props, { method: lastReading?.method });
  const { control } = form;
  const [id, babyId, start, tempC, symptoms] = useWatch({
    control,
    name: ['id', 'babyId', 'start', 'tempC', 'symptoms'],
  });
  const { birthDate } = useRecord('babies', babyId) ?? props.baby;
  const date = toLocalDate(start);
  const advice = getTemperatureAdvice(
    {
      id,
      start,
      symptoms: symptoms ?? [],
      tempC: temperatureSchema.shape.tempC.safeParse(tempC).data,
    },
    useIllnessReadings(babyId, date),
    birthDate,
  );
  const isEmergency = advice?.urgency === 'emergency';
  const isNewborn = countDaysBetween(birthDate, date) < ARMPIT_ONLY_AGE_DAYS;
  const rangeMessage = t(
    'outOfRange',
    mapValues(TEMPERATURE_C_RANGE, (limitC) => formatTemperature(limitC, units)),
  );
  const symptomProps = { control, name: 'symptoms', isMultiple: true } as const;

  return (
    <EventFormScreen title={t('temperature')} accent="health" form={form} event={props.event}>
      <QuantityField
        control={control}
        name="tempC"
        label={t('temperature')}
        quantity="temperature"
        range={TEMPERATURE_C_RANGE}
        errorMessages={{ out_of_range: rangeMessage }}
        autoFocus={props.event === undefined}
      />
      <SegmentedField
        control={control}
        name="method"
        label={t('methodLabel')}
        hint={isNewborn ? t('newbornMethodHint') : undefined}
        options={TEMPERATURE_METHODS.map((value) => ({ value, label: t(`method.${value}`) }))}
      />
      {advice && !isEmergency && <AdviceNotice advice={advice} />}
      <InstantField control={control} name="start" label={t('entries:time')} />
      <ChipField
        {...symptomProps}
        label={t('symptomsLabel')}
        accent="health"
        options={COMMON_ILLNESS_SYMPTOMS.map((value) => ({ value, label: t(`symptom.${value}`) }))}
      />
      {isEmergency && <AdviceNotice advice={advice} />}
      <ChipField
        {...symptomProps}
        label={t('emergencySymptomsLabel')}
        accent="danger"
        options={EMERGENCY_ILLNESS_SYMPTOMS.map((value) => ({
          value,
          label: t(`symptom.${value}`),
        }))}
      />
    </EventFormScreen>
  );
}
