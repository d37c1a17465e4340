import {
  applyEditedFields,
  getPregnancyStart,
  type Pregnancy,
  type PregnancyDetails,
} from '@moonwren/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@components/form';
import { ActionButton } from '@components/ui';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { PregnancyFields } from './components/PregnancyFields';
import { RequireActivePregnancy } from './components/RequireActivePregnancy';
import { usePregnancyForm } from './hooks/usePregnancyForm';

function PregnancyDetailsForm({ pregnancy }: { pregnancy: Pregnancy }) {
  const { t } = useTranslation('pregnancy');
  const { dispatch } = useNavigation();
  const saveChanges = useSaveChanges();
  const [opened] = useState({ fetusCount: 1, ...pregnancy });
  const { dueDate, fetusCount } = opened;
  const form = usePregnancyForm({
    dueDate,
    fetusCount,
    lastPeriodStart: getPregnancyStart(dueDate),
  });

  function saveDetails(details: PregnancyDetails) {
    const record = applyEditedFields<Pregnancy>(opened, { ...opened, ...details }, pregnancy);
    return saveChanges([{ collection: 'pregnancies', record }], { message: t('details.saved') });
  }

  return (
    <FormScreen title={t('details.title')} form={form} onSubmit={saveDetails}>
      <PregnancyFields control={form.control} />
      <ActionButton
        emphasis="plain"
        label={t('ending.link')}
        onPress={() => dispatch(StackActions.replace('PregnancyEnding'))}
      />
    </FormScreen>
  );
}

export function PregnancyDetailsScreen() {
  return (
    <RequireActivePregnancy>
      {(pregnancy) => <PregnancyDetailsForm pregnancy={pregnancy} />}
    </RequireActivePregnancy>
  );
}
