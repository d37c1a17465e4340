import { addDays, getMonthStart, toLocalInstant } from '@moonwren/core';
import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import {
  buildBaby,
  buildBottle,
  expect,
  getDaysAgo,
  getLocalTime,
  getMinutesAgo,
  test,
  type Device,
} from './support';
import { buildCycleAccount, buildPeriodChange, getCycleSummary } from './support/cycle';
import { buildDayLogChange, buildPregnancyChange } from './support/dayLogs';
import { getButton } from './support/locators';
import { createInviteCode, openFromMore, submitInvite } from './support/sharing';
import { exportCsv } from './support/transfer';

async function measureLuminance(page: Page) {
  const grayscale = await sharp(await page.screenshot())
    .grayscale()
    .toBuffer();
  const [channel] = (await sharp(grayscale).stats()).channels;
  return { mean: channel?.mean, max: channel?.max };
}

async function completeCycleOnboarding({ page, answerPicker }: Device, lastPeriodStart: string) {
  await getButton(page, /^My cycle/).click();
  await getButton(page, /^First day of your last period/).click();
  await answerPicker(lastPeriodStart);
  await expect(page.getByRole('textbox', { name: 'Typical cycle length' })).toHaveValue('28');
  await getButton(page, 'Start tracking').click();
}

test('1. First use', async ({ createAccount, openDevice }) => {
  const device = await openDevice(await createAccount());

  await completeCycleOnboarding(device, getDaysAgo(10));

  await expect(getCycleSummary(device.page)).toContainText(
    'Cycle day 11 Follicular phase Next period in 18 days',
    { useInnerText: true },
  );
});

test('2. Fertile window', async ({ createAccount, openDevice }) => {
  // The 14th of last month, because the server refuses a period in the future.
  const today = addDays(getMonthStart(getDaysAgo(0), -1), 13);
  const device = await openDevice(await createAccount(), { now: toLocalInstant(today, '12:00') });

  await completeCycleOnboarding(device, addDays(today, -10));
  await device.openTab('Calendar');

  await expect(getButton(device.page, /Fertile window/)).toHaveText(range(13, 20).map(String));
});

test('3. Period history', async ({ createAccount, openDevice }) => {
  const { page, openTab } = await openDevice(await createAccount({ user: { mode: 'cycle' } }));

  await getButton(page, 'Period started').click();
  await openTab('Calendar');
  await expect(getButton(page, /Today, Period/)).toBeVisible();
  await getButton(page, /^Periods/).click();
  await getButton(page, /Current cycle/).click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Periods' })).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /, Today$/)).toBeVisible();
  await expect(getButton(page, /, (Period|Predicted period)/)).toHaveCount(0);
});

test('4. Forecast gate', async ({ createAccount, openDevice }) => {
  const periods = [66, 38, 10].map((daysAgo) => buildPeriodChange(daysAgo, 5));
  const dayLogs = range(11, 39).map((daysAgo) => buildDayLogChange(daysAgo, { mood: 4 }));
  const account = await createAccount({
    ...buildCycleAccount(...periods, ...dayLogs),
    premium: true,
  });
  const { page } = await openDevice(account);

  await expect(page.getByText('Log more days', { exact: true })).toBeVisible();
});

test('5. Breast timer', async ({ createAccount, openDevice }) => {
  const account = await createAccount({ babies: [buildBaby()] });
  const device = await openDevice(account, { now: getMinutesAgo(10) });
  const { page } = device;

  await getButton(page, 'Left').click();
  await expect(getButton(page, 'Pause Left')).toBeVisible();
  await device.enterBackground();
  await page.clock.fastForward('05:00');
  await device.enterForeground();
  await getButton(page, 'Finish feed').click();
  await device.openTab('Calendar');

  await expect(getButton(page, /Breastfeed · 5 min.*Left 5 min/)).toBeVisible();
});

test('6. Bottle validation', async ({ createAccount, openDevice }) => {
  const account = await createAccount({ babies: [buildBaby()] });
  const { page } = await openDevice(account);
  const amountField = page.getByRole('textbox', { name: 'Amount' });

  await getButton(page, 'Bottle').click();
  await amountField.fill('450');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Enter 1 to 400 ml.');
  await expect(amountField).toHaveValue('450');
  expect(await account.listRecords('babyEvents')).toEqual([]);
});

test('7. Growth percentile', async ({ createAccount, openDevice }) => {
  const baby = buildBaby({ sex: 'female', birthDate: getDaysAgo(90) });
  const { page, openTab } = await openDevice(await createAccount({ babies: [baby] }));

  await openTab('Insights');
  await page.getByRole('button', { name: /^Growth/ }).click();
  await page.getByRole('button', { name: 'Add measurement' }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('5.8');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    page.getByRole('img', { name: /^Weight by age.*5\.80 kg · 49th percentile/ }),
  ).toBeVisible();
});

