import type { Baby, MilkContainer } from '@moonwren/core';
import { expect, type Locator, type Page } from '@playwright/test';
import { buildRecord } from './builders';
import { getButton } from './locators';
import { getMinutesAgo } from './time';

export function buildContainerChange(baby: Baby, fields: Partial<MilkContainer>) {
  const record: MilkContainer = buildRecord({
    babyId: baby.id,
    initialMl: 100,
    initialLocation: 'fridge',
    pumpedAt: getMinutesAgo(120),
    ...fields,
  });
  return { collection: 'milkContainers', record } as const;
}

export async function openPumping(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Log' }).click();
  await getButton(page.getByRole('dialog'), 'Pump').click();
}

export async function fillFields(page: Page, textByLabel: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export function getContainerRows(page: Page): Locator {
  return getButton(page, /^[\d.]+ (ml|oz).* (Use by|Best by|Expired) /);
}

/** Compares in visual order, since the list recycles its rows and positions them absolutely. */
export async function expectContainerRows(page: Page, patterns: RegExp[]): Promise<void> {
  const listRowTexts = () =>
    getContainerRows(page).evaluateAll((rows) =>
      rows
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((row) => row.textContent),
    );
  await expect
    .poll(listRowTexts)
    .toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
}
