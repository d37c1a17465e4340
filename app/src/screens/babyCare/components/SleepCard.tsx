import { findTwins, type Baby } from '@moonwren/core';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { ActionButton, Row } from '@components/ui';
import { useBabies } from '@hooks/useBabies';
import { useRunningTimer } from '@screens/timers/hooks/useRunningTimer';
import { useTimerActions } from '@screens/timers/hooks/useTimerActions';
import { useIdleTwins } from '../hooks/useIdleTwins';
import { useSleepStatus } from '../hooks/useSleepStatus';
import { CareCard } from './CareCard';

export function SleepCard({ baby }: { baby: Baby }) {
  const { t } = useTranslation(['babyCare', 'timers']);
  const sleep = useRunningTimer(baby.id, 'sleep');
  const status = useSleepStatus(baby.id, sleep);
  const twins = findTwins(baby, useBabies());
  const awakeTwins = useIdleTwins(baby, 'sleep');
  const { startTimers, requestStop } = useTimerActions();

  const startSleeps = (babies: readonly Baby[]) =>
    startTimers(babies.map(({ id }) => ({ type: 'sleep', babyId: id })));

  // With twins the second button stays mounted, so a double tap never lands on "Woke up".
  const secondButton = sleep
    ? { label: t('sleep.openTimer'), onPress: status.onOpen }
    : {
        label: t(twins.length > 1 ? 'sleep.startAll' : 'sleep.startBoth'),
        disabled: awakeTwins.length === 0,
        onPress: () => startSleeps([baby, ...awakeTwins]),
      };

  return (
    <CareCard icon={Moon} accent="sleep" {...status}>
      <Row align="stretch">
        <ActionButton
          fill
          accent="sleep"
          emphasis={sleep ? 'filled' : 'tinted'}
          label={t(sleep ? 'timers:sleep.stop' : 'sleep.start')}
          onPress={() => (sleep ? requestStop(sleep) : startSleeps([baby]))}
        />
        {twins.length > 0 && <ActionButton fill accent="sleep" {...secondButton} />}
      </Row>
    </CareCard>
  );
}
