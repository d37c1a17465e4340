import { useTranslation } from 'react-i18next';
import { FormScreen } from '@components/form';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { LengthFields } from './components/LengthFields';
import { useCycleHistory } from './hooks/useCycleHistory';
import { useCycleSetupForm } from './hooks/useCycleSetupForm';

export function CycleLengthsScreen() {
  const { t } = useTranslation('cycle', { keyPrefix: 'lengths' });
  const saveChanges = useSaveChanges();
  const { form, createSettingsChange } = useCycleSetupForm(useCycleHistory(), {
    skipsPeriod: true,
  });
  return (
    <FormScreen
      title={t('title')}
      form={form}
      onSubmit={(lengths) => saveChanges([createSettingsChange(lengths)], { message: t('saved') })}>
      <LengthFields control={form.control} />
    </FormScreen>
  );
}
