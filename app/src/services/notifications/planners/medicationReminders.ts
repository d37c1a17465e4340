import { listDueTimes, selectLatestSchedules } from '@moonwren/core';
import { uniq } from 'es-toolkit';
import { i18n } from '@i18n/i18n';
import { createRouteData } from '@navigation/notificationRoute';
import { isBabyShared } from '../../doseSyncState';
import { readMedicationHistory } from '../../medicationHistory';
import type { NotificationPlanner } from '../types';

const t = i18n.getFixedT(null, 'medications');

/** Daily reminders continue for this long while the app stays closed. */
const PLANNED_DAY_COUNT = 7;

/** One reminder per baby and due time. It shows on the lock screen, so it never names the medicine. */
export const planMedicationReminders: NotificationPlanner = (session, now) =>
  session.database.queryRecords('babies').flatMap(({ id: babyId, name }) => {
    const history = readMedicationHistory(session.database, babyId, now);
    const dueTimes = selectLatestSchedules(history.schedules)
      .filter(({ hasReminders }) => hasReminders)
      .flatMap((schedule) => listDueTimes(schedule, history, now, PLANNED_DAY_COUNT));
    const audience = isBabyShared(session, babyId) ? 'shared' : 'unshared';
    const content = {
      title: t(`reminder.${audience}.title`),
      body: t(`reminder.${audience}.body`, { name }),
      data: createRouteData('Health', { section: 'medicines' }, babyId),
    };
    return uniq(dueTimes).map((triggerAt) => ({
      ...content,
      kind: 'reminder' as const,
      id: `medication/${babyId}/${triggerAt}`,
      triggerAt,
    }));
  });
