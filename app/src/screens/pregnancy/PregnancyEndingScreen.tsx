import {
  getPregnancyEndLimits,
  LOG_RETENTIONS,
  toLocalDate,
  validatePregnancyEnding,
  type Pregnancy,
  type PregnancyEnding,
} from '@moonwren/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, FormScreen, SegmentedField, useValidatedForm } from '@components/form';
import { Column, Typography } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { returnToTab } from '@navigation/rootNavigation';
import { getCurrentInstant } from '@store/clock';
import { RecoveryNotice } from './components/RecoveryNotice';
import { RequireActivePregnancy } from './components/RequireActivePregnancy';
import { usePregnancyEnding } from './hooks/usePregnancyEnding';

function PregnancyEndingForm({ pregnancy }: { pregnancy: Pregnancy }) {
  const { t } = useTranslation('pregnancy');
  const today = useCurrentDate();
  const endPregnancy = usePregnancyEnding(pregnancy);
  const form = useValidatedForm<PregnancyEnding>(
    { endedAt: today, logRetention: 'keep' },
    (values) =>
      validatePregnancyEnding(values, pregnancy.dueDate, toLocalDate(getCurrentInstant())),
  );
  const { control } = form;
  const logRetention = useWatch({ control, name: 'logRetention' });
  return (
    <FormScreen
      title={t('ending.title')}
      form={form}
      submitLabel={t('ending.submit')}
      onSubmit={endPregnancy}
      onSubmitted={() => returnToTab('Today')}>
      <Column gap="tiny">
        <Typography variant="heading">{t('ending.heading')}</Typography>
        <Typography tone="textSoft">{t('ending.message')}</Typography>
      </Column>
      <SegmentedField
        control={control}
        name="logRetention"
        label={t('ending.logs.label')}
        hint={t(`ending.logs.${logRetention}Hint`)}
        options={LOG_RETENTIONS.map((value) => ({ value, label: t(`ending.logs.${value}`) }))}
      />
      <DateField
        control={control}
        name="endedAt"
        label={t('ending.date')}
        hint={t('ending.dateHint')}
        errorMessages={{ before_pregnancy: t('beforePregnancy') }}
        {...getPregnancyEndLimits(pregnancy.dueDate, today)}
      />
      <RecoveryNotice />
    </FormScreen>
  );
}

/** Ends a pregnancy without a birth. */
export function PregnancyEndingScreen() {
  return (
    <RequireActivePregnancy keepsMounted>
      {(pregnancy) => <PregnancyEndingForm pregnancy={pregnancy} />}
    </RequireActivePregnancy>
  );
}
