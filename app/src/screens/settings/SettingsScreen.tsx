import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncSummary } from '@components/SyncStatusLine';
import { ListPanel, ListRow, Screen } from '@components/ui';
import { useBabies } from '@hooks/useBabies';
import { useUser } from '@hooks/useUser';
import type { RouteProps } from '@navigation/types';
import { DisplayNameSheet } from './components/DisplayNameSheet';
import { DisplayPanel } from './components/DisplayPanel';
import { FeedReminderPanel } from './components/FeedReminderPanel';
import { SubscriptionRow } from './components/SubscriptionRow';
import { useSignOut } from './hooks/useSignOut';

export function SettingsScreen({ navigation: { navigate } }: RouteProps<'Settings'>) {
  const { t } = useTranslation('settings');
  const { displayName, email } = useUser();
  const hasBaby = useBabies().length > 0;
  const syncSummary = useSyncSummary();
  const confirmSignOut = useSignOut();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  return (
    <Screen title={t('title')}>
      <ListPanel>
        <ListRow
          icon={UserRound}
          title={t('name.label')}
          summary={displayName ?? t('name.notSet')}
          onPress={() => setIsNameSheetOpen(true)}
        />
        <SubscriptionRow />
      </ListPanel>
      <DisplayPanel />
      {hasBaby && <FeedReminderPanel />}
      <ListPanel>
        <ListRow
          icon={syncSummary.icon}
          title={t('sync.title')}
          summary={syncSummary.text}
          onPress={() => navigate('Sync')}
        />
        <ListRow
          icon={LogOut}
          title={t('signOut.action')}
          summary={email}
          onPress={confirmSignOut}
        />
        <ListRow
          icon={Trash}
          accent="danger"
          title={t('deleteAccount.title')}
          onPress={() => navigate('AccountDeletion')}
        />
      </ListPanel>
      {isNameSheetOpen && <DisplayNameSheet onClose={() => setIsNameSheetOpen(false)} />}
    </Screen>
  );
}
