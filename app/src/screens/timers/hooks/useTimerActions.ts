import { createTimer, type Instant, type TimerEvent, type TimerFields } from '@moonwren/core';
import { noop } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { usePlatform, useSession } from '@hooks/useServices';
import { useEntryMessage } from '@screens/entries/useEntryMessage';
import { getCurrentInstant } from '@store/clock';
import { requestPermissionOnce } from '@store/permissionStore';
import { clearToast } from '@store/toastStore';
import { findRunningTimer, getRunningVersion } from '../runningTimers';
import { openTimer } from '../timerNavigation';
import { useStopTimer } from './useStopTimer';

/** What a user can do with a timer of any type, each as one saved action. */
export function useTimerActions() {
  const { t } = useTranslation(['timers', 'common']);
  const { database } = useSession();
  const { notifications } = usePlatform();
  const saveChanges = useSaveChanges();
  const getMessage = useEntryMessage();
  const { requestStop, getWakeActions } = useStopTimer();

  function getStartMessage(type: TimerEvent['type'], timers: readonly TimerEvent[]): string {
    const babies = database.queryRecords('babies');
    const names = timers.map(({ babyId }) => babies.find(({ id }) => id === babyId)?.name);
    return t(babies.length > 1 ? 'startedForBaby' : 'started', {
      entry: t(`${type}.entry`),
      names: names.join(t('nameSeparator')),
    });
  }

  /**
   * Starts timers of one type, skipping a baby who has one running. With `isTimerShown`, the
   * timer's screen confirms the start, so a toast appears only to offer "Woke up".
   */
  async function startTimers(
    fieldsList: readonly TimerFields[],
    { isTimerShown = false } = {},
  ): Promise<boolean> {
    const now = getCurrentInstant();
    const timers = fieldsList
      .filter(({ babyId, type }) => findRunningTimer(database, babyId, type) === undefined)
      .map((fields) => createTimer(fields, now));
    const [firstTimer] = timers;
    if (firstTimer === undefined) {
      return true;
    }
    const actions = [
      ...(firstTimer.type === 'feed_breast' ? getWakeActions(...timers) : []),
      ...(isTimerShown ? [] : [{ label: t('common:edit'), onPress: () => openTimer(firstTimer) }]),
    ];
    // The previous action's Undo would otherwise appear to undo this start.
    clearToast();
    const isSaved = await saveChanges(
      timers.map((record) => ({ collection: 'babyEvents', record })),
      actions.length > 0
        ? { message: getStartMessage(firstTimer.type, timers), actions }
        : undefined,
    );
    if (isSaved) {
      // The timer runs whatever the answer; a denial hides only its notification.
      requestPermissionOnce(notifications).catch(noop);
    }
    return isSaved;
  }

  /** Saves `update` of the stored version of `timer`, unless that has stopped. */
  async function updateTimer<Timer extends TimerEvent>(
    timer: Timer,
    update: (runningTimer: Timer, now: Instant) => Timer,
  ): Promise<void> {
    const runningTimer = getRunningVersion(database, timer);
    if (runningTimer !== undefined) {
      const record = update(runningTimer, getCurrentInstant());
      await saveChanges([{ collection: 'babyEvents', record }]);
    }
  }

  function discardTimer(timer: TimerEvent): Promise<boolean> {
    return saveChanges([{ collection: 'babyEvents', record: { ...timer, deleted: true } }], {
      message: getMessage('deleted', t(`${timer.type}.entry`), timer.babyId),
    });
  }

  return { startTimers, updateTimer, requestStop, discardTimer };
}
