export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export type { Account } from './account';
export * from './builders';
export { SMALL_PHONE_VIEWPORT } from './chromium';
export { test, type Device } from './fixtures';
export { getDaysAgo, getLocalTime, getMinutesAgo, getTimeZoneAtHour } from './time';
