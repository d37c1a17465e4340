import { HOUR_MS, type Baby } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '@navigation/types';
import { RequireBaby } from '@screens/babies/RequireBaby';
import { TimerScreen } from '@screens/timers/components/TimerScreen';
import { useRunningTimer } from '@screens/timers/hooks/useRunningTimer';
import { useTimerActions } from '@screens/timers/hooks/useTimerActions';

const FULL_RING_MS = 2 * HOUR_MS;

export function SleepScreen({ navigation, route }: RouteProps<'Sleep'>) {
  const { t } = useTranslation(['babyCare', 'timers']);
  const { babyId } = route.params;
  const sleep = useRunningTimer(babyId, 'sleep');
  const { startTimers } = useTimerActions();

  const renderTimer = ({ name }: Baby) => (
    <TimerScreen
      title={t('sleep.title', { name })}
      timer={sleep}
      accent="sleep"
      fullRingMs={FULL_RING_MS}
      caption={t(sleep ? 'sleep.asleep' : 'sleep.awake')}
      startAction={{
        label: t('sleep.start'),
        onPress: () => startTimers([{ type: 'sleep', babyId }], { isTimerShown: true }),
      }}
      stopLabel={t('timers:sleep.stop')}
      onEnterManually={() => navigation.replace('Entry', { babyId, type: 'sleep' })}
    />
  );
  return (
    <RequireBaby babyId={babyId} kind="modal" title={t('timers:sleep.entry')}>
      {renderTimer}
    </RequireBaby>
  );
}
