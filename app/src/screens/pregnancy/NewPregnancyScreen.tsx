import {
  buildActivePregnancy,
  suggestLastPeriodStart,
  type PregnancyDetails,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@components/form';
import { useCurrentDate } from '@hooks/useNow';
import { useRecords } from '@hooks/useRecords';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useSession } from '@hooks/useServices';
import { returnToTab } from '@navigation/rootNavigation';
import { createUserChange } from '@services/currentUser';
import { PregnancyFields } from './components/PregnancyFields';
import { usePregnancyForm } from './hooks/usePregnancyForm';

/** Onboarding in pregnancy mode, and the start of a later pregnancy. */
export function NewPregnancyScreen() {
  const { t } = useTranslation('pregnancy');
  const session = useSession();
  const saveChanges = useSaveChanges();
  const lastPeriodStart = suggestLastPeriodStart(
    useRecords('periods'),
    useRecords('pregnancies'),
    useCurrentDate(),
  );
  const form = usePregnancyForm({ lastPeriodStart });

  function savePregnancy(details: PregnancyDetails) {
    const pregnancies = session.database.queryRecords('pregnancies');
    const record = buildActivePregnancy(session.userId, details, pregnancies);
    return saveChanges([
      { collection: 'pregnancies', record },
      createUserChange(session, { mode: 'pregnant' }),
    ]);
  }

  return (
    <FormScreen
      title={t('setup.title')}
      form={form}
      submitLabel={t('setup.submit')}
      onSubmit={savePregnancy}
      onSubmitted={() => returnToTab('Today')}>
      <PregnancyFields control={form.control} />
    </FormScreen>
  );
}
