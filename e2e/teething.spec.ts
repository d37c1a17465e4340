import { addDays, toLocalDate } from '@moonwren/core';
import {
  buildBaby,
  buildEvent,
  expect,
  expectAccessible,
  getDaysAgo,
  getLocalTime,
  SMALL_PHONE_VIEWPORT,
  test,
} from './support';
import { openHealth } from './support/health';
import { getButton, getToast } from './support/locators';

test('teeth are logged from the chart, and a tooth logged twice counts once', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby({ birthDate: getDaysAgo(280) });
  const firstTooth = buildEvent(baby, 'teething', {
    tooth: '81',
    start: getLocalTime('09:00', 40),
  });
  const account = await createAccount({ babies: [baby], events: [firstTooth] });
  const device = await openDevice(account, { viewport: SMALL_PHONE_VIEWPORT });
  const { page } = device;
  const chart = page.getByRole('group', { name: 'Teeth, as you face your baby' });
  await openHealth(device, 'Teeth');
  await expect(chart.getByRole('button')).toHaveCount(20);
  await expect(chart).toContainText('1 of 20');

  await device.goOffline();
  await getButton(chart, 'Lower left central incisor · Usually next · Usually 6–10 months').click();
  await getButton(page, /^Came through date/).click();
  await device.answerPicker(addDays(baby.birthDate, -1));
  await getButton(page, 'Save').click();
  await expect(page.getByText('This is before the birth date.')).toBeVisible();
  await getButton(page, /^Came through date/).click();
  await device.answerPicker(getDaysAgo(5));
  await getButton(page, 'Save').click();
  await account.pushEvents([
    buildEvent(baby, 'teething', { tooth: '71', start: getLocalTime('09:00', 4) }),
    buildEvent(baby, 'teething', { tooth: '52', start: getLocalTime('09:00', 3) }),
  ]);
  await device.goOnline();
  await expect(chart).toContainText('3 of 20');
  await expect(getButton(page, /^2\. Lower left central incisor.*at \d months/)).toBeVisible();
  await expect(page.getByText('Upper central incisors')).toBeVisible();
  await expectAccessible(page);

  await getButton(chart, /^Lower left central incisor · Came through/).click();
  await getButton(page, /^Came through date/).click();
  await device.answerPicker(getDaysAgo(1));
  await getButton(page, 'Save').click();
  await getButton(page, /^3\. Lower left central incisor Yesterday/).click();
  await getButton(page, 'Delete').click();
  await expect(chart).toContainText('2 of 20');
  await getButton(getToast(page), 'Undo').click();
  await expect(chart).toContainText('3 of 20');

  await getButton(chart, /^Upper right lateral incisor/).click();
  await getButton(page, /^Upper right lateral incisor/).click();
  const sheet = page.getByRole('dialog');
  await expect(getButton(sheet, /^Lower right central incisor/)).toBeDisabled();
  await getButton(sheet, /^Upper left lateral incisor/).click();
  await getButton(page, 'Save').click();
  await expect
    .poll(async () => {
      const events = await account.listRecords('babyEvents');
      return events
        .map((event) => event.type === 'teething' && [event.tooth, toLocalDate(event.start)])
        .sort();
    })
    .toEqual([
      ['62', getDaysAgo(3)],
      ['71', getDaysAgo(1)],
      ['81', getDaysAgo(40)],
    ]);
});

test('symptoms are logged without a tooth and appear in the timeline', async ({
  createAccount,
  openDevice,
}) => {
  const device = await openDevice(await createAccount({ babies: [buildBaby()] }));
  const { page } = device;
  await openHealth(device, 'Teeth');
  await getButton(page, 'Log symptoms').click();
  await expect(page.getByText('A fever isn’t from teething.')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Choose a symptom or a tooth, or write a note.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Drooling' }).click();
  await page.getByRole('checkbox', { name: 'Sore gums' }).click();
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await expect(page.getByText('0 of 20')).toBeVisible();
  await expect(getButton(page, /^Teething Drooling, Sore gums/)).toBeVisible();

  await getButton(page, 'Back').click();
  await device.openTab('Calendar');
  await expect(getButton(page, /^Teething Drooling, Sore gums/)).toBeVisible();
});
