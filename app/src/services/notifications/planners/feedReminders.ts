import type { NotificationPlanner } from '../types';

export const planFeedReminders: NotificationPlanner = () => [];
