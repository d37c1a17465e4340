import {
  addMilliseconds,
  getActiveMs,
  MINUTE_MS,
  stopTimer,
  type TimerEvent,
} from '@moonwren/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, InstantField, useRecordForm } from '@components/form';
import { Chip, ChipRow, FieldFrame, Typography } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useSession } from '@hooks/useServices';
import { formatDuration } from '@i18n/formatDuration';
import { formatDayAndTime } from '@i18n/formatTime';
import type { RouteProps } from '@navigation/types';
import { getEventPresentation } from '@screens/entries/presentations';
import { useStopTimer } from './hooks/useStopTimer';
import { getRunningVersion } from './runningTimers';
import { openRouteAfterStop } from './timerNavigation';

const SHORTCUT_MINUTES = [15, 30, 60];
const SLEEP_LENGTH_MINUTES = [30, 60, 90, 120];
const FEED_LENGTH_MINUTES = [10, 15, 20, 30];

/** Stops a timer that was left running at the time when it really ended. */
export function TimerEndScreen({ navigation, route }: RouteProps<'TimerEnd'>) {
  const { t } = useTranslation(['timers', 'entries']);
  const { timer } = route.params;
  const now = useNow();
  const { database } = useSession();
  const { saveStop } = useStopTimer();
  const form = useRecordForm<TimerEvent>('babyEvents', { ...timer, end: timer.end ?? now });
  const end = useWatch({ control: form.control, name: 'end' }) ?? now;
  const event = stopTimer(timer, end);
  const accent = getEventPresentation(timer.type).category;
  const lengthMinutes = timer.type === 'sleep' ? SLEEP_LENGTH_MINUTES : FEED_LENGTH_MINUTES;

  function saveEnd() {
    // Another device may have edited or stopped the timer since this screen opened.
    const storedTimer = database.getRecord('babyEvents', timer.id);
    return saveStop(
      getRunningVersion(database, timer) ?? { ...timer, note: (storedTimer ?? timer).note },
      end,
    );
  }

  function renderLengthChip(minutes: number) {
    const chipEnd = addMilliseconds(timer.start, minutes * MINUTE_MS);
    return (
      <Chip
        key={minutes}
        role="radio"
        label={formatDuration(minutes * MINUTE_MS)}
        accent={accent}
        isSelected={end === chipEnd}
        onPress={() => form.setValue('end', chipEnd, { shouldDirty: true, shouldValidate: true })}
      />
    );
  }

  return (
    <FormScreen
      kind="modal"
      title={t('changeEnd.title')}
      subtitle={t('changeEnd.started', { time: formatDayAndTime(timer.start, now) })}
      accent={accent}
      form={form}
      onSubmit={saveEnd}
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
      <FieldFrame label={t('changeEnd.length')}>
        <ChipRow role="radiogroup" label={t('changeEnd.length')}>
          {lengthMinutes.map(renderLengthChip)}
        </ChipRow>
      </FieldFrame>
      <Typography variant="hero" tone={accent} align="center">
        {t('duration', { duration: formatDuration(getActiveMs(event)) })}
      </Typography>
    </FormScreen>
  );
}
