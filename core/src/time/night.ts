import type { Instant } from './time';

export const DAY_START_HOUR = 7;
export const NIGHT_START_HOUR = 20;

/** Night runs from 20:00 to 07:00 local time. */
export function isNightTime(instant: Instant): boolean {
  const hour = new Date(instant).getHours();
  return hour >= NIGHT_START_HOUR || hour < DAY_START_HOUR;
}
