import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { buildBaby, expect, getLocalTime, getMinutesAgo, test } from '../support';
import { getButton } from '../support/locators';

async function measureLuminance(page: Page) {
  const grayscale = await sharp(await page.screenshot())
    .grayscale()
    .toBuffer();
  const [channel] = (await sharp(grayscale).stats()).channels;
  return { mean: channel?.mean, max: channel?.max };
}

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

test('12. Night mode', async ({ createAccount, openDevice }) => {
  const account = await createAccount({ babies: [buildBaby()], user: { nightMode: 'auto' } });
  const { page } = await openDevice(account, { now: getLocalTime('19:00', 1) });
  await expect(getButton(page, 'Wet')).toBeVisible();
  expect((await measureLuminance(page)).mean).toBeGreaterThan(200);

  await page.clock.fastForward('02:00:00');

  await expect.poll(async () => (await measureLuminance(page)).mean).toBeLessThan(40);
  expect((await measureLuminance(page)).max).toBeLessThan(210);
});
