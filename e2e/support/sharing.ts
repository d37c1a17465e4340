import type { Baby, Invite } from '@moonwren/core';
import type { Page } from '@playwright/test';
import type { Account } from './account';
import type { Device } from './fixtures';

export async function openFromMore(device: Device, name: string): Promise<void> {
  await device.openTab('More');
  await device.page.getByRole('button', { name }).click();
}

export function clickDialogButton(page: Page, name: string): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function createInviteCode(owner: Account, baby: Baby): Promise<string> {
  const { body } = await owner.client.request('POST', '/invites', { babyId: baby.id });
  return (body as Invite).code;
}

export async function submitInvite(page: Page, code: string, displayName: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
}
