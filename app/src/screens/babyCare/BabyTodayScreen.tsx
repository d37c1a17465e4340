import { isNewborn, TIMER_TYPES, toLocalInstant, type Baby } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { ActionButton, Panel, Row, Screen } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { RequireBaby } from '@screens/babies/RequireBaby';
import { DueMedicines } from '@screens/medications/DueMedicines';
import { MaternalWarnings } from '@screens/pregnancy/MaternalWarnings';
import { PostpartumCard } from '@screens/pregnancy/PostpartumCard';
import { PumpingTodayCard } from '@screens/pumping/PumpingTodayCard';
import { SharingNotices } from '@screens/sharing/SharingNotices';
import { DaySummary } from '@screens/timeline/components/DaySummary';
import { LongTimerPrompt } from '@screens/timers/components/LongTimerPrompt';
import { DiaperCard } from './components/DiaperCard';
import { FeedCard } from './components/FeedCard';
import { NewbornCard } from './components/NewbornCard';
import { SleepCard } from './components/SleepCard';
import { TodayHeader } from './components/TodayHeader';

function BabyToday({ baby }: { baby: Baby }) {
  const { t } = useTranslation(['babyCare', 'entries']);
  const { navigate } = useNavigation();
  const today = useCurrentDate();
  return (
    <Screen kind="tab" header={<TodayHeader baby={baby} />}>
      <MaternalWarnings />
      <SharingNotices />
      <DueMedicines>
        <FeedCard baby={baby} />
        <SleepCard baby={baby} />
        <DiaperCard baby={baby} />
      </DueMedicines>
      {TIMER_TYPES.map((type) => (
        <LongTimerPrompt key={type} baby={baby} type={type} />
      ))}
      {isNewborn(baby, toLocalInstant(today)) && <NewbornCard baby={baby} />}
      <PumpingTodayCard />
      <Panel title={t('today.title')}>
        <DaySummary babyId={baby.id} date={today} />
      </Panel>
      <PostpartumCard />
      <Row gap="medium" align="stretch">
        <ActionButton
          fill
          emphasis="neutral"
          icon={Scale}
          label={t('entries:category.growth')}
          onPress={() => navigate('Growth')}
        />
        <ActionButton
          fill
          emphasis="neutral"
          icon={HeartPulse}
          label={t('entries:category.health')}
          onPress={() => navigate('Health')}
        />
      </Row>
    </Screen>
  );
}

export function BabyTodayScreen() {
  return <RequireBaby>{(baby) => <BabyToday baby={baby} />}</RequireBaby>;
}
