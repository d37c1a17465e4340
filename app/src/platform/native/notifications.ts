import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { compact, union } from 'es-toolkit';
import { Platform } from 'react-native';
import type { Notifications } from '../notifications';
import { prepareAndroidNotification } from './androidNotification';
import { prepareIosNotification } from './iosNotification';
import { getPermission, requestPermission } from './notificationPermission';
import { subscribeToPresses } from './notificationPresses';

/** iOS truncates a trigger to whole seconds, and never fires one that is then in the past. */
const MIN_TRIGGER_DELAY_MS = 2000;

const prepareNotification =
  Platform.OS === 'android' ? prepareAndroidNotification : prepareIosNotification;

async function scheduleNotification(payload: Notification, timestamp: number): Promise<void> {
  const { android } = await notifee.getNotificationSettings();
  // Notifee silently drops an exact alarm if the user has revoked that permission.
  const alarmType =
    android.alarm === AndroidNotificationSetting.DISABLED
      ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;

  if (timestamp - Date.now() < MIN_TRIGGER_DELAY_MS) {
    await notifee.displayNotification(payload);
  } else {
    await notifee.createTriggerNotification(payload, {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type: alarmType },
    });
  }
}

export const notifications: Notifications = {
  getPermission,
  requestPermission,
  subscribe: subscribeToPresses,

  async post(notification) {
    const payload = await prepareNotification(notification);
    if (notification.kind === 'timer') {
      await notifee.displayNotification(payload);
    } else {
      // A trigger replaces only a scheduled notification; a displayed one would keep stale actions.
      await notifee.cancelDisplayedNotification(notification.id);
      await scheduleNotification(payload, Date.parse(notification.triggerAt));
    }
  },

  cancel: (id) => notifee.cancelNotification(id),

  async listIds() {
    const [displayed, scheduledIds] = await Promise.all([
      notifee.getDisplayedNotifications(),
      notifee.getTriggerNotificationIds(),
    ]);
    return union(compact(displayed.map(({ id }) => id)), scheduledIds);
  },
};
