import type { PumpSession } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { useTimerActions } from '@screens/timers/hooks/useTimerActions';
import { usePumpSessions } from './usePumpSessions';

/** The running session of the supply, which may be under a twin of `babyId`. */
export function usePumpTimer(babyId: string) {
  const { navigate } = useNavigation();
  const { startTimers } = useTimerActions();
  const timers = usePumpSessions(babyId, { running: true });
  const timer = timers.find((session) => session.babyId === babyId) ?? timers[0];

  const startTimer = (fields: Pick<PumpSession, 'side' | 'isPowerPump'>) =>
    startTimers([{ type: 'pump', babyId, ...fields }], { isTimerShown: true });

  /** Opens the timer's screen, first starting it on both sides unless it is running. */
  async function openRunningTimer() {
    if (timer !== undefined || (await startTimer({ side: 'both' }))) {
      navigate('PumpTimer', { babyId });
    }
  }

  return { timer, startTimer, openRunningTimer };
}
