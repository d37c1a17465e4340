import { getElapsedMs, WELLNESS_TIMER_TYPES } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TimerBarRow } from '@components/TimerBarRow';
import { useActivePregnancy } from '@screens/pregnancy/hooks/useActivePregnancy';
import { useEventActions } from './hooks/useEventActions';
import { usePregnancyEvents } from './hooks/usePregnancyEvents';
import { WELLNESS_STYLES } from './presentations';
import { TIMER_ROUTES } from './timerRoutes';

export function WellnessTimerBar() {
  const { t } = useTranslation('wellness');
  const navigation = useNavigation();
  const { stopTimer } = useEventActions();
  const timers = usePregnancyEvents(useActivePregnancy()?.id, {
    types: WELLNESS_TIMER_TYPES,
    running: true,
  });
  return timers.map((timer) => (
    <TimerBarRow
      key={timer.id}
      {...WELLNESS_STYLES[timer.type]}
      label={
        timer.type === 'kick_count'
          ? t('kicks.barLabel', { count: timer.kickCount })
          : t('type.contraction')
      }
      getDurationMs={(now) => getElapsedMs(timer.start, now)}
      onOpen={() =>
        navigation.navigate(TIMER_ROUTES[timer.type], { pregnancyId: timer.pregnancyId })
      }
      action={{
        label: t('timer.stop'),
        'aria-label': t(`timer.stopLabel.${timer.type}`),
        onPress: () => stopTimer(timer),
      }}
    />
  ));
}
