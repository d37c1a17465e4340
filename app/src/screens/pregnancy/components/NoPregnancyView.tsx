import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@components/ui';
import { useDatabaseStatus } from '@hooks/useRecords';
import { returnToTab } from '@navigation/rootNavigation';
import { DownloadStatus } from '@screens/babies/RequireBaby';

/** This view follows a pregnancy loss, so it mentions neither a pregnancy nor a baby. */
export function NoPregnancyView() {
  const { t } = useTranslation('pregnancy', { keyPrefix: 'inactive' });
  const hasCompletedPull = useDatabaseStatus((status) => status.hasCompletedPull);
  return hasCompletedPull ? (
    <EmptyView
      icon={Moon}
      title={t('title')}
      message={t('message')}
      action={{ label: t('action'), onPress: () => returnToTab('More') }}
    />
  ) : (
    <DownloadStatus />
  );
}
