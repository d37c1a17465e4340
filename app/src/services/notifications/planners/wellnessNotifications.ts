import {
  addDays,
  addMilliseconds,
  findActivePregnancy,
  isWellnessTimer,
  KICK_COUNT_TIMEOUT_MS,
  toLocalDate,
  toLocalInstant,
  type Instant,
  type WellnessTimer,
} from '@moonwren/core';
import { compact, range } from 'es-toolkit';
import { formatClockTime } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { createRouteData } from '@navigation/notificationRoute';
import type { LocalNotification } from '@platform/notifications';
import { TIMER_ROUTES } from '@screens/wellness/timerRoutes';
import { readUser } from '../../currentUser';
import type { UserSession } from '../../types';
import type { NotificationPlanner } from '../types';

const t = i18n.getFixedT(null, 'wellness');

/** The reminder continues for this long while the app stays closed. */
const PLANNED_DAY_COUNT = 7;

function planVitaminReminders(
  session: UserSession,
  pregnancyId: string,
  now: Instant,
): LocalNotification[] {
  const clockTime = readUser(session).wellness?.vitaminReminderTime;
  if (clockTime === undefined) {
    return [];
  }
  const today = toLocalDate(now);
  const takenDates = session.database
    .queryRecords('pregnancyEvents', { types: ['vitamin'], from: toLocalInstant(today) })
    .map(({ start }) => toLocalDate(start));
  return range(PLANNED_DAY_COUNT)
    .map((dayOffset) => addDays(today, dayOffset))
    .filter((date) => !takenDates.includes(date))
    .map((date) => ({
      kind: 'reminder',
      id: `vitamin/${date}`,
      title: t('notification.vitamin.title'),
      body: t('notification.vitamin.body'),
      triggerAt: toLocalInstant(date, clockTime),
      data: createRouteData('WellnessTracker', { pregnancyId, type: 'vitamin' }),
    }));
}

function planTimerNotifications({
  id,
  type,
  start,
  pregnancyId,
}: WellnessTimer): LocalNotification[] {
  const data = createRouteData(TIMER_ROUTES[type], { pregnancyId });
  return compact<LocalNotification | false>([
    {
      kind: 'timer',
      id: `wellnessTimer/${id}`,
      title: t('notification.timer.title'),
      body: t('notification.timer.body', { time: formatClockTime(start) }),
      clockStart: start,
      data,
    },
    // A count that is still running then has too few movements, and the app may be closed.
    type === 'kick_count' && {
      kind: 'reminder',
      id: `kickCountTimeout/${id}`,
      title: t('notification.kickCountTimeout.title'),
      body: t('notification.kickCountTimeout.body'),
      triggerAt: addMilliseconds(start, KICK_COUNT_TIMEOUT_MS),
      data,
    },
  ]);
}

function planRunningTimers({ database }: UserSession, pregnancyId: string): LocalNotification[] {
  return database
    .queryRecords('pregnancyEvents', { running: true })
    .filter(isWellnessTimer)
    .filter((timer) => timer.pregnancyId === pregnancyId)
    .flatMap(planTimerNotifications);
}

/** These show on the lock screen, so no text refers to a pregnancy. */
export const planWellnessNotifications: NotificationPlanner = (session, now) => {
  const pregnancy = findActivePregnancy(session.database.queryRecords('pregnancies'));
  return pregnancy === undefined
    ? []
    : [
        ...planVitaminReminders(session, pregnancy.id, now),
        ...planRunningTimers(session, pregnancy.id),
      ];
};
