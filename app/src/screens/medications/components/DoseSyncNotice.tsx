import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';
import { useDoseSyncState } from '../hooks/useDoseSyncState';

interface DoseSyncNoticeProps {
  babyId: string;
  /** Omits the brief notice of a sync under way, which would shift the content at each launch. */
  isQuiet?: boolean;
}

export function DoseSyncNotice({ babyId, isQuiet }: DoseSyncNoticeProps) {
  const { t } = useTranslation('medications');
  const syncState = useDoseSyncState(babyId);
  if (syncState === 'stale') {
    return (
      <Notice
        accent="warning"
        icon={CloudOff}
        title={t('sync.staleTitle')}
        message={t('sync.stale')}
      />
    );
  }
  return syncState === 'checking' && !isQuiet ? (
    <Notice accent="health" icon={RefreshCw} message={t('sync.checking')} />
  ) : null;
}
