import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { mapValues, noop, once } from 'es-toolkit';
import { Platform } from 'react-native';
import type { NotificationEvent } from '../notifications';
import type { Unsubscribe } from '../types';

type Listener = (event: NotificationEvent) => void;

const listeners = new Set<Listener>();
/** The latest press on a notification's body that arrived while nothing was subscribed. */
let pendingPress: NotificationEvent | undefined;
let hasReceivedPress = false;

function readData(notification: Notification | undefined): Record<string, string> {
  return mapValues(notification?.data ?? {}, String);
}

function emitEvent(event: NotificationEvent): void {
  listeners.forEach((listener) => listener(event));
}

function receivePress(event: NotificationEvent): void {
  hasReceivedPress = true;
  pendingPress = listeners.size === 0 ? event : undefined;
  emitEvent(event);
}

/** Android may emit the press that launched the app before JavaScript runs; iOS queues it. */
const recoverLaunchPress = once(async () => {
  const launch = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
  if (launch && !hasReceivedPress) receivePress({ data: readData(launch.notification) });
});

export function subscribeToPresses(listener: Listener): Unsubscribe {
  listeners.add(listener);
  if (pendingPress) receivePress(pendingPress);
  recoverLaunchPress().catch(noop);
  return () => void listeners.delete(listener);
}

/**
 * Routes each press to one destination. An action goes to `handleBackgroundAction` unless the app
 * is in the foreground with a subscriber. A press on the body opens the app, so it goes to
 * subscribers. Call this from the entry module: a killed app is started with no component mounted.
 */
export function routePresses(
  handleBackgroundAction: (event: NotificationEvent) => Promise<void>,
): void {
  async function routeEvent({ type, detail }: Event, isForeground: boolean): Promise<void> {
    const data = readData(detail.notification);
    if (type === EventType.PRESS) {
      receivePress({ data });
    } else if (type === EventType.ACTION_PRESS) {
      const event = { actionId: detail.pressAction?.id, data };
      if (isForeground && listeners.size > 0) emitEvent(event);
      else await handleBackgroundAction(event);
    }
  }

  notifee.onForegroundEvent((event) => void routeEvent(event, true));
  notifee.onBackgroundEvent((event) => routeEvent(event, false));
}
