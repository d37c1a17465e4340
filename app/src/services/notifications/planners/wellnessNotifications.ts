import type { NotificationPlanner } from '../types';

export const planWellnessNotifications: NotificationPlanner = () => [];
