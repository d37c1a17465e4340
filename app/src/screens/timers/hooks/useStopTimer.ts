import {
  createRecordId,
  isLongTimer,
  stopTimer,
  type BabyEvent,
  type Instant,
  type TimerEvent,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useSession } from '@hooks/useServices';
import { openEntry, rootNavigation } from '@navigation/rootNavigation';
import { useEntryMessage } from '@screens/entries/useEntryMessage';
import { getCurrentInstant } from '@store/clock';
import { requestConfirmation } from '@store/confirmationStore';
import type { ToastAction } from '@store/toastStore';
import { describeLongTimer } from '../describeTimer';
import { findRunningTimer, getRunningVersion } from '../runningTimers';
import { openRouteAfterStop } from '../timerNavigation';
import { getTimerPresentation } from '../timerPresentations';

interface StopOptions {
  /** Default: now. */
  end?: Instant;
  /** Closes the timer's screen; it runs before any following screen opens. */
  leaveScreen?(): void;
}

export function useStopTimer() {
  const { t } = useTranslation(['timers', 'common']);
  const { database } = useSession();
  const saveChanges = useSaveChanges();
  const getMessage = useEntryMessage();

  /** The "Woke up" action for feeds or diapers logged during a running sleep, which ends at their start. */
  function getWakeActions(...events: Pick<BabyEvent, 'babyId' | 'start'>[]): ToastAction[] {
    const stops = events.flatMap(({ babyId, start }) => {
      const sleep = findRunningTimer(database, babyId, 'sleep');
      return sleep && sleep.start <= start ? [{ sleep, end: start }] : [];
    });
    async function stopSleeps() {
      for (const { sleep, end } of stops) {
        await requestStop(sleep, { end });
      }
    }
    return stops.length > 0 ? [{ label: t('sleep.stop'), onPress: stopSleeps }] : [];
  }

  /** Stops `timer` without asking. A stopped timer never runs again, so Undo makes a new record. */
  function saveStop(timer: TimerEvent, end: Instant): Promise<boolean> {
    const event = stopTimer(timer, end);
    const opensForm = getTimerPresentation(event.type).getRouteAfterStop !== undefined;
    return saveChanges([{ collection: 'babyEvents', record: event }], {
      message: getMessage('saved', t(`${event.type}.entry`), event.babyId),
      actions: [
        ...(event.type === 'feed_breast' ? getWakeActions(event) : []),
        ...(opensForm ? [] : [{ label: t('common:edit'), onPress: () => openEntry(event.id) }]),
      ],
      undoChanges: [
        { collection: 'babyEvents', record: { ...event, deleted: true } },
        { collection: 'babyEvents', record: { ...timer, id: createRecordId() } },
      ],
    });
  }

  function confirmLength(
    timer: TimerEvent,
    event: TimerEvent,
    leaveScreen?: () => void,
  ): Promise<boolean> {
    const babyName = database.getRecord('babies', event.babyId)?.name;
    const { changeLabel, ...confirmation } = describeLongTimer(event, babyName);
    return requestConfirmation({
      ...confirmation,
      alternative: {
        label: changeLabel,
        onPress() {
          leaveScreen?.();
          rootNavigation.navigate('TimerEnd', { timer });
        },
      },
    });
  }

  /** Stops `timer`, first asking the user to confirm or correct a length of over 3 hours. */
  async function requestStop(
    timer: TimerEvent,
    { end = getCurrentInstant(), leaveScreen }: StopOptions = {},
  ): Promise<void> {
    const event = stopTimer(timer, end);
    if (isLongTimer(event) && !(await confirmLength(timer, event, leaveScreen))) {
      return;
    }
    // Another device may have changed or stopped the timer while the confirmation was open.
    const runningTimer = getRunningVersion(database, timer);
    if (runningTimer === undefined) {
      leaveScreen?.();
    } else if (await saveStop(runningTimer, end)) {
      leaveScreen?.();
      openRouteAfterStop(event);
    }
  }

  return { requestStop, saveStop, getWakeActions };
}
