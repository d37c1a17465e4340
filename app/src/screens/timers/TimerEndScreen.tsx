import { getActiveMs, stopTimer, type TimerEvent } from '@moonwren/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, InstantField, useRecordForm } from '@components/form';
import { Typography } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useSession } from '@hooks/useServices';
import { formatDuration } from '@i18n/formatDuration';
import { formatDayAndTime } from '@i18n/formatTime';
import type { RouteProps } from '@navigation/types';
import { useStopTimer } from './hooks/useStopTimer';
import { getRunningVersion } from './runningTimers';
import { openRouteAfterStop } from './timerNavigation';

const SHORTCUT_MINUTES = [15, 30, 60];

/** Stops a timer that was left running at the time when it really ended. */
export function TimerEndScreen({ navigation, route }: RouteProps<'TimerEnd'>) {
  const { t } = useTranslation(['timers', 'entries']);
  const { timer } = route.params;
  const now = useNow();
  const { database } = useSession();
  const { saveStop } = useStopTimer();
  const form = useRecordForm<TimerEvent>('babyEvents', { ...timer, end: now });
  const end = useWatch({ control: form.control, name: 'end' }) ?? now;
  const event = stopTimer(timer, end);

  return (
    <FormScreen
      kind="modal"
      title={t('changeEnd.title')}
      subtitle={t('changeEnd.started', { time: formatDayAndTime(timer.start, now) })}
      form={form}
      onSubmit={() => saveStop(getRunningVersion(database, timer) ?? timer, end)}
      onSubmitted={() => {
        navigation.goBack();
        openRouteAfterStop(event);
      }}>
      <InstantField
        control={form.control}
        name="end"
        label={t('entries:end')}
        notBefore={timer.start}
        shortcutMinutes={SHORTCUT_MINUTES}
      />
      <Typography variant="figure">
        {t('duration', { duration: formatDuration(getActiveMs(event)) })}
      </Typography>
    </FormScreen>
  );
}
