import { createPeriodLengthChanges, type CycleSetup } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@components/form';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useSession } from '@hooks/useServices';
import { LengthFields } from './components/LengthFields';
import { useCycleHistory } from './hooks/useCycleHistory';
import { useCycleSetupForm } from './hooks/useCycleSetupForm';

export function CycleLengthsScreen() {
  const { t } = useTranslation('cycle', { keyPrefix: 'lengths' });
  const { database } = useSession();
  const history = useCycleHistory();
  const saveChanges = useSaveChanges();
  const { form, createSettingsChange } = useCycleSetupForm(history, { skipsPeriod: true });

  async function saveLengths(lengths: CycleSetup) {
    await database.waitForHistory();
    const dayLogs = database.queryRecords('dayLogs');
    const periodChanges = createPeriodLengthChanges(history, dayLogs, lengths.avgPeriodLen);
    return saveChanges([createSettingsChange(lengths), ...periodChanges], { message: t('saved') });
  }

  return (
    <FormScreen title={t('title')} form={form} onSubmit={saveLengths}>
      <LengthFields control={form.control} />
    </FormScreen>
  );
}
