import {
  applyEditedFields,
  createBabyChanges,
  findBirthMeasurement,
  getBabyDetails,
  getDayBounds,
  type Baby,
  type BabyDetails,
} from '@moonwren/core';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@components/form';
import { EmptyView, LoadingView, Screen } from '@components/ui';
import { useBabyEvents, useDatabaseStatus } from '@hooks/useRecords';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useSession } from '@hooks/useServices';
import type { RouteProps } from '@navigation/types';
import { getCurrentInstant } from '@store/clock';
import { requestConfirmation } from '@store/confirmationStore';
import { displayToast } from '@store/toastStore';
import { BabyFields } from './components/BabyFields';
import { RequireBaby } from './RequireBaby';
import { useBabyForm } from './useBabyForm';

function BabyProfileForm({ baby }: { baby: Baby }) {
  const { t } = useTranslation('babies');
  const saveChanges = useSaveChanges();
  const { dayStart, dayEnd } = getDayBounds(baby.birthDate);
  const birthMeasurement = findBirthMeasurement(
    baby,
    useBabyEvents({ babyIds: [baby.id], types: ['growth'], from: dayStart, to: dayEnd }),
  );
  const currentDetails = getBabyDetails(baby, birthMeasurement);
  const [openedDetails] = useState(currentDetails);
  const form = useBabyForm(openedDetails);

  function saveProfile(formDetails: BabyDetails) {
    const details = applyEditedFields(openedDetails, formDetails, currentDetails);
    return saveChanges(createBabyChanges(details, getCurrentInstant(), birthMeasurement), {
      message: t('profile.saved', { name: details.name }),
    });
  }

  async function deleteBaby() {
    const { name } = baby;
    const isConfirmed = await requestConfirmation({
      title: t('delete.title', { name }),
      message: t('delete.message', { name }),
      confirmLabel: t('delete.confirm'),
      isDestructive: true,
    });
    const isDeleted =
      isConfirmed &&
      (await saveChanges([{ collection: 'babies', record: { ...baby, deleted: true } }]));
    if (isDeleted) {
      displayToast({ message: t('delete.done', { name }) });
    }
    return isDeleted;
  }

  return (
    <FormScreen title={t('profile.title')} form={form} onSubmit={saveProfile} onDelete={deleteBaby}>
      <BabyFields control={form.control} />
    </FormScreen>
  );
}

function BabyProfile({ baby }: { baby: Baby }) {
  const { t } = useTranslation('babies', { keyPrefix: 'profile' });
  const isOwner = useSession().userId === baby.ownerId;
  // The birth measurement is among the oldest events.
  const isHistoryLoaded = useDatabaseStatus((status) => status.isHistoryLoaded);
  if (isOwner && isHistoryLoaded) {
    return <BabyProfileForm baby={baby} />;
  }
  return (
    <Screen title={t('title')}>
      {isOwner ? (
        <LoadingView />
      ) : (
        <EmptyView
          icon={Lock}
          title={t('ownerOnly.title')}
          message={t('ownerOnly.message', { name: baby.name })}
        />
      )}
    </Screen>
  );
}

export function BabyProfileScreen({ route }: RouteProps<'BabyProfile'>) {
  const { t } = useTranslation('babies');
  return (
    <RequireBaby babyId={route.params.babyId} kind="pushed" title={t('profile.title')}>
      {(baby) => <BabyProfile baby={baby} />}
    </RequireBaby>
  );
}
