import { createBabyChanges, createRecordId, type BabyDetails } from '@moonwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@components/form';
import { useSelectedBaby } from '@hooks/useBabies';
import { useCurrentDate } from '@hooks/useNow';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useSession } from '@hooks/useServices';
import { returnToTab } from '@navigation/rootNavigation';
import { createUserChange } from '@services/currentUser';
import { getCurrentInstant } from '@store/clock';
import { BabyFields } from './components/BabyFields';
import { useBabyForm } from './useBabyForm';

/** Onboarding in baby mode, and "Add a baby". */
export function BabySetupScreen() {
  const { t } = useTranslation('babies');
  const session = useSession();
  const saveChanges = useSaveChanges();
  const { baby: selectedBaby, selectBaby } = useSelectedBaby();
  const [isFirstBaby] = useState(selectedBaby === undefined);
  const [id] = useState(createRecordId);
  const form = useBabyForm({ id, birthDate: useCurrentDate() });

  const saveBaby = (details: BabyDetails) =>
    saveChanges([
      ...createBabyChanges(details, getCurrentInstant()),
      createUserChange(session, { mode: 'baby' }),
    ]);

  return (
    <FormScreen
      title={t(isFirstBaby ? 'setup.firstTitle' : 'add')}
      form={form}
      submitLabel={t('setup.submit')}
      onSubmit={saveBaby}
      onSubmitted={() => {
        selectBaby(id);
        returnToTab('Today');
      }}>
      <BabyFields control={form.control} hasUnitsField={isFirstBaby} />
    </FormScreen>
  );
}
