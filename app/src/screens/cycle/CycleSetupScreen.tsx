import {
  findPostpartumPregnancy,
  getCyclePrediction,
  getPeriodAction,
  type CalendarDate,
  type CycleSetup,
} from '@moonwren/core';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, FormScreen, useField } from '@components/form';
import { ListPanel, ToggleRow } from '@components/ui';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useSession } from '@hooks/useServices';
import { returnToTab } from '@navigation/rootNavigation';
import { createUserChange } from '@services/currentUser';
import { LengthFields } from './components/LengthFields';
import { useCycleHistory } from './hooks/useCycleHistory';
import { useCycleSetupForm } from './hooks/useCycleSetupForm';
import { preparePeriodChanges } from './periodChanges';

interface LastPeriodFieldsProps {
  control: Control<CycleSetup, unknown, CycleSetup>;
  today: CalendarDate;
}

function LastPeriodFields({ control, today }: LastPeriodFieldsProps) {
  const { t } = useTranslation('cycle');
  const label = t('setup.skip');
  const skip = useField<boolean, CycleSetup, CycleSetup>({ control, name: 'skipsPeriod', label });
  return (
    <>
      {!skip.value && (
        <DateField
          control={control}
          name="start"
          label={t('setup.lastPeriod')}
          maxDate={today}
          errorMessages={{
            required: t('setup.lastPeriodRequired'),
            in_pregnancy: t('setup.lastPeriodInPregnancy'),
          }}
        />
      )}
      <ListPanel>
        <ToggleRow
          label={label}
          summary={t('setup.skipSummary')}
          value={skip.value === true}
          onChange={skip.setValue}
        />
      </ListPanel>
    </>
  );
}

/** Onboarding in cycle mode. It asks for a period only if one could start a prediction. */
export function CycleSetupScreen() {
  const { t } = useTranslation('cycle', { keyPrefix: 'setup' });
  const session = useSession();
  const saveChanges = useSaveChanges();
  const history = useCycleHistory();
  const { pregnancies, today } = history;
  const [asksForPeriod] = useState(
    () => getCyclePrediction(history) === undefined && getPeriodAction(history) !== undefined,
  );
  const { form, createSettingsChange } = useCycleSetupForm(history, {
    skipsPeriod: !asksForPeriod || findPostpartumPregnancy(pregnancies, today) !== undefined,
  });

  async function saveSetup(setup: CycleSetup) {
    const { start, avgPeriodLen: periodLength } = setup;
    const periodChanges = await preparePeriodChanges(
      session.database,
      { ...history, periodLength },
      { next: start === undefined ? undefined : { start } },
    );
    return saveChanges([
      createSettingsChange(setup),
      ...periodChanges,
      createUserChange(session, { mode: 'cycle' }),
    ]);
  }

  return (
    <FormScreen
      title={t('title')}
      form={form}
      submitLabel={t('submit')}
      onSubmit={saveSetup}
      onSubmitted={() => returnToTab('Today')}>
      {asksForPeriod && <LastPeriodFields control={form.control} today={today} />}
      <LengthFields control={form.control} />
    </FormScreen>
  );
}
