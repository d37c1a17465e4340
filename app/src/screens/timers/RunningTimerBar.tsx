import { TIMER_TYPES } from '@moonwren/core';
import { useBabyEvents } from '@hooks/useRecords';
import { RunningTimerRow } from './components/RunningTimerRow';

/** Every baby's running timers, above the tabs. */
export function RunningTimerBar() {
  const timers = useBabyEvents({ types: TIMER_TYPES, running: true });
  // Keyed by position from the bottom: a row that moves under a double tap inherits the press lock.
  return timers.map((timer, index) => (
    <RunningTimerRow key={timers.length - index} timer={timer} />
  ));
}
