import { useMutation } from '@tanstack/react-query';
import BabyIcon from 'lucide-react-native/icons/baby';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '@api/services/accountService';
import { ActionButton, ListPanel, ListRow, Notice, Screen, Typography } from '@components/ui';
import { useBabies } from '@hooks/useBabies';
import { useIsOffline } from '@hooks/useIsOffline';
import { useHasPremium } from '@hooks/usePremium';
import { useServices } from '@hooks/useServices';
import { useUser } from '@hooks/useUser';
import { describeRequestFailure } from '@i18n/describeRequestFailure';
import { requestConfirmation } from '@store/confirmationStore';
import { displayToast } from '@store/toastStore';

export function AccountDeletionScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });
  const { api, sessionStore } = useServices();
  const user = useUser();
  const babies = useBabies();
  const hasPremium = useHasPremium();
  const isOffline = useIsOffline();
  const deletion = useMutation({
    // The deletion expires the sign-in, which can unmount this screen before the reply arrives.
    async mutationFn() {
      await deleteAccount(api.http);
      await sessionStore.getState().signOut();
      displayToast({ message: t('done') });
    },
  });

  async function confirmDeletion() {
    const confirmation = {
      title: t('confirmTitle'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      deletion.mutate();
    }
  }

  const footer = (
    <>
      {isOffline && <Notice icon={CloudOff} message={t('offline')} />}
      {deletion.isError && !isOffline && (
        <Notice accent="danger" message={describeRequestFailure(deletion.error)} />
      )}
      <ActionButton
        main
        accent="danger"
        label={t('action')}
        disabled={isOffline}
        isBusy={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <Typography tone="textSoft">{t('intro', { email: user.email })}</Typography>
      <ListPanel>
        <ListRow
          icon={UserRound}
          accent="danger"
          title={t('personal.title')}
          summary={t('personal.summary')}
        />
        {babies.map(({ id, name, ownerId }) => (
          <ListRow
            key={id}
            icon={BabyIcon}
            accent={ownerId === user.id ? 'danger' : 'brand'}
            title={name}
            summary={t(ownerId === user.id ? 'ownedBaby' : 'sharedBaby')}
          />
        ))}
        {hasPremium && (
          <ListRow
            icon={Star}
            accent="warning"
            title={t('subscription.title')}
            summary={t('subscription.summary')}
          />
        )}
      </ListPanel>
    </Screen>
  );
}
