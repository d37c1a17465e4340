import type { Instant } from '@moonwren/core';
import type { LocalNotification } from '@platform/notifications';
import type { UserSession } from '../types';

/**
 * Returns every notification that an area needs at `now`, with stable ids. One that is no longer
 * returned is cancelled; a reminder whose `triggerAt` has passed stays displayed while it is returned.
 */
export type NotificationPlanner = (session: UserSession, now: Instant) => LocalNotification[];

/** Handlers by action id. They run without React, possibly while the app is closed. */
export type NotificationActions = Record<
  string,
  (session: UserSession, data: Record<string, string>) => Promise<void>
>;
