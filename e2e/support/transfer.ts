import { expect } from '@playwright/test';
import Papa from 'papaparse';
import type { Device } from './fixtures';
import { getButton } from './locators';

/** Presses Export CSV and returns the file that reaches the share sheet. */
export async function exportCsv(device: Device) {
  const fileIndex = (await device.listSharedFiles()).length;
  await getButton(device.page, 'Export CSV').click();
  await expect.poll(device.listSharedFiles).toHaveLength(fileIndex + 1);
  const file = (await device.listSharedFiles())[fileIndex];
  const { data: rows } = Papa.parse<Record<string, string>>(file?.content ?? '', {
    header: true,
    skipEmptyLines: true,
  });
  return { ...file, rows };
}

export function chooseCsvFiles(
  device: Device,
  contentsByName: Record<string, string | Buffer>,
): Promise<void> {
  return device.chooseFiles(
    getButton(device.page, /^(Choose|Add) files$/).first(),
    Object.entries(contentsByName).map(([name, content]) => ({
      name,
      mimeType: 'text/csv',
      buffer: Buffer.from(content),
    })),
  );
}