test('8. Offline sync', async ({ createAccount, openDevice }) => {
  const baby = buildBaby();
  const owner = await openDevice(
    await createAccount({ premium: true, babies: [baby], user: { displayName: 'Mom' } }),
  );
  const caregiver = await openDevice(await createAccount({ caregiverOf: baby }));
  await caregiver.openTab('Calendar');
  const entry = caregiver.page.getByRole('button', { name: /^Wet diaper by Mom/ });

  await owner.goOffline();
  await owner.page.getByRole('button', { name: 'Wet', exact: true }).click();
  await expect(owner.page.getByText('Offline · 1 waiting')).toBeVisible();
  await expect(entry).toBeHidden();
  await owner.goOnline();

  await expect(entry).toBeVisible({ timeout: 30_000 });
});

test('8. Offline sync, with two devices of one account and a restart', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({ babies: [buildBaby()] });
  const phone = await openDevice(account);
  const tablet = await openDevice(account);

  await phone.goOffline();
  await getButton(phone.page, 'Soiled').click();
  await expect(phone.page.getByText('Offline · 1 waiting')).toBeVisible();
  await phone.page.reload();
  await expect(getButton(phone.page, /^Last diaper/)).toContainText('Soiled');
  await expect(getButton(tablet.page, /^Last diaper/)).toContainText('None yet');
  await phone.goOnline();

  await expect(getButton(tablet.page, /^Last diaper/)).toContainText('Soiled', { timeout: 30_000 });
  expect(await account.listRecords('babyEvents')).toHaveLength(1);
});

test('9. Invite expiry', async ({ createAccount, openDevice, server }) => {
  const baby = buildBaby();
  const code = await createInviteCode(await createAccount({ premium: true, babies: [baby] }), baby);
  await server.database.query(
    `update invites set expires_at = expires_at - interval '7 days 1 minute' where code = $1`,
    [code],
  );
  const newcomer = await createAccount();
  const { page } = await openDevice(newcomer);

  await page.getByRole('button', { name: 'I have an invite' }).click();
  await submitInvite(page, code, 'Dad');

  await expect(page.getByText('Invite not valid')).toBeVisible();
  expect(await newcomer.listRecords('babies')).toEqual([]);
});

test('10. Had the baby', async ({ createAccount, openDevice }) => {
  const pregnancy = buildPregnancyChange({ dueDate: getDaysAgo(-3) });
  const account = await createAccount({ user: { mode: 'pregnant' }, changes: [pregnancy] });
  const { page } = await openDevice(account);

  await page.getByRole('button', { name: 'Had the baby' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ada');
  await page.getByRole('radio', { name: 'Girl' }).click();
  await page.getByRole('button', { name: 'Save and start tracking' }).click();

  await expect(page.getByRole('button', { name: /^Ada, Newborn/ })).toBeVisible();
  await expect.poll(account.getUser).toMatchObject({ mode: 'baby' });
  await expect
    .poll(() => account.listRecords('pregnancies'))
    .toMatchObject([{ status: 'born', endedAt: getDaysAgo(0) }]);
  await expect
    .poll(() => account.listRecords('babies'))
    .toMatchObject([{ name: 'Ada', createdFromPregnancyId: pregnancy.record.id }]);
});

test('11. Premium gate', async ({ createAccount, openDevice }) => {
  const baby = buildBaby();
  const events = [buildBottle(baby, { amountMl: 120 })];
  const device = await openDevice(await createAccount({ babies: [baby], events }));
  const purchaseButton = device.page.getByRole('button', { name: 'Start 7-day free trial' });

  await openFromMore(device, 'Export');
  await expect(purchaseButton).toBeVisible();
  await expect(device.page.getByRole('button', { name: 'Export CSV' })).toBeHidden();
  await purchaseButton.click();

  expect(await exportCsv(device)).toMatchObject({
    mimeType: 'text/csv',
    rows: [{ Baby: 'Ada', Entry: 'Bottle', 'Bottle amount (ml)': '120' }],
  });
});

test('12. Night mode', async ({ createAccount, openDevice }) => {
  const account = await createAccount({ babies: [buildBaby()], user: { nightMode: 'auto' } });
  const { page } = await openDevice(account, { now: getLocalTime('19:00', 1) });
  await expect(getButton(page, 'Wet')).toBeVisible();
  expect((await measureLuminance(page)).mean).toBeGreaterThan(200);

  await page.clock.fastForward('02:00:00');

  await expect.poll(async () => (await measureLuminance(page)).mean).toBeLessThan(40);
  expect((await measureLuminance(page)).max).toBeLessThan(210);
});
