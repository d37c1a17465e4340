import { getActiveMs, isTimerPaused, type TimerEvent } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { TimerBarRow } from '@components/TimerBarRow';
import { useBabies } from '@hooks/useBabies';
import { joinDetails } from '@i18n/joinDetails';
import { getEventPresentation } from '@screens/entries/presentations';
import { useStopTimer } from '../hooks/useStopTimer';
import { openTimer } from '../timerNavigation';

export function RunningTimerRow({ timer }: { timer: TimerEvent }) {
  const { t } = useTranslation('timers');
  const babies = useBabies();
  const { requestStop } = useStopTimer();
  const name = babies.find(({ id }) => id === timer.babyId)?.name;
  if (name === undefined) {
    return null;
  }
  const { icon, category } = getEventPresentation(timer.type);
  const stop = t(`${timer.type}.stop`);
  return (
    <TimerBarRow
      icon={icon}
      accent={category}
      label={joinDetails(
        babies.length > 1 && name,
        t(isTimerPaused(timer) ? 'paused' : `${timer.type}.activity`),
      )}
      getDurationMs={(now) => getActiveMs(timer, now)}
      onOpen={() => openTimer(timer)}
      action={{
        label: stop,
        startsLocked: true,
        'aria-label': t('stopOf', { stop, name, entry: t(`${timer.type}.entry`).toLowerCase() }),
        onPress: () => requestStop(timer),
      }}
    />
  );
}
