import type { NotificationEvent } from '@platform/notifications';
import type { Platform } from '@platform/types';
import { getAppServices } from '../appServices';
import { TIMER_NOTIFICATION_ACTIONS } from './planners/timerNotifications';
import { refreshNotifications } from './refreshNotifications';

/** Runs a notification's action. It opens the stored session first if the app is not running. */
export async function handleBackgroundNotificationEvent(
  platform: Platform,
  { actionId, data }: NotificationEvent,
): Promise<void> {
  const runAction = actionId === undefined ? undefined : TIMER_NOTIFICATION_ACTIONS[actionId];
  if (runAction === undefined) {
    return;
  }
  const services = getAppServices(platform);
  await services.sessionStore.getState().restoreSession();
  const { session } = services.sessionStore.getState();
  if (session !== undefined) {
    await runAction(session, data);
    await Promise.all([refreshNotifications(services), session.syncEngine.syncNow()]);
  }
}
