import type { Baby } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import BabyIcon from 'lucide-react-native/icons/baby';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  EmptyView,
  FailureView,
  LoadingView,
  Screen,
  type ScreenProps,
} from '@components/ui';
import { useSelectedBaby } from '@hooks/useBabies';
import { useDatabaseStatus, useRecord, useSyncStatus } from '@hooks/useRecords';
import { useSession } from '@hooks/useServices';
import { SharingNotices } from '@screens/sharing/SharingNotices';

type FallbackProps = Pick<ScreenProps, 'kind' | 'title'>;

interface RequireBabyProps extends FallbackProps {
  /** Default: the selected baby. */
  babyId?: string;
  /** Renders the whole screen. Its state is reset when the baby changes. */
  children(baby: Baby): ReactNode;
}

export function DownloadStatus() {
  const { t } = useTranslation('babies', { keyPrefix: 'download' });
  const { syncEngine } = useSession();
  const connection = useSyncStatus((status) => status.connection);
  const count = useSyncStatus((status) => status.downloadedCount);
  return connection === 'offline' || connection === 'unreachable' ? (
    <FailureView
      title={t('offlineTitle')}
      message={t('offlineMessage')}
      onRetry={() => syncEngine.syncNow()}
    />
  ) : (
    <LoadingView message={count === undefined ? t('starting') : t('progress', { count })} />
  );
}

function NoBabyScreen(screenProps: FallbackProps) {
  const { t } = useTranslation('babies');
  const { navigate } = useNavigation();
  const footer = (
    <>
      <ActionButton main label={t('add')} onPress={() => navigate('BabySetup')} />
      <ActionButton label={t('empty.invite')} onPress={() => navigate('AcceptInvite')} />
    </>
  );
  return (
    <Screen {...screenProps} footer={footer}>
      <SharingNotices />
      <EmptyView icon={BabyIcon} title={t('empty.title')} message={t('empty.message')} />
    </Screen>
  );
}

/** Renders `children` with a baby or, without one, a screen of `kind` and `title` that says why. */
export function RequireBaby({ babyId, children, kind = 'tab', title }: RequireBabyProps) {
  const { t } = useTranslation('babies');
  const selectedBaby = useSelectedBaby().baby;
  const baby = useRecord('babies', babyId ?? selectedBaby?.id);
  const hasCompletedPull = useDatabaseStatus((status) => status.hasCompletedPull);
  // A partial first download would show an old entry as the last one. An interrupted one must
  // not prevent logging.
  const isDownloading = useSyncStatus(
    ({ connection, downloadedCount }) =>
      downloadedCount !== undefined && connection !== 'offline' && connection !== 'unreachable',
  );

  if (baby !== undefined && (hasCompletedPull || !isDownloading)) {
    return <Fragment key={baby.id}>{children(baby)}</Fragment>;
  }
  if (hasCompletedPull && babyId === undefined) {
    return <NoBabyScreen kind={kind} title={title} />;
  }
  return (
    <Screen kind={kind} title={title}>
      {hasCompletedPull ? (
        <EmptyView icon={BabyIcon} title={t('missing.title')} message={t('missing.message')} />
      ) : (
        <DownloadStatus />
      )}
    </Screen>
  );
}
