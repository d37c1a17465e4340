import type { NotificationActions, NotificationPlanner } from '../types';

export const planTimerNotifications: NotificationPlanner = () => [];

export const TIMER_NOTIFICATION_ACTIONS: NotificationActions = {};
