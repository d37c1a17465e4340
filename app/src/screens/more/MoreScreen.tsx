import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { ListPanel, ListRow, Screen } from '@components/ui';
import { useSelectedBaby } from '@hooks/useBabies';
import { useHasPremium, useRunWithPremium } from '@hooks/usePremium';
import { useRecords } from '@hooks/useRecords';
import { useUser } from '@hooks/useUser';
import { joinDetails } from '@i18n/joinDetails';
import { BabyLinks } from './components/BabyLinks';
import { ModeSwitcher } from './components/ModeSwitcher';

export function MoreScreen() {
  const { t } = useTranslation(['more', 'common']);
  const { navigate } = useNavigation();
  const { displayName, email } = useUser();
  const { baby } = useSelectedBaby();
  const runWithPremium = useRunWithPremium();
  const premiumLabel = useHasPremium() ? undefined : t('premium');
  const hasPastPregnancy = useRecords('pregnancies').some(({ status }) => status !== 'active');
  const hasChats = useRecords('chatThreads').length > 0;
  const openChats = () => navigate('ChatThreads');
  return (
    <Screen kind="tab" title={t('common:tabs.More')} subtitle={joinDetails(displayName, email)}>
      <ModeSwitcher />
      {baby && <BabyLinks baby={baby} />}
      <ListPanel>
        <ListRow
          icon={Sparkles}
          accent="sleep"
          title={t('askAi')}
          value={premiumLabel}
          // Existing chats can be read and deleted after premium lapses.
          onPress={hasChats ? openChats : () => runWithPremium(openChats)}
        />
        <ListRow
          icon={Share}
          accent="sleep"
          title={t('export')}
          value={premiumLabel}
          onPress={() => runWithPremium(() => navigate('Export'))}
        />
        <ListRow
          icon={Download}
          accent="sleep"
          title={t('import')}
          onPress={() => navigate('Import')}
        />
        {hasPastPregnancy && (
          <ListRow
            icon={Archive}
            accent="sleep"
            title={t('pastPregnancies')}
            onPress={() => navigate('PastPregnancies')}
          />
        )}
      </ListPanel>
      <ListPanel>
        <ListRow icon={Settings} title={t('settings')} onPress={() => navigate('Settings')} />
        <ListRow icon={Ticket} title={t('join')} onPress={() => navigate('AcceptInvite')} />
        <ListRow icon={Info} title={t('about.title')} onPress={() => navigate('About')} />
      </ListPanel>
    </Screen>
  );
}
