import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { ActionButton, GlyphButton, Row, Screen } from '@components/ui';
import { RequireBaby } from '@screens/babies/RequireBaby';
import { StashList } from '@screens/stash/components/StashList';
import { useHasLargeText } from '@theme/WindowWidthContext';
import { PumpingOverview } from './components/PumpingOverview';
import { usePumpTimer } from './hooks/usePumpTimer';

function Pumping({ babyId }: { babyId: string }) {
  const { t } = useTranslation('pumping');
  const { navigate } = useNavigation();
  const { timer, openRunningTimer } = usePumpTimer(babyId);
  const hasLargeText = useHasLargeText();
  const accessory = (
    <Row gap="none" wrap={false}>
      <GlyphButton
        icon={ChartLine}
        label={t('trends.title')}
        onPress={() => navigate('PumpingTrends', { babyId })}
      />
      <GlyphButton
        icon={Bell}
        label={t('preferences.title')}
        onPress={() => navigate('PumpingPreferences')}
      />
    </Row>
  );
  const footer = (
    <Row align="stretch">
      <ActionButton
        main
        fill={hasLargeText}
        accent="pump"
        emphasis="tinted"
        label={t('addPast')}
        onPress={() => navigate('Entry', { babyId, type: 'pump' })}
      />
      <ActionButton
        main
        fill
        accent="pump"
        icon={timer ? Timer : Play}
        label={t(timer ? 'openTimer' : 'start')}
        onPress={openRunningTimer}
      />
    </Row>
  );
  return (
    <Screen title={t('title')} accessory={accessory} footer={footer} scrollable={false}>
      <StashList babyId={babyId} header={<PumpingOverview babyId={babyId} />} />
    </Screen>
  );
}

export function PumpingScreen() {
  const { t } = useTranslation('pumping');
  return (
    <RequireBaby kind="pushed" title={t('title')}>
      {(baby) => <Pumping babyId={baby.id} />}
    </RequireBaby>
  );
}
