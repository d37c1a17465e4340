import {
  addMilliseconds,
  clearReviewFlag,
  getActiveMs,
  HOUR_MS,
  MINUTE_MS,
  type BabyEventOf,
} from '@moonwren/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useValidatedForm, validateDraft } from '@components/form';
import { Notice } from '@components/ui';
import { formatDuration } from '@i18n/formatDuration';
import { formatDayAndTime } from '@i18n/formatTime';
import { EventFormScreen } from '@screens/entries/EventFormScreen';
import type { EventFormProps } from '@screens/entries/types';
import { useInitialEvent } from '@screens/entries/useEventForm';
import { TimerRedirect } from '@screens/timers/components/TimerRedirect';
import { getCurrentInstant } from '@store/clock';
import { requestConfirmation } from '@store/confirmationStore';
import { EventTimeFields } from './EventTimeFields';

const DEFAULT_SLEEP_MS = 30 * MINUTE_MS;
/** A longer sleep is usually a wrong date, or AM in place of PM. */
const MAX_PLAUSIBLE_SLEEP_MS = 14 * HOUR_MS;

function FinishedSleepForm(props: EventFormProps<'sleep'>) {
  const { t } = useTranslation(['babyCare', 'timers']);
  const now = getCurrentInstant();
  const initialSleep = useInitialEvent('sleep', props, {
    start: addMilliseconds(now, -DEFAULT_SLEEP_MS),
    end: now,
  });
  const form = useValidatedForm<BabyEventOf<'sleep'>>(initialSleep, (sleep) =>
    validateDraft('babyEvents', clearReviewFlag(sleep)),
  );
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });
  async function confirmSave(sleep: BabyEventOf<'sleep'>) {
    const durationMs = getActiveMs(sleep);
    const duration = formatDuration(durationMs);
    return (
      durationMs <= Math.max(MAX_PLAUSIBLE_SLEEP_MS, getActiveMs(initialSleep)) ||
      requestConfirmation({
        title: t('timers:longTimer.title', { duration }),
        message: t('sleep.interval', {
          start: formatDayAndTime(sleep.start, now),
          end: formatDayAndTime(sleep.end ?? now, now),
        }),
        confirmLabel: t('timers:longTimer.confirm', { duration }),
        cancelLabel: t('sleep.changeTimes'),
      })
    );
  }

  return (
    <EventFormScreen
      title={t('timers:sleep.entry')}
      subtitle={t('timers:duration', { duration: formatDuration(getActiveMs({ start, end })) })}
      accent="sleep"
      form={form}
      event={props.event}
      confirmSave={confirmSave}>
      {props.event?.needsReview && <Notice accent="warning" message={t('needsReview')} />}
      <EventTimeFields control={form.control} />
    </EventFormScreen>
  );
}

export function SleepForm(props: EventFormProps<'sleep'>) {
  return (
    <TimerRedirect event={props.event}>
      <FinishedSleepForm {...props} />
    </TimerRedirect>
  );
}
