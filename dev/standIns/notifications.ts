import type { LocalNotification, NotificationEvent, Notifications } from '@platform/notifications';
import type { DeviceState, DeviceStore } from './deviceState';
import { createPermission } from './permissions';

/** `blocked`: due, but hidden because the permission is not granted. */
export type NotificationStatus = 'displayed' | 'scheduled' | 'blocked';

export type ListedNotification = LocalNotification & { status: NotificationStatus };

export function listNotifications(state: DeviceState, nowMs: number): ListedNotification[] {
  const dueStatus = state.permissions.notifications === 'granted' ? 'displayed' : 'blocked';
  return state.notifications.map((notification) => {
    const isDue = notification.kind === 'timer' || Date.parse(notification.triggerAt) <= nowMs;
    return { ...notification, status: isDue ? dueStatus : 'scheduled' };
  });
}

export function createNotifications(store: DeviceStore) {
  const listeners = new Set<(event: NotificationEvent) => void>();

  function getOtherNotifications(id: string): LocalNotification[] {
    return store.getState().notifications.filter((notification) => notification.id !== id);
  }

  const notifications: Notifications = {
    ...createPermission(store, 'notifications'),
    async post(notification) {
      if (notification.kind === 'reminder' && Date.parse(notification.triggerAt) <= Date.now()) {
        throw new Error(`triggerAt must be in the future, received ${notification.triggerAt}`);
      }
      // Without the permission, a phone keeps a schedule but discards an immediate notification.
      const isGranted = store.getState().permissions.notifications === 'granted';
      if (isGranted || notification.kind === 'reminder') {
        store.setState({
          notifications: [...getOtherNotifications(notification.id), notification],
        });
      }
    },
    cancel: async (id) => store.setState({ notifications: getOtherNotifications(id) }),
    listIds: async () => store.getState().notifications.map(({ id }) => id),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  /** Presses a displayed notification or one of its actions. A press dismisses a reminder. */
  function pressNotification(id: string, actionId?: string): void {
    const pressed = listNotifications(store.getState(), Date.now()).find(
      (notification) => notification.id === id,
    );
    if (pressed?.status !== 'displayed') {
      throw new Error(`No displayed notification has id ${id}`);
    }
    if (pressed.kind === 'reminder') {
      store.setState({ notifications: getOtherNotifications(id) });
    }
    listeners.forEach((listener) => listener({ actionId, data: pressed.data ?? {} }));
  }

  return { notifications, pressNotification };
}
