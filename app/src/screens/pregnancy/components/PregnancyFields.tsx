import {
  DATING_METHODS,
  getDatingLimits,
  getGestation,
  validatePregnancyInput,
  type PregnancyDetails,
  type PregnancyInput,
} from '@moonwren/core';
import { mapValues } from 'es-toolkit';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, SegmentedField } from '@components/form';
import { ListPanel, ListRow } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { formatCalendarDate } from '@i18n/formatTime';
import { MODE_OPTIONS } from '@screens/onboarding/modeOptions';
import { formatPregnancyWeek } from '../formatPregnancy';

const FETUS_COUNT_NAMES = ['single', 'twins', 'triplets', 'quadruplets'] as const;

interface PregnancyFieldsProps {
  control: Control<PregnancyInput, unknown, PregnancyDetails>;
}

/** The date and number of babies, with the week and due date that they give. */
export function PregnancyFields({ control }: PregnancyFieldsProps) {
  const { t } = useTranslation('pregnancy');
  const today = useCurrentDate();
  const input = useWatch({ control });
  const { method = 'dueDate' } = input;
  const limits = getDatingLimits(method, today);
  const rangeMessage = t(
    'details.dateRange',
    mapValues(limits, (date) => formatCalendarDate(date, 'withYear')),
  );
  const result = validatePregnancyInput(input, today);
  return (
    <>
      <SegmentedField
        control={control}
        name="method"
        label={t('details.method.label')}
        options={DATING_METHODS.map((value) => ({ value, label: t(`details.method.${value}`) }))}
      />
      <DateField
        key={method}
        control={control}
        name={method}
        label={t(`details.date.${method}`)}
        hint={t('details.dateHint')}
        errorMessages={{
          required: rangeMessage,
          invalid: rangeMessage,
          out_of_range: rangeMessage,
        }}
        {...limits}
      />
      {result.success && (
        <ListPanel>
          <ListRow
            icon={MODE_OPTIONS.pregnant.icon}
            title={formatPregnancyWeek(getGestation(result.record.dueDate, today))}
            summary={t('due', { date: formatCalendarDate(result.record.dueDate, 'withYear') })}
          />
        </ListPanel>
      )}
      <SegmentedField
        control={control}
        name="fetusCount"
        label={t('details.fetusCount.label')}
        options={FETUS_COUNT_NAMES.map((name, index) => ({
          value: index + 1,
          label: t(`details.fetusCount.${name}`),
        }))}
      />
    </>
  );
}
