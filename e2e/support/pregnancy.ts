import type { Page } from '@playwright/test';
import type { Device } from './fixtures';

interface NewbornInput {
  name: string;
  sex: 'Girl' | 'Boy';
  weight?: string;
}

/** Completes the open pregnancy setup form. */
export async function submitDueDate({ page, answerPicker }: Device, dueDate: string) {
  await page.getByRole('button', { name: /^Due date:/ }).click();
  await answerPicker(dueDate);
  await page.getByRole('button', { name: 'Start tracking' }).click();
}

/** Fills in the baby at the 1-based `position` of the birth form. */
export async function fillNewborn(
  page: Page,
  position: number,
  { name, sex, weight = '' }: NewbornInput,
) {
  const group = page.getByRole('group', { name: `Baby ${position}` });
  await group.getByRole('textbox', { name: 'Name' }).fill(name);
  await group.getByRole('radio', { name: sex }).click();
  await group.getByRole('textbox', { name: 'Birth weight' }).fill(weight);
}
