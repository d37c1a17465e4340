import {
  BREAST_SIDE_MINUTES_RANGE,
  BREAST_SIDES,
  getActiveMs,
  MINUTE_MS,
  roundTo,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { InstantField, NumberField, SegmentedField } from '@components/form';
import { Notice } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatDuration } from '@i18n/formatDuration';
import { formatClockRange } from '@i18n/formatTime';
import { joinDetails } from '@i18n/joinDetails';
import { EventFormScreen } from '@screens/entries/EventFormScreen';
import type { EventFormProps } from '@screens/entries/types';
import { TimerRedirect } from '@screens/timers/components/TimerRedirect';
import { useStopTimer } from '@screens/timers/hooks/useStopTimer';
import { useBreastFeedForm } from '../hooks/useBreastFeedForm';

const MINUTES_CONVERSION = {
  toDisplay: (durationMs: number) => roundTo(durationMs / MINUTE_MS, 1),
  fromDisplay: (minutes: number) => Math.round(minutes * MINUTE_MS),
};

function FinishedBreastFeedForm(props: EventFormProps<'feed_breast'>) {
  const { t } = useTranslation(['babyCare', 'timers', 'entries']);
  const now = useNow();
  const { getWakeActions } = useStopTimer();
  const { form, hasBothSides, preview } = useBreastFeedForm(props);
  const { control } = form;
  const times =
    preview?.end &&
    joinDetails(
      formatClockRange(preview.start, preview.end),
      t('timers:duration', { duration: formatDuration(getActiveMs(preview)) }),
    );
  return (
    <EventFormScreen
      title={t('timers:feed_breast.entry')}
      subtitle={times ?? t('breastFeed.minutesHint')}
      accent="feed"
      form={form}
      event={props.event}
      getToastActions={getWakeActions}>
      {props.event?.needsReview && <Notice accent="warning" message={t('needsReview')} />}
      {BREAST_SIDES.map((side) => (
        <NumberField
          key={side}
          control={control}
          name={`sideMs.${side}`}
          label={t(`timers:activeSide.${side}`)}
          suffix={t('breastFeed.minutesSuffix')}
          errorMessages={{ duration_required: t('breastFeed.durationRequired') }}
          range={BREAST_SIDE_MINUTES_RANGE}
          conversion={MINUTES_CONVERSION}
          step={1}
          accent="feed"
        />
      ))}
      {hasBothSides && (
        <SegmentedField
          control={control}
          name="side"
          label={t('breastFeed.lastSide')}
          options={BREAST_SIDES.map((value) => ({ value, label: t(`timers:side.${value}`) }))}
        />
      )}
      <InstantField
        control={control}
        name="start"
        label={t('entries:start')}
        notAfter={now}
        errorMessages={{ in_future: t('breastFeed.endsInFuture') }}
      />
    </EventFormScreen>
  );
}

export function BreastFeedForm(props: EventFormProps<'feed_breast'>) {
  return (
    <TimerRedirect event={props.event}>
      <FinishedBreastFeedForm {...props} />
    </TimerRedirect>
  );
}
