import { memoize, Mutex } from 'es-toolkit';
import { getCurrentInstant } from '@store/clock';
import type { AppServices } from '../types';
import { planFeedReminders } from './planners/feedReminders';
import { planMedicationReminders } from './planners/medicationReminders';
import { planPumpingNotifications } from './planners/pumpingNotifications';
import { planTimerNotifications } from './planners/timerNotifications';
import { planWellnessNotifications } from './planners/wellnessNotifications';
import { createNotificationScheduler } from './scheduler';
import type { NotificationPlanner } from './types';

const PLANNERS: readonly NotificationPlanner[] = [
  planTimerNotifications,
  planFeedReminders,
  planMedicationReminders,
  planPumpingNotifications,
  planWellnessNotifications,
];

const getScheduler = memoize((services: AppServices) => ({
  mutex: new Mutex(),
  applyPlan: createNotificationScheduler(services.platform.notifications),
}));

/** Plans every notification from the current records and applies the differences. */
export async function refreshNotifications(services: AppServices): Promise<void> {
  const { mutex, applyPlan } = getScheduler(services);
  await mutex.acquire();
  try {
    const { session, status, expiredEmail } = services.sessionStore.getState();
    const now = getCurrentInstant();
    if (session !== undefined) {
      await applyPlan(
        PLANNERS.flatMap((planNotifications) => planNotifications(session, now)),
        now,
      );
    } else if (status === 'signedOut' && expiredEmail === undefined) {
      // An expired sign-in keeps its reminders; only signing out clears them.
      await applyPlan([], now);
    }
  } finally {
    mutex.release();
  }
}
