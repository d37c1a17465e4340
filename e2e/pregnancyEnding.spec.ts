import { buildBaby, expect, expectAccessible, getDaysAgo, test } from './support';
import { buildDayLogChange, buildPregnancyChange, getRadio } from './support/dayLogs';
import { submitDueDate } from './support/pregnancy';

async function openEndingForm(page) {
  await page.getByRole('button', { name: 'Pregnancy details' }).click();
  await page.getByRole('button', { name: 'My pregnancy has ended' }).click();
}

test('an ending stops pregnancy content on every device and keeps the logs readable', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({
    user: { mode: 'pregnant', wellness: { vitaminReminderTime: '18:00' } },
    changes: [buildPregnancyChange(), buildDayLogChange(3, { symptoms: ['nausea'] })],
  });
  const { page, openTab, listNotifications } = await openDevice(account, {
    permissions: { notifications: 'granted' },
  });
  const offlineDevice = await openDevice(account);
  await offlineDevice.goOffline();

  await page.getByRole('button', { name: 'Count kicks' }).click();
  await page.getByRole('button', { name: 'Start counting' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect
    .poll(async () => new Set((await listNotifications()).map(({ kind }) => kind)))
    .toEqual(new Set(['reminder', 'timer']));

  await openEndingForm(page);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Stop tracking' }).click();
  await expect(page.getByText('Here when you’re ready')).toBeVisible();
  await expect(page.getByText('Get emergency care for heavy bleeding')).toBeVisible();
  await openTab('Log');
  await getRadio(page, 'Flow', 'Heavy').click();
  await page.getByRole('button', { name: 'More symptoms' }).click();
  await page.getByRole('checkbox', { name: 'Fever' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
  await expect(page.getByRole('alert')).toContainText('heavy bleeding, fever');
  await expect(page.locator('body')).not.toContainText(/pregnan|baby|week|kick|movement/i);
  await expect.poll(listNotifications).toEqual([]);
  await expect
    .poll(() => account.listRecords('pregnancyEvents'))
    .toMatchObject([{ type: 'kick_count', end: expect.any(String) }]);

  await offlineDevice.page.getByRole('button', { name: 'Pregnancy details' }).click();
  await getRadio(offlineDevice.page, 'Expecting', 'Twins').click();
  await offlineDevice.page.getByRole('button', { name: 'Save' }).click();
  await offlineDevice.page.getByRole('button', { name: 'Week 29' }).click();
  await offlineDevice.goOnline();
  await expect(offlineDevice.page.getByText('Pregnancy tracking has stopped')).toBeVisible();
  await expect
    .poll(() => account.listRecords('pregnancies'))
    .toMatchObject([{ status: 'ended', endedAt: getDaysAgo(0), fetusCount: 2 }]);

  await openTab('More');
  await page.getByRole('button', { name: 'Past pregnancies' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Symptoms and day logs' }).click();
  await expect(page.getByRole('button', { name: /^Nausea, / })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Delete these logs' }).click();
  await page.getByRole('button', { name: 'Delete logs' }).click();
  await expect(page.getByText('Nothing here')).toBeVisible();
  await expect.poll(() => account.listRecords('dayLogs')).toEqual([]);
});

test('an ending deletes only that pregnancy’s logs, offline too', async ({
  createAccount,
  openDevice,
}) => {
  const dueDate = getDaysAgo(-81);
  const account = await createAccount({
    user: { mode: 'pregnant' },
    babies: [buildBaby({ birthDate: getDaysAgo(700) })],
    changes: [
      buildPregnancyChange({ dueDate }),
      ...[0, 199, 200].map((daysAgo) => buildDayLogChange(daysAgo, { mood: 3 })),
    ],
  });
  const { page, goOffline, goOnline } = await openDevice(account);
  await goOffline();
  await page.reload();

  await openEndingForm(page);
  await getRadio(page, 'Your logs', 'Delete them').click();
  await page.getByRole('button', { name: 'Stop tracking' }).click();
  await page.getByRole('button', { name: 'Delete logs' }).click();
  await expect(page.getByRole('button', { name: /^Ada, / })).toBeVisible();
  await goOnline();
  await expect.poll(() => account.listRecords('pregnancies')).toEqual([]);
  await expect
    .poll(() => account.listRecords('dayLogs'))
    .toMatchObject([{ date: getDaysAgo(200) }]);

  // The same due date derives the deleted record's id, which a new device must be able to reuse.
  const newDevice = await openDevice(account);
  await newDevice.openTab('More');
  await newDevice.page.getByRole('radio', { name: 'Pregnancy' }).click();
  await submitDueDate(newDevice, dueDate);
  await expect.poll(() => account.listRecords('pregnancies')).toMatchObject([{ status: 'active' }]);
});
