import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';
import { useBabies } from '@hooks/useBabies';
import { useSession } from '@hooks/useServices';

/** One notice for the paused `babyIds` that the user owns, and one for the others. */
export function PausedNotices({ babyIds }: { babyIds: readonly string[] }) {
  const { t } = useTranslation('sharing', { keyPrefix: 'paused' });
  const { navigate } = useNavigation();
  const { userId } = useSession();
  const [ownedBabies, joinedBabies] = partition(
    useBabies().filter(({ id }) => babyIds.includes(id)),
    ({ ownerId }) => ownerId === userId,
  );
  // A baby that was joined during the pause has no record on the device.
  const names = joinedBabies.map(({ name }) => name).join(t('nameSeparator'));
  const noticeProps = { accent: 'warning', icon: CirclePause, title: t('title') } as const;
  return (
    <>
      {ownedBabies.length > 0 && (
        <Notice
          {...noticeProps}
          message={t('owner')}
          action={{ label: t('renew'), onPress: () => navigate('Paywall') }}
        />
      )}
      {babyIds.length > ownedBabies.length && (
        <Notice {...noticeProps} message={names ? t('caregiver', { names }) : t('notDownloaded')} />
      )}
    </>
  );
}
