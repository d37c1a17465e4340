import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet } from 'react-native';
import { useDatabaseStatus, useSyncStatus } from '@hooks/useRecords';
import { i18n } from '@i18n/i18n';
import { SIZE, SPACE } from '@theme/metrics';
import type { Tone } from '@theme/palette';
import { Glyph, Touchable, Typography } from './ui';

export function useSyncSummary(): { icon: LucideIcon; text: string; tone?: Tone } {
  const connection = useSyncStatus((status) => status.connection);
  const count = useDatabaseStatus((status) => status.pendingCount);
  const rejectedCount = useDatabaseStatus((status) => status.rejectedChanges.length);
  if (rejectedCount > 0) {
    return {
      icon: CloudAlert,
      text: i18n.t('sync.rejected', { count: rejectedCount }),
      tone: 'warning',
    };
  }
  if (connection === 'offline' || connection === 'unreachable') {
    return {
      icon: CloudOff,
      text: i18n.t(count > 0 ? 'sync.offlineWaiting' : 'sync.offline', { count }),
    };
  }
  if (count > 0 || connection === 'connecting') {
    return {
      icon: CloudUpload,
      text: i18n.t(count > 0 ? 'sync.waiting' : 'sync.connecting', { count }),
    };
  }
  return { icon: CloudCheck, text: i18n.t('sync.upToDate') };
}

/** The sync state for a Today header. It opens the Sync screen. */
export function SyncStatusLine() {
  const navigation = useNavigation();
  const { icon, text, tone = 'textSoft' } = useSyncSummary();
  return (
    <Touchable onPress={() => navigation.navigate('Sync')} style={styles.line}>
      <Glyph icon={icon} tone={tone} size={SIZE.smallIcon} />
      <Typography variant="small" tone={tone}>
        {text}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tiny,
    minHeight: SIZE.target,
    maxWidth: '36%',
  },
});
