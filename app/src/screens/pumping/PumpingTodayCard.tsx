import {
  getActiveMs,
  getPumpReminderTime,
  getTrendStartDate,
  isDayVolumeKnown,
  sumPumpedVolumes,
  sumRemainingMl,
  toLocalInstant,
  type PumpSession,
  type StashSummary,
} from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import Beaker from 'lucide-react-native/icons/beaker';
import { useTranslation } from 'react-i18next';
import { Stopwatch } from '@components/Stopwatch';
import { ActionButton, Row } from '@components/ui';
import { useSelectedBaby } from '@hooks/useBabies';
import { useCurrentDate, useNow } from '@hooks/useNow';
import { useUser } from '@hooks/useUser';
import { formatTimeSince } from '@i18n/formatDuration';
import { formatQuantity } from '@i18n/formatQuantity';
import { formatClockTime } from '@i18n/formatTime';
import { joinDetails } from '@i18n/joinDetails';
import { CareCard } from '@screens/babyCare/components/CareCard';
import { ExpiryNotice } from '@screens/stash/components/StashNotices';
import { formatStashTotal } from '@screens/stash/formatStash';
import { useStashSummary } from '@screens/stash/hooks/useStash';
import { describeTimerState } from '@screens/timers/describeTimer';
import { GoalProgress } from './components/GoalProgress';
import { usePumpDays, usePumpSessions } from './hooks/usePumpSessions';
import { usePumpTimer } from './hooks/usePumpTimer';

/** The card goes away this many days after the user's last session. */
const ACTIVE_DAY_COUNT = 30;

interface PumpingCardProps {
  babyId: string;
  lastSession: PumpSession;
  stash: StashSummary | undefined;
}

function PumpingCard({ babyId, lastSession, stash }: PumpingCardProps) {
  const { t } = useTranslation('pumping');
  const { navigate } = useNavigation();
  const { units, pumping } = useUser();
  const now = useNow();
  const { timer, openRunningTimer } = usePumpTimer(babyId);
  const todaySessions = usePumpDays(babyId, 1).flatMap(({ events }) => events);
  const todayMl = sumPumpedVolumes(todaySessions).totalMl;
  const dueAt = getPumpReminderTime(lastSession.start, pumping);
  const dueDetail =
    dueAt && (dueAt > now ? t('card.next', { time: formatClockTime(dueAt) }) : t('card.due'));
  const todayDetail = isDayVolumeKnown(todaySessions)
    ? t('card.today', { amount: formatQuantity('volume', todayMl, units) })
    : t('noAmount');
  const stashMl = sumRemainingMl(stash?.usable ?? []);
  const openPumping = () => navigate('Pumping');
  return (
    <CareCard
      icon={Beaker}
      accent="pump"
      label={t(timer ? 'title' : 'card.last')}
      value={
        timer ? (
          <Stopwatch variant="figure" getDurationMs={(instant) => getActiveMs(timer, instant)} />
        ) : (
          formatTimeSince(lastSession.start, now)
        )
      }
      details={[todayDetail, timer ? describeTimerState(timer) : dueDetail]}
      onOpen={openPumping}>
      <GoalProgress todayMl={todayMl} />
      <Row align="stretch">
        <ActionButton
          fill
          accent="pump"
          label={t(timer ? 'openTimer' : 'start')}
          onPress={openRunningTimer}
        />
        <ActionButton
          fill
          accent="pump"
          label={joinDetails(t('card.stash'), stashMl > 0 && formatStashTotal(stashMl, units))}
          onPress={openPumping}
        />
      </Row>
    </CareCard>
  );
}

/** The card is for the user who pumps. The expiry warning is for everyone who gives bottles. */
export function PumpingTodayCard() {
  const { navigate } = useNavigation();
  const { id: userId, pumping } = useUser();
  const babyId = useSelectedBaby().baby?.id ?? '';
  const from = toLocalInstant(getTrendStartDate(useCurrentDate(), ACTIVE_DAY_COUNT));
  const sessions = usePumpSessions(babyId, { from });
  const stash = useStashSummary(babyId);
  const [lastSession] = sessions;
  const hasPreferences = (pumping?.reminderMinutes ?? pumping?.dailyGoalMl) !== undefined;
  const isPumpingUser = hasPreferences || sessions.some(({ authorId }) => authorId === userId);
  return (
    <>
      {lastSession && isPumpingUser && (
        <PumpingCard babyId={babyId} lastSession={lastSession} stash={stash} />
      )}
      {stash && <ExpiryNotice expiring={stash.expiring} onOpen={() => navigate('Pumping')} />}
    </>
  );
}
