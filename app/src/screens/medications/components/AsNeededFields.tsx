import {
  DAILY_DOSE_COUNT_RANGE,
  DOSE_INTERVAL_HOURS_RANGE,
  getDefaultLimits,
  type Baby,
  type MedicationSchedule,
  type Medicine,
} from '@moonwren/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField, useField } from '@components/form';
import { Column, Notice, ToggleRow, Typography } from '@components/ui';
import { useNow } from '@hooks/useNow';
import type { ScheduleForm } from '../hooks/useScheduleForm';

interface AsNeededFieldsProps {
  form: ScheduleForm;
  baby: Baby;
  medicine: Medicine;
}

/** The limits start empty, so that they come from the label and not from a default. */
export function AsNeededFields({ form: { control }, baby, medicine }: AsNeededFieldsProps) {
  const { t } = useTranslation('medications');
  const [gapHours, doseCount] = useWatch({ control, name: ['minGapHours', 'maxDoseCount'] });
  const label = t('schedule.labelConfirmed');
  const confirmation = useField<boolean, MedicationSchedule, MedicationSchedule>({
    control,
    label,
    name: 'isLabelConfirmed',
  });
  const defaultLimits = getDefaultLimits(medicine, baby.birthDate, useNow());
  return (
    <>
      <NumberField
        control={control}
        name="minGapHours"
        label={t('schedule.minGapHours')}
        range={DOSE_INTERVAL_HOURS_RANGE}
        step={1}
        accent="health"
      />
      <NumberField
        control={control}
        name="maxDoseCount"
        label={t('schedule.maxDoseCount')}
        range={DAILY_DOSE_COUNT_RANGE}
        step={1}
        isInteger
        accent="health"
      />
      {defaultLimits.map(
        ({ medicine: { medName: name }, minGapHours: hours, maxDoseCount: count = Infinity }) => {
          const isLooser = (gapHours ?? hours) < hours || doseCount > count;
          return (
            <Notice
              key={name}
              accent={isLooser ? 'warning' : 'health'}
              title={isLooser ? t('caution.title') : undefined}
              message={t('schedule.defaultLimit', { name, hours, count })}
            />
          );
        },
      )}
      <Column gap="none">
        <ToggleRow
          label={label}
          summary={t('schedule.labelConfirmedSummary')}
          accent="health"
          value={confirmation.value ?? false}
          onChange={confirmation.setValue}
        />
        {confirmation.error !== undefined && (
          <Typography variant="detail" tone="danger" role="alert">
            {t('schedule.labelRequired')}
          </Typography>
        )}
      </Column>
    </>
  );
}
