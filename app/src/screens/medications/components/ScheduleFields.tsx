import { addDays, DOSE_INTERVAL_HOURS_RANGE, type Baby, type Medicine } from '@moonwren/core';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, NumberField, SegmentedField } from '@components/form';
import { NotificationPermissionNotice } from '@components/NotificationPermissionNotice';
import { Column, ToggleRow } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import type { ScheduleForm } from '../hooks/useScheduleForm';
import { AsNeededFields } from './AsNeededFields';
import { ClockTimesField } from './ClockTimesField';

interface ScheduleFieldsProps {
  form: ScheduleForm;
  baby: Baby;
  medicine: Medicine;
}

const SCHEDULE_KINDS = ['daily', 'interval', 'asNeeded'] as const;
const DEFAULT_REMAINING_DAY_COUNT = 6;

/** The frequency, reminders and end date of a schedule. */
export function ScheduleFields({ form, baby, medicine }: ScheduleFieldsProps) {
  const { t } = useTranslation('medications');
  const today = useCurrentDate();
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const { field: reminders } = useController({ control, name: 'hasReminders' });
  const { field: endDate } = useController({ control, name: 'endDate' });
  return (
    <>
      <SegmentedField
        control={control}
        name="kind"
        label={t('schedule.kindLabel')}
        options={SCHEDULE_KINDS.map((value) => ({ value, label: t(`schedule.kind.${value}`) }))}
      />
      {kind === 'daily' && <ClockTimesField form={form} />}
      {kind === 'interval' && (
        <NumberField
          control={control}
          name="intervalHours"
          label={t('schedule.intervalHours')}
          hint={t('schedule.intervalHint')}
          range={DOSE_INTERVAL_HOURS_RANGE}
          step={1}
          accent="health"
        />
      )}
      {kind === 'asNeeded' && <AsNeededFields form={form} baby={baby} medicine={medicine} />}
      <Column gap="tiny">
        {kind !== 'asNeeded' && (
          <>
            <ToggleRow
              label={t('schedule.reminders')}
              summary={t('schedule.remindersSummary', { name: baby.name })}
              accent="health"
              value={reminders.value ?? false}
              onChange={reminders.onChange}
            />
            {reminders.value && <NotificationPermissionNotice />}
          </>
        )}
        <ToggleRow
          label={t('schedule.hasEndDate')}
          accent="health"
          value={Boolean(endDate.value)}
          onChange={(hasEndDate) =>
            endDate.onChange(hasEndDate ? addDays(today, DEFAULT_REMAINING_DAY_COUNT) : null)
          }
        />
        {endDate.value ? (
          <DateField
            control={control}
            name="endDate"
            label={t('schedule.endDate')}
            minDate={today}
            errorMessages={{ in_past: t('schedule.endDateInPast') }}
          />
        ) : null}
      </Column>
    </>
  );
}
