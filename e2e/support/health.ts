import type { Device } from './fixtures';

export async function openHealth({ page, openTab }: Device, section = 'Now'): Promise<void> {
  await openTab('Log');
  await page.getByRole('dialog').getByRole('button', { name: 'Health' }).click();
  await page.getByRole('radio', { name: section }).click();
}
