import {
  createSessionContainers,
  getActiveMs,
  getPumpedMl,
  reconcileSessionContainers,
  type PumpSession,
} from '@moonwren/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';
import { formatDuration } from '@i18n/formatDuration';
import { EventTimeFields } from '@screens/babyCare/forms/EventTimeFields';
import { EventFormScreen } from '@screens/entries/EventFormScreen';
import type { EventFormProps } from '@screens/entries/types';
import { createBottleParams } from '@screens/stash/bottleParams';
import { useStashSnapshot } from '@screens/stash/hooks/useStash';
import { toStashChanges } from '@screens/stash/stashChanges';
import { TimerRedirect } from '@screens/timers/components/TimerRedirect';
import { SessionContainers } from './components/SessionContainers';
import { StorageFields } from './components/StorageFields';
import { VolumeFields } from './components/VolumeFields';
import { getKeptSegments, usePumpForm } from './hooks/usePumpForm';
import { usePumpTimer } from './hooks/usePumpTimer';

function FinishedPumpForm(props: EventFormProps<'pump'>) {
  const { t } = useTranslation(['pumping', 'timers', 'babyCare']);
  const navigation = useNavigation();
  const { event } = props;
  const { form, lastSession } = usePumpForm(props);
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });
  const activeMs = getActiveMs({ start, end, segments: getKeptSegments(event, { start, end }) });
  const { index } = useStashSnapshot();
  const storedStates = index.listSessionStates(event?.id ?? '');
  const isMeasured = event !== undefined && getPumpedMl(event) !== undefined;

  // Undoing the stop replaces the session with a running timer that has the same start.
  const { timer } = usePumpTimer(props.baby.id);
  const isResumed = event !== undefined && timer?.start === event.start;
  useEffect(() => {
    if (isResumed) {
      navigation.dispatch(StackActions.replace('PumpTimer', { babyId: props.baby.id }));
    }
  }, [isResumed, navigation, props.baby.id]);

  function getRelatedChanges(session: PumpSession) {
    const { destination, splitMl } = form.getValues();
    return toStashChanges(
      event && (storedStates.length > 0 || session.deleted)
        ? reconcileSessionContainers(event, session, storedStates)
        : createSessionContainers(
            session,
            { destination: destination ?? undefined, splitMl },
            (containerId) => index.listContainerEvents(containerId).length > 0,
          ),
    );
  }

  function leaveForm(session: PumpSession) {
    if (form.getValues('destination') === 'feed') {
      const params = createBottleParams(session.babyId, getPumpedMl(session) ?? 0, []);
      navigation.dispatch(StackActions.replace('Entry', params));
    } else {
      navigation.goBack();
    }
  }

  return (
    <EventFormScreen
      title={t('title')}
      subtitle={t('timers:duration', { duration: formatDuration(activeMs) })}
      accent="pump"
      form={form}
      event={event}
      canChangeBaby={false}
      getRelatedChanges={getRelatedChanges}
      onSubmitted={leaveForm}>
      {event?.needsReview && <Notice accent="warning" message={t('babyCare:needsReview')} />}
      <VolumeFields form={form} lastSession={isMeasured ? undefined : lastSession} />
      {storedStates.length > 0 ? (
        <SessionContainers states={storedStates} />
      ) : (
        <StorageFields form={form} />
      )}
      <EventTimeFields control={form.control} />
    </EventFormScreen>
  );
}

export function PumpForm(props: EventFormProps<'pump'>) {
  return (
    <TimerRedirect event={props.event}>
      <FinishedPumpForm {...props} />
    </TimerRedirect>
  );
}
