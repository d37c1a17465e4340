import type { NotificationPlanner } from '../types';

export const planMedicationReminders: NotificationPlanner = () => [];
