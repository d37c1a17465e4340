import type { DraftChange, Pregnancy, PregnancyEvent } from '@moonwren/core';
import type { Page } from '@playwright/test';
import { buildRecord } from './builders';
import { buildPregnancyChange } from './dayLogs';
import { getButton } from './locators';
import { getMinutesAgo } from './time';

/** A pregnancy, followed by its wellness entries. */
export function buildWellnessChanges(
  events: Partial<PregnancyEvent>[] = [],
  pregnancyFields: Partial<Pregnancy> = {},
): DraftChange[] {
  const pregnancyChange = buildPregnancyChange(pregnancyFields);
  const defaults = { pregnancyId: pregnancyChange.record.id, start: getMinutesAgo(30) };
  const eventChanges = events.map(
    (fields) =>
      ({
        collection: 'pregnancyEvents',
        record: buildRecord({ ...defaults, ...fields }),
      }) as DraftChange,
  );
  return [pregnancyChange, ...eventChanges];
}

/** Fills text fields by label, then presses Save. */
export async function submitFields(
  page: Page,
  valuesByLabel: Record<string, string>,
): Promise<void> {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
  await getButton(page, 'Save').click();
}
