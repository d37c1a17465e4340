import type { Instant } from '@moonwren/core';
import { isEqual, sortBy } from 'es-toolkit';
import type { LocalNotification, Notifications } from '@platform/notifications';

/** iOS keeps at most 64 scheduled notifications per app. */
const MAX_SCHEDULED_REMINDER_COUNT = 60;

/** Returns a function that makes the device's notifications match a plan. Calls must not overlap. */
export function createNotificationScheduler(notifications: Notifications) {
  const postedById = new Map<string, LocalNotification>();

  return async function applyPlan(plan: readonly LocalNotification[], now: Instant): Promise<void> {
    const isPermitted = (await notifications.getPermission()) === 'granted';
    const permittedPlan = isPermitted ? plan : [];
    const reminders = permittedPlan.filter((notification) => notification.kind === 'reminder');
    const elapsedReminders = reminders.filter(({ triggerAt }) => triggerAt <= now);
    const postable = [
      ...permittedPlan.filter(({ kind }) => kind === 'timer'),
      ...sortBy(
        reminders.filter(({ triggerAt }) => triggerAt > now),
        ['triggerAt'],
      ).slice(0, MAX_SCHEDULED_REMINDER_COUNT),
    ];
    // An elapsed reminder that differs from the posted one would still fire at its former time.
    const retainedReminders = elapsedReminders.filter((reminder) =>
      isEqual(reminder, postedById.get(reminder.id) ?? reminder),
    );
    const retainedIds = new Set([...postable, ...retainedReminders].map(({ id }) => id));

    const existingIds = new Set(await notifications.listIds());
    for (const id of existingIds) {
      if (!retainedIds.has(id)) {
        await notifications.cancel(id);
        postedById.delete(id);
      }
    }
    // One failed post, such as a trigger that has just passed, must not hold back the others.
    await Promise.allSettled(
      postable
        .filter(
          (notification) =>
            !existingIds.has(notification.id) ||
            !isEqual(notification, postedById.get(notification.id)),
        )
        .map(async (notification) => {
          await notifications.post(notification);
          postedById.set(notification.id, notification);
        }),
    );
  };
}
