import { MAX_IMPORT_BYTES } from '@moonwren/core';
import { range, sortBy } from 'es-toolkit';
import {
  buildBaby,
  buildBottle,
  buildSleep,
  expect,
  expectAccessible,
  getDaysAgo,
  test,
  type Device,
} from './support';
import { getButton, getToast } from './support/locators';
import { clickDialogButton, openFromMore } from './support/sharing';
import { chooseCsvFiles, exportCsv } from './support/transfer';

const HUCKLEBERRY_HEADER =
  'Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes';

/** One diaper on each of the last `dayCount` days. */
function buildDiaperCsv(dayCount: number): string {
  const rows = range(dayCount).map((index) => `Diaper,${getDaysAgo(index + 1)} 08:00,,,,,Pee,`);
  return [HUCKLEBERRY_HEADER, ...rows].join('\n');
}

async function importFile(device: Device, content: string, expectedCount: number) {
  await chooseCsvFiles(device, { 'log.csv': content });
  await getButton(device.page, `Import ${expectedCount} entries`).click();
  await expect(getButton(device.page, 'Choose files')).toBeVisible();
}

test('previews several files offline, and saves nothing before Import', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({ babies: [buildBaby({ birthDate: '2025-01-01' })] });
  const device = await openDevice(account);
  const { page } = device;
  await device.goOffline();
  await openFromMore(device, 'Import');
  await expectAccessible(page);

  await chooseCsvFiles(device, {
    'log.csv': `${HUCKLEBERRY_HEADER}
Sleep,2025-03-01 19:50,2025-03-02 06:15,10:25,,,,
Pump,2025-03-02 10:15,,,95ml,,,
Solids,2025-03-02 10:45,,,Pear,Solids,,
Feed,2025-03-02 12:55,,,Formula,Bottle,600ml,`,
    'sleep.csv': '\uFEFFMy naps\r\n\r\nBABY;TIME;DURATION (MIN)\r\nAda;14/3/25 3:10 pm;45\r\n',
  });
  await expect(page.getByText('Mar 1, 2025 to Mar 14, 2025')).toBeVisible();
  await expect(page.getByRole('listitem')).toContainText([/Sleeps\s*2/, /Pumping sessions\s*1/]);
  await expect(page.getByText('Line 4 · log.csv')).toBeVisible();
  await expect(page.getByText('“600ml” is outside the range')).toBeVisible();
  await expectAccessible(page);
  await device.goOnline();
  expect(await account.listRecords('babyEvents')).toEqual([]);

  await getButton(page, 'Import 3 entries').click();
  await expect(getToast(page)).toContainText('Imported 3 entries');
  await expect
    .poll(() => account.listRecords('babyEvents'))
    .toEqual(Array(3).fill(expect.objectContaining({ end: expect.any(String) })));
});

test('one file adds 10 entries for each baby, and none the second time', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({ babies: [buildBaby(), buildBaby({ name: 'Bea' })] });
  const device = await openDevice(account);
  const { page } = device;
  await openFromMore(device, 'Import');

  for (const name of ['Ada', 'Bea']) {
    await page.getByRole('radio', { name }).click();
    await importFile(device, buildDiaperCsv(10), 10);
  }
  await page.getByRole('radio', { name: 'Ada' }).click();
  await chooseCsvFiles(device, { 'log.csv': buildDiaperCsv(10) });

  await expect(getButton(page, 'Nothing new to import')).toBeDisabled();
  await expect.poll(() => account.listRecords('babyEvents')).toHaveLength(20);
});

test('overlapping imports on two offline devices merge, and either can undo and repeat them', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const account = await createAccount({
    babies: [baby],
    events: [buildBottle(baby)],
    premium: true,
  });
  const first = await openDevice(account);
  const second = await openDevice(await createAccount({ caregiverOf: baby }));
  const listEvents = () => account.listRecords('babyEvents');
  for (const device of [first, second]) {
    await device.goOffline();
    await openFromMore(device, 'Import');
  }

  await importFile(first, buildDiaperCsv(4), 4);
  await importFile(second, buildDiaperCsv(6), 6);
  await first.goOnline();
  await expect.poll(listEvents).toHaveLength(5);
  await second.goOnline();
  await expect(first.page.getByText('6 entries', { exact: true })).toBeVisible();
  expect(await listEvents()).toHaveLength(7);

  await getButton(first.page, /^Undo the import/).click();
  await clickDialogButton(first.page, 'Undo import');
  await expect.poll(listEvents).toHaveLength(1);
  await expect(second.page.getByText('Your imports')).toBeHidden();

  await importFile(second, buildDiaperCsv(4), 4);
  await importFile(second, buildDiaperCsv(6), 2);
  await getButton(getToast(second.page), 'Undo').click();
  await expect(getToast(second.page)).toContainText('Import undone');
  await expect.poll(listEvents).toHaveLength(5);
});

