import type { DayLog, DraftChange, Pregnancy } from '@moonwren/core';
import type { Locator, Page } from '@playwright/test';
import { buildRecord } from './builders';
import { getDaysAgo } from './time';

/** Puts today at 28w 3d. */
const DAYS_UNTIL_DUE = 81;

export function buildPregnancyChange(fields: Partial<Pregnancy> = {}): DraftChange {
  const record = buildRecord({ dueDate: getDaysAgo(-DAYS_UNTIL_DUE), status: 'active', ...fields });
  return { collection: 'pregnancies', record };
}

export function buildDayLogChange(daysAgo: number, fields: Partial<DayLog> = {}): DraftChange {
  const record = {
    ...buildRecord({ date: getDaysAgo(daysAgo), flow: 'none' }),
    symptoms: [],
    ...fields,
  };
  return { collection: 'dayLogs', record };
}

export function getRadio(page: Page, groupName: string, name: string): Locator {
  return page
    .getByRole('radiogroup', { name: groupName, exact: true })
    .getByRole('radio', { name });
}
