import type { CalendarDate, DraftChange } from '@moonwren/core';
import type { Locator, Page } from '@playwright/test';
import moment from 'moment';
import { buildRecord } from './builders';
import { getButton } from './locators';
import { getDaysAgo } from './time';

function buildCycleSettingsChange(): DraftChange {
  return { collection: 'cycleSettings', record: buildRecord({ avgCycleLen: 28, avgPeriodLen: 5 }) };
}

/** Without `dayCount` the period is open. */
export function buildPeriodChange(startDaysAgo: number, dayCount?: number): DraftChange {
  const end = dayCount === undefined ? undefined : getDaysAgo(startDaysAgo - dayCount + 1);
  return { collection: 'periods', record: buildRecord({ start: getDaysAgo(startDaysAgo), end }) };
}

/** Returns the `createAccount` options of an account in cycle mode with the default lengths. */
export function buildCycleAccount(...changes: DraftChange[]) {
  return { user: { mode: 'cycle' as const }, changes: [buildCycleSettingsChange(), ...changes] };
}

export function getCycleSummary(page: Page): Locator {
  return page.getByRole('group', { name: /^Cycle day/ });
}

/** Moves the Calendar to the month of `date`, and returns that day's button. */
export async function findCalendarDay(page: Page, date: CalendarDate): Promise<Locator> {
  const heading = await page.getByRole('heading', { name: /^\w+ \d{4}$/ }).innerText();
  const offset = moment.utc(date).startOf('month').diff(moment.utc(heading, 'MMMM YYYY'), 'months');
  for (let step = 0; step < Math.abs(offset); step += 1) {
    await getButton(page, offset < 0 ? 'Previous month' : 'Next month').click();
  }
  return getButton(page, new RegExp(`^${moment.utc(date).format('dddd, MMMM D')}\\b`));
}
