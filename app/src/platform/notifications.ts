import type { Instant } from '@moonwren/core';
import type { PermissionStatus, Unsubscribe } from './types';

interface NotificationContent {
  id: string;
  title: string;
  body: string;
  /** Returned in each `NotificationEvent` of this notification. */
  data?: Record<string, string>;
  actions?: { id: string; title: string }[];
}

/** An ongoing, silent notification. */
export interface TimerNotification extends NotificationContent {
  kind: 'timer';
  /** The instant at which the running clock read zero; absent while the timer is paused. */
  clockStart?: Instant;
}

export interface ReminderNotification extends NotificationContent {
  kind: 'reminder';
  /** Must be in the future. */
  triggerAt: Instant;
}

export type LocalNotification = TimerNotification | ReminderNotification;

export interface NotificationEvent {
  /** The pressed action's id; absent when the notification itself was pressed. */
  actionId?: string;
  data: Record<string, string>;
}

export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Displays a timer or schedules a reminder, replacing any notification with the same id. */
  post(notification: LocalNotification): Promise<void>;
  /** Removes a notification, whether it is displayed or scheduled. */
  cancel(id: string): Promise<void>;
  /** Resolves with the ids of all displayed and scheduled notifications. */
  listIds(): Promise<string[]>;
  /** Reports presses while the app is in the foreground, and the press that launched it. */
  subscribe(listener: (event: NotificationEvent) => void): Unsubscribe;
}
