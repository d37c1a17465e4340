import notifee, { type Notification, type NotificationIOS } from '@notifee/react-native';
import { Mutex } from 'es-toolkit';
import type { LocalNotification } from '../notifications';

type Actions = NonNullable<LocalNotification['actions']>;

const OPTIONS: Record<LocalNotification['kind'], NotificationIOS> = {
  timer: {
    interruptionLevel: 'passive',
    foregroundPresentationOptions: { list: true, banner: false, sound: false, badge: false },
  },
  reminder: { sound: 'default' },
};

const categoryMutex = new Mutex();

/**
 * iOS takes a notification's buttons from its category. Setting categories replaces them all,
 * including those of notifications from an earlier launch, so each id encodes its own actions.
 */
async function registerCategory(actions: Actions): Promise<string> {
  const categoryId = JSON.stringify(actions);
  await categoryMutex.acquire();
  try {
    const categoryIds = (await notifee.getNotificationCategories()).map(({ id }) => id);
    if (!categoryIds.includes(categoryId)) {
      await notifee.setNotificationCategories(
        [...categoryIds, categoryId].map((id) => ({ id, actions: JSON.parse(id) })),
      );
    }
    return categoryId;
  } finally {
    categoryMutex.release();
  }
}

/** Registers the notification's category and resolves with the payload for Notifee. */
export async function prepareIosNotification(
  notification: LocalNotification,
): Promise<Notification> {
  const { kind, id, title, body, data = {}, actions = [] } = notification;
  const categoryId = await registerCategory(actions);
  return { id, title, body, data, ios: { ...OPTIONS[kind], categoryId } };
}
