import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './support/chromium';
import { getTimeZoneAtHour, MIDDAY_HOUR } from './support/time';

// Tests run at about midday local time, whenever they run.
const timezoneId = getTimeZoneAtHour(MIDDAY_HOUR);
process.env.TZ = timezoneId;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    timezoneId,
    contextOptions: { reducedMotion: PHONE_CONTEXT_OPTIONS.reducedMotion },
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
