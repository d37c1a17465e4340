import {
  applyEditedFields,
  estimatePeriodEnd,
  findPeriodByRecordId,
  getLoggedDates,
  MAX_CYCLE_DAYS,
  validatePeriodDates,
  type CalendarDate,
  type CycleHistory,
  type PeriodDates,
} from '@moonwren/core';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, FormScreen, useField, useValidatedForm } from '@components/form';
import { ListPanel, ToggleRow, Typography } from '@components/ui';
import type { RouteProps } from '@navigation/types';
import { useCycleHistory } from './hooks/useCycleHistory';
import { useSavePeriod } from './hooks/useSavePeriod';

interface PeriodFieldsProps {
  control: Control<PeriodDates, unknown, PeriodDates>;
  history: CycleHistory;
}

function PeriodFields({ control, history: { periodLength, today } }: PeriodFieldsProps) {
  const { t } = useTranslation('cycle', { keyPrefix: 'periodForm' });
  const start = useWatch({ control, name: 'start' });
  const endProps = { control, name: 'end', label: t('end') } as const;
  const end = useField<CalendarDate, PeriodDates, PeriodDates>(endProps);
  const estimatedEnd = estimatePeriodEnd(start, periodLength);
  const defaultEnd = estimatedEnd < today ? estimatedEnd : today;
  return (
    <>
      <DateField
        control={control}
        name="start"
        label={t('start')}
        maxDate={today}
        errorMessages={{ in_pregnancy: t('inPregnancy'), overlaps_period: t('overlap') }}
      />
      <ListPanel>
        <ToggleRow
          label={t('hasEnd')}
          summary={t('hasEndSummary', { count: periodLength })}
          accent="menstrual"
          value={end.value !== undefined}
          onChange={(hasEnd) => end.setValue(hasEnd ? defaultEnd : undefined)}
        />
      </ListPanel>
      {end.value !== undefined && (
        <DateField
          {...endProps}
          minDate={start}
          maxDate={today}
          errorMessages={{ too_long: t('tooLong', { count: MAX_CYCLE_DAYS }) }}
        />
      )}
    </>
  );
}

export function PeriodScreen({ route }: RouteProps<'Period'>) {
  const { t } = useTranslation('cycle');
  const history = useCycleHistory();
  const savePeriod = useSavePeriod(history);
  const previous = findPeriodByRecordId(history, route.params?.periodId);
  const [openedDates] = useState(previous && getLoggedDates(previous));
  const form = useValidatedForm<PeriodDates>(openedDates ?? { start: history.today }, (values) => {
    // Another device may have changed the date that this form did not.
    const dates =
      openedDates && previous
        ? applyEditedFields(openedDates, values, getLoggedDates(previous))
        : values;
    return validatePeriodDates(history, dates, previous);
  });

  return (
    <FormScreen
      kind="modal"
      title={t(openedDates ? 'action.edit' : 'periods.add')}
      accent="menstrual"
      form={form}
      onSubmit={(next) => savePeriod({ previous, next }, t('periodForm.saved'))}
      onDelete={openedDates && (() => savePeriod({ previous }, t('periodForm.deleted')))}>
      <PeriodFields control={form.control} history={history} />
      <Typography variant="small" tone="textMuted">
        {t('periodForm.flowHint')}
      </Typography>
    </FormScreen>
  );
}
