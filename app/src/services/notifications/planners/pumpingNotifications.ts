import type { NotificationPlanner } from '../types';

export const planPumpingNotifications: NotificationPlanner = () => [];
