import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useSyncSummary } from '@components/SyncStatusLine';
import { ActionButton, ListPanel, ListRow, Notice, Screen, SectionHeading } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useDatabaseStatus, useSyncStatus } from '@hooks/useRecords';
import { useSession } from '@hooks/useServices';
import { describeRequestFailure } from '@i18n/describeRequestFailure';
import { formatDayAndTime } from '@i18n/formatTime';
import { SharingNotices } from '@screens/sharing/SharingNotices';
import { requireSync } from '@services/requireSync';
import { displayToast } from '@store/toastStore';
import { RejectedChangeCard } from './components/RejectedChangeCard';

/** Later rejections appear as these are resolved. */
const MAX_VISIBLE_REJECTION_COUNT = 30;

export function SyncScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'sync' });
  const session = useSession();
  const now = useNow();
  const summary = useSyncSummary();
  const { connection, lastSyncedAt } = useSyncStatus((status) => status);
  const { rejectedChanges, hasUnreadableChanges } = useDatabaseStatus((status) => status);
  const manualSync = useMutation({
    mutationFn: () => requireSync(session),
    onSuccess: () => displayToast({ message: t('done') }),
    onError: (error) => displayToast({ message: describeRequestFailure(error), isError: true }),
  });
  const count = rejectedChanges.length;
  const visibleCount = Math.min(count, MAX_VISIBLE_REJECTION_COUNT);

  const footer = (
    <ActionButton
      main
      icon={RefreshCw}
      label={t('syncNow')}
      isBusy={manualSync.isPending}
      onPress={manualSync.mutate}
    />
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <ListPanel>
        <ListRow
          icon={summary.icon}
          accent={count > 0 ? 'warning' : 'brand'}
          title={summary.text}
          summary={
            lastSyncedAt
              ? t('lastSynced', { time: formatDayAndTime(lastSyncedAt, now) })
              : t('notSynced')
          }
        />
      </ListPanel>
      {(connection === 'offline' || connection === 'unreachable') && (
        <Notice message={t(connection)} />
      )}
      {hasUnreadableChanges && <Notice accent="warning" message={t('unreadable')} />}
      <SharingNotices />
      {count > 0 && (
        <SectionHeading
          title={t('notSent')}
          detail={count > visibleCount ? t('visibleCount', { visibleCount, count }) : undefined}
        />
      )}
      {rejectedChanges.slice(0, visibleCount).map(({ change, error }) => (
        <RejectedChangeCard
          key={`${change.collection}/${change.record.id}`}
          change={change}
          error={error}
        />
      ))}
    </Screen>
  );
}