test('asks for the child, each unit and the date order', async ({ createAccount, openDevice }) => {
  const account = await createAccount({ babies: [buildBaby({ birthDate: '2025-01-01' })] });
  const device = await openDevice(account);
  const { page } = device;
  await openFromMore(device, 'Import');

  await chooseCsvFiles(device, {
    'height.csv': `id,child_id,child_first_name,child_last_name,height,date,notes,tags
1,1,Adeline,,25,02/03/2025,,
2,2,Bea,,26,02/03/2025,,`,
    'weight.csv': 'child_id,child_first_name,weight,date\n1,Adeline,6.5,2025-04-20',
  });
  for (const name of ['Adeline', 'Mar 2, 2025', 'Inches', 'Kilograms']) {
    await expect(getButton(page, 'Answer to continue')).toBeDisabled();
    await page.getByRole('radio', { name }).click();
  }
  await expect(page.getByText('It belongs to Bea.')).toBeAttached();
  await getButton(page, 'Import 2 entries').click();

  await expect
    .poll(async () => sortBy(await account.listRecords('babyEvents'), ['start']))
    .toMatchObject([
      { heightCm: 63.5, start: expect.stringMatching(/^2025-03/) },
      { weightKg: 6.5 },
    ]);
});

test('asks for the child again after the baby changes', async ({ createAccount, openDevice }) => {
  const babies = [buildBaby(), buildBaby({ name: 'Bea' })];
  const device = await openDevice(await createAccount({ babies }));
  const { page } = device;
  await openFromMore(device, 'Import');
  await page.getByRole('radio', { name: 'Ada' }).click();
  const rows = ['Twin 1', 'Twin 2'].map((name) => `${name},${getDaysAgo(1)} 08:00,Wet`);
  await chooseCsvFiles(device, { 'diapers.csv': ['Baby,Time,Status', ...rows].join('\n') });
  await page.getByRole('radio', { name: 'Twin 1' }).click();
  await expect(getButton(page, 'Import 1 entry')).toBeEnabled();

  await page.getByRole('radio', { name: 'Bea' }).click();

  await expect(getButton(page, 'Answer to continue')).toBeDisabled();
});

test('names the cause for each file that cannot be imported', async ({
  createAccount,
  openDevice,
}) => {
  const device = await openDevice(await createAccount({ babies: [buildBaby()] }));
  const { page } = device;
  await openFromMore(device, 'Import');

  await chooseCsvFiles(device, {
    'large.csv': Buffer.alloc(MAX_IMPORT_BYTES + 1, 'x'),
    'unicode.csv': Buffer.from(`\uFEFF${buildDiaperCsv(2)}`, 'utf16le'),
    'bank.csv': 'Payee,Amount\nShop,12',
  });
  await expect(page.getByRole('alert')).toContainText([
    'over 20 MB',
    /isn’t UTF-8.*save it as “CSV UTF-8”/,
    'headings don’t match',
  ]);
  await getButton(page, 'Remove large.csv').click();
  await expect(page.getByRole('alert')).toHaveCount(2);

  await importFile(device, buildDiaperCsv(2), 2);
});

test('a baby’s own export adds nothing, and starts no timer', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const events = [buildBottle(baby), buildSleep(baby, { end: undefined })];
  const device = await openDevice(await createAccount({ babies: [baby], events, premium: true }));
  await openFromMore(device, 'Export');
  const { content = '' } = await exportCsv(device);
  await getButton(device.page, 'Back').click();

  await openFromMore(device, 'Import');
  await chooseCsvFiles(device, { 'export.csv': content });

  await expect(device.page.getByText('This timer was still running.')).toBeVisible();
  await expect(getButton(device.page, 'Nothing new to import')).toBeDisabled();
});
