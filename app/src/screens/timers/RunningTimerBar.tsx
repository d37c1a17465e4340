import { TIMER_TYPES } from '@moonwren/core';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useBabyEvents } from '@hooks/useRecords';
import { RunningTimerRow } from './components/RunningTimerRow';

/** Twins can have five timers running; rows beyond this share of the window scroll. */
const MAX_HEIGHT_FRACTION = 0.28;

/** Every baby's running timers, above the tabs. */
export function RunningTimerBar() {
  const timers = useBabyEvents({ types: TIMER_TYPES, running: true });
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  // Rows move when the count changes, so they remount locked and ignore the rest of a double tap.
  return (
    <ScrollView alwaysBounceVertical={false} style={{ maxHeight }}>
      {timers.map((timer) => (
        <RunningTimerRow key={`${timers.length}/${timer.id}`} timer={timer} />
      ))}
    </ScrollView>
  );
}
