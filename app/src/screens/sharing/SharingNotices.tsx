import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';
import { useDatabaseStatus } from '@hooks/useRecords';
import { useSession } from '@hooks/useServices';
import { PausedNotices } from './components/PausedNotices';
import { usePausedBabyIds } from './hooks/usePausedBabyIds';

export function SharingNotices() {
  const { t } = useTranslation('sharing', { keyPrefix: 'removed' });
  const { database } = useSession();
  const removedBabies = useDatabaseStatus((status) => status.removedBabies);
  const pausedBabyIds = usePausedBabyIds();
  return (
    <>
      {removedBabies.map(({ babyId, name }) => (
        <Notice
          key={babyId}
          accent="warning"
          icon={UserMinus}
          title={t('title', { name })}
          message={t('message')}
          action={{ label: t('dismiss'), onPress: () => database.dismissRemovedBaby(babyId) }}
        />
      ))}
      <PausedNotices babyIds={pausedBabyIds} />
    </>
  );
}
