import {
  getPumpReminderTime,
  getSupplyBabyIds,
  listPhaseChanges,
  type PumpSession,
} from '@moonwren/core';
import { formatDuration } from '@i18n/formatDuration';
import { formatClockTime } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { createRouteData } from '@navigation/notificationRoute';
import type { LocalDatabase, RecordQuery } from '@sync/types';
import { readUser } from '../../currentUser';
import type { NotificationPlanner } from '../types';

const t = i18n.getFixedT(null, 'pumping');

const RECENT_SESSION_COUNT = 50;

function listSessions(database: LocalDatabase, query: RecordQuery): PumpSession[] {
  return database
    .queryRecords('babyEvents', { ...query, types: ['pump'] })
    .filter((event) => event.type === 'pump');
}

/** Only the user who started the session is guided through it. */
const planPhaseChanges: NotificationPlanner = ({ database, userId }, now) =>
  listSessions(database, { running: true })
    .filter(({ isPowerPump, authorId }) => isPowerPump && authorId === userId)
    .flatMap((timer) =>
      listPhaseChanges(timer, now).map(({ phase, startsAt }) => ({
        kind: 'reminder',
        id: `powerPump/${timer.id}/${phase.offsetMs}`,
        triggerAt: startsAt,
        title: t(`power.notification.${phase.kind}.title`),
        body: t(`power.notification.${phase.kind}.body`, {
          duration: formatDuration(phase.durationMs),
        }),
        data: createRouteData('PumpTimer', { babyId: timer.babyId }, timer.babyId),
      })),
    );

/** Counts from the last session of the user's supply, which a caregiver may have logged for her. */
const planPumpReminder: NotificationPlanner = (session) => {
  const { database, userId } = session;
  const { pumping } = readUser(session);
  const babies = database.queryRecords('babies');
  const recentSessions = listSessions(database, { limit: RECENT_SESSION_COUNT });
  const babyId =
    recentSessions.find(({ authorId }) => authorId === userId)?.babyId ??
    babies.find(({ ownerId }) => ownerId === userId)?.id ??
    recentSessions[0]?.babyId;
  const babyIds = getSupplyBabyIds(babyId ?? '', babies);
  const [lastSession] = listSessions(database, { babyIds, limit: 1 });
  const triggerAt = lastSession && getPumpReminderTime(lastSession.start, pumping);
  if (!lastSession || !triggerAt || listSessions(database, { babyIds, running: true }).length > 0) {
    return [];
  }
  return [
    {
      kind: 'reminder',
      id: 'pumpReminder',
      triggerAt,
      title: t('reminder.title'),
      body: t('reminder.body', { time: formatClockTime(lastSession.start) }),
      data: createRouteData('PumpTimer', { babyId: lastSession.babyId }, lastSession.babyId),
    },
  ];
};

export const planPumpingNotifications: NotificationPlanner = (session, now) => [
  ...planPhaseChanges(session, now),
  ...planPumpReminder(session, now),
];
