import {
  addMilliseconds,
  getActiveMs,
  isLongTimer,
  isTimerEvent,
  isTimerPaused,
  stopTimer,
  type TimerEvent,
} from '@moonwren/core';
import { formatClockTime } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';
import { createRouteData } from '@navigation/notificationRoute';
import { describeTimerState } from '@screens/timers/describeTimer';
import { getTimerPresentation } from '@screens/timers/timerPresentations';
import { getUnconfirmedStopKey, type UnconfirmedStop } from '@screens/timers/unconfirmedStops';
import { getCurrentInstant } from '@store/clock';
import type { LocalDatabase } from '@sync/types';
import type { NotificationActions, NotificationPlanner } from '../types';

const STOP_ACTION_ID = 'stopTimer';

const t = i18n.getFixedT(null, 'timers');

function listRunningTimers(database: LocalDatabase): TimerEvent[] {
  return database.queryRecords('babyEvents', { running: true }).filter(isTimerEvent);
}

export const planTimerNotifications: NotificationPlanner = ({ database }, now) => {
  const babies = database.queryRecords('babies');
  return listRunningTimers(database).flatMap((timer) => {
    const baby = babies.find(({ id }) => id === timer.babyId);
    if (baby === undefined) {
      return [];
    }
    const { name, params } = getTimerPresentation(timer.type).getRoute(timer);
    return {
      kind: 'timer',
      id: `timer/${timer.id}`,
      title: joinDetails(babies.length > 1 && baby.name, t(`${timer.type}.activity`)),
      body: joinDetails(
        describeTimerState(timer),
        t('since', { time: formatClockTime(timer.start) }),
      ),
      ...(!isTimerPaused(timer) && { clockStart: addMilliseconds(now, -getActiveMs(timer, now)) }),
      data: { ...createRouteData(name, params, baby.id), eventId: timer.id },
      actions: [{ id: STOP_ACTION_ID, title: t('notificationStop') }],
    };
  });
};

export const TIMER_NOTIFICATION_ACTIONS: NotificationActions = {
  async [STOP_ACTION_ID]({ database, devicePreferences }, { eventId }) {
    const timer = listRunningTimers(database).find(({ id }) => id === eventId);
    if (timer !== undefined) {
      const record = stopTimer(timer, getCurrentInstant());
      if (isLongTimer(record)) {
        const stop: UnconfirmedStop = { eventId: record.id, end: record.end };
        devicePreferences
          .getState()
          .setValue(getUnconfirmedStopKey(record.babyId, record.type), stop);
      }
      await database.saveChanges([{ collection: 'babyEvents', record }]);
    }
  },
};
