import { toClockTime, type Baby, type DraftChange } from '@moonwren/core';
import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';
import {
  buildBaby,
  buildBottle,
  buildDiaper,
  buildEvent,
  buildRecord,
  expect,
  expectAccessible,
  getDaysAgo,
  getMinutesAgo,
  getTimeZoneAtHour,
  test,
  type Device,
} from './support';
import { getButton } from './support/locators';
import { openHealth } from './support/health';

const STALE_NOTICE = 'Someone else may have given a dose.';

const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const getText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

async function fillDose(page: Page, name: string, dose: string) {
  await getButton(page, 'Medicine').click();
  await getField(page, 'Medicine').fill(name);
  await expect(getField(page, 'Dose')).toHaveValue('');
  await getField(page, 'Dose').fill(dose);
}

async function logTemperature(page: Page, value: string) {
  await getButton(page, 'Temperature').click();
  await getField(page, 'Temperature').fill(value);
  await page.getByRole('radio', { name: 'Armpit' }).click();
  await getButton(page, 'Save').click();
}

function buildVitaminSchedule(baby: Baby, dueAt: string): DraftChange {
  const record = buildRecord({
    babyId: baby.id,
    medName: 'Vitamin D',
    dose: '6 drops',
    kind: 'daily',
    startedAt: getMinutesAgo(600),
    hasReminders: true,
  });
  return {
    collection: 'medicationSchedules',
    record: { ...record, clockTimes: [toClockTime(dueAt)] },
  };
}

async function listDisplayedTitles(device: Device) {
  const notifications = await device.listNotifications();
  return notifications.filter(({ status }) => status === 'displayed').map(({ title }) => title);
}

test.describe('at night', () => {
  test.use({ timezoneId: getTimeZoneAtHour(4) });

  test('two parents nurse a fever, one of them offline for a while', async ({
    createAccount,
    openDevice,
  }) => {
    const baby = buildBaby({ birthDate: getDaysAgo(140) });
    const events = [
      buildBottle(baby),
      buildDiaper(baby),
      buildDiaper(baby, { diaper: 'both' }),
      buildDiaper(baby, { diaper: 'soiled' }),
    ];
    const momAccount = await createAccount({
      user: { displayName: 'Mom' },
      premium: true,
      babies: [baby],
      events,
    });
    const mom = await openDevice(momAccount);
    const dad = await openDevice(
      await createAccount({ user: { displayName: 'Dad', units: 'imperial' }, caregiverOf: baby }),
    );
    await openHealth(mom);
    await openHealth(dad);

    await test.step('a fever reaches both, in their own units', async () => {
      await logTemperature(mom.page, '39,0');
      await expect(getText(mom.page, 'From 3 to 6 months, 39.0 °C or more')).toBeVisible();
      await expect(getText(dad.page, 'From 3 to 6 months, 102.2 °F or more')).toBeVisible();
    });

    await test.step('each gives a dose while Dad is offline', async () => {
      await dad.goOffline();
      await fillDose(mom.page, 'calpol 120mg/5ml', '2.5 ml');
      await expect(getText(mom.page, STALE_NOTICE)).toBeHidden();
      await getButton(mom.page, '30m ago').click();
      await expectAccessible(mom.page);
      await getButton(mom.page, 'Save').click();
      await expect(getButton(mom.page, /by you 1 dose in 24 h Next not before/)).toBeVisible();

      await fillDose(dad.page, 'Infant Tylenol', '2 ml');
      await expect(getText(dad.page, STALE_NOTICE)).toBeVisible();
      await getButton(dad.page, 'Save').click();
      await expect(getText(dad.page, '1 dose in 24 h')).toBeVisible();
    });

    await test.step('sync tells both, until each dismisses it', async () => {
      const notice = 'Ada has doses of paracetamol too close together.';
      await dad.goOnline();
      await expect(getButton(dad.page, /calpol 120mg\/5ml · 2.5 ml Given .* by Mom/)).toBeVisible();
      await expect(getText(mom.page, notice)).toBeVisible();
      await expectAccessible(mom.page);
      await getButton(mom.page, 'Dismiss').click();
      await expect(getText(mom.page, notice)).toBeHidden();

      await dad.page.reload();
      await expect(getText(dad.page, notice)).toBeVisible();
      await getButton(dad.page, 'Dismiss').click();
      await mom.page.reload();
      await expect(getButton(mom.page, /by Dad Next not before/)).toBeVisible();
      await expect(getText(mom.page, notice)).toBeHidden();
    });

    await test.step('a third dose shows the earlier ones and is not blocked', async () => {
      await openHealth(mom);
      await fillDose(mom.page, 'paracetemol', '1 ml');
      await getButton(mom.page, 'Save').click();
      await expect(mom.page.getByRole('dialog')).toContainText(/Infant Tylenol · 2 ml, .* by Dad/);
      await getButton(mom.page, 'Don’t log').click();
      await expect(getField(mom.page, 'Dose')).toHaveValue('1 ml');
      await getButton(mom.page, 'Save').click();
      await getButton(mom.page, 'It was given, log it').click();
      await expect(getText(mom.page, '3 doses in 24 h')).toBeVisible();
      await expect(getButton(mom.page, 'Dismiss')).toBeHidden();
      await getButton(mom.page, 'Undo').click();
      await expect(getText(mom.page, '2 doses in 24 h')).toBeVisible();
    });

    await test.step('the summary tells the doctor what happened', async () => {
      await openHealth(dad);
      await logTemperature(dad.page, '100.4');
      await expect(
        mom.page.getByRole('img', { name: '2 readings from 38.0 °C to 39.0 °C. 2 doses marked.' }),
      ).toBeVisible();
      await getButton(mom.page, '24 hours, change chart range').click();
      await expect(mom.page.getByRole('img', { name: 'Temperature over 3 days' })).toBeVisible();
      await getButton(mom.page, /^Illness summary/).click();
      await getButton(mom.page, 'Share').click();
      await expect.poll(mom.listSharedTexts).toHaveLength(1);
      const [summary] = await mom.listSharedTexts();
      expect(summary).toContain('Highest: 39.0 °C');
      expect(summary).toContain('Paracetamol: 2 doses');
      expect(summary).toContain('1 feed · 120 ml by bottle · 2 wet diapers');
      expect(summary).toMatch(
        /calpol 120mg\/5ml \(paracetamol\) · 2.5 ml\n.*39.0 °C · Armpit\n.*Infant Tylenol \(paracetamol\) · 2 ml\n.*38.0 °C/,
      );
    });
  });
});

test('a reminder names no medicine, syncs when opened and clears once anyone gives the dose', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const changes = [buildVitaminSchedule(baby, getMinutesAgo(1))];
  const momAccount = await createAccount({
    user: { displayName: 'Mom' },
    premium: true,
    babies: [baby],
    changes,
  });
  const dad = await openDevice(
    await createAccount({ user: { units: 'imperial' }, caregiverOf: baby }),
    { now: getMinutesAgo(6), permissions: { notifications: 'granted' } },
  );
  await expect.poll(dad.listNotifications).not.toHaveLength(0);
  expect(JSON.stringify(await dad.listNotifications())).not.toMatch(/vitamin|drops/i);
  await dad.enterBackground();
  await dad.page.clock.fastForward('06:00');

  const mom = await openDevice(momAccount);
  await getButton(mom.page, 'Mark given: Vitamin D').dblclick();
  await expect
    .poll(() => momAccount.listRecords('babyEvents'))
    .toMatchObject([{ medName: 'Vitamin D', dose: '6 drops' }]);

  await expect.poll(() => listDisplayedTitles(dad)).toEqual(['Check before giving']);
  await dad.pressNotification('Check before giving');
  await dad.enterForeground();
  await expect(getButton(dad.page, /by Mom 1 dose in 24 h Due tomorrow/)).toBeVisible();
  await expect(getText(dad.page, 'Vitamin D · 6 drops')).toBeVisible();
  await expect(getButton(dad.page, /^Mark given/)).toBeHidden();
  await expectAccessible(dad.page);
});

test('a pending reminder is cancelled when another caregiver logs the dose', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const owner = await createAccount({
    premium: true,
    babies: [baby],
    changes: [buildVitaminSchedule(baby, getMinutesAgo(-30))],
  });
  const device = await openDevice(await createAccount({ caregiverOf: baby }));
  const countPendingToday = async () =>
    (await device.listNotifications()).filter(
      (notification) =>
        notification.kind === 'reminder' && notification.triggerAt < getMinutesAgo(-60),
    ).length;
  await openHealth(device, 'Medicines');
  await getButton(device.page, 'Allow').click();
  await expect.poll(countPendingToday).toBe(1);
  await owner.pushEvents([buildEvent(baby, 'medication', { medName: 'Baby Ddrops' })]);
  await expect.poll(countPendingToday).toBe(0);
});

test('a schedule is created, changed to limits from the label and deleted', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({ babies: [buildBaby()] });
  const device = await openDevice(account, { permissions: { notifications: 'denied' } });
  const { page } = device;
  await openHealth(device, 'Medicines');
  await getButton(page, 'Schedule').click();
  await getField(page, 'Medicine').fill('amoxicilin');
  await getButton(page, 'Amoxicillin Liquid').click();
  await getButton(page, 'Add a time').click();
  await device.answerPicker('19:30');
  await page.getByRole('switch', { name: 'Ends on a date' }).click();
  await expect(getText(page, 'Notifications are off')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await getButton(page, 'Mark given: Amoxicillin').click();

  await getButton(page, /^Daily at 8:00 AM, 7:30 PM · until/).click();
  await page.getByRole('radio', { name: 'Every few hours' }).click();
  await getField(page, 'Hours between doses').fill('8');
  await page.getByRole('switch', { name: 'Ends on a date' }).click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Next not before')).toBeVisible();

  await getButton(page, 'Every 8h').click();
  await page.getByRole('radio', { name: 'As needed' }).click();
  await getField(page, 'Hours between doses, at least').fill('6');
  await getField(page, 'Doses in 24 hours, at most').fill('3');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Check the label, then turn this on.')).toBeVisible();
  await page.getByRole('switch', { name: 'These match the label' }).click();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => account.listRecords('medicationSchedules'))
    .toMatchObject([
      { kind: 'asNeeded', medSetId: 'amoxicillin', minGapHours: 6, maxDoseCount: 3 },
    ]);

  await getButton(page, /^As needed/).click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Add a schedule')).toBeVisible();
});

test('a dose edited to another medicine is recounted on every device, and saves despite an age caution', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const dose = buildEvent(baby, 'medication', {
    medName: 'Paracetamol',
    medSetId: 'paracetamol-oral',
    dose: '2.5 ml',
  });
  const account = await createAccount({ babies: [baby], events: [dose] });
  const device = await openDevice(account);
  const { page: otherPage } = await openDevice(account);
  const { page } = device;
  await expect(getButton(otherPage, /^Paracetamol.*Next not before/)).toBeVisible();

  await openHealth(device, 'Medicines');
  await getButton(page, /^Paracetamol · 2.5 ml/).click();
  await getField(page, 'Medicine').fill('Ibuprofen');
  await expect(getText(page, 'Ibuprofen needs a doctor’s advice under 6 months.')).toBeVisible();
  await getButton(page, 'Save').click();
  for (const devicePage of [page, otherPage]) {
    await expect(getButton(devicePage, /^Ibuprofen.*Next not before/)).toBeVisible();
    await expect(getText(devicePage, /paracetamol/i)).toBeHidden();
  }

  await getButton(page, /^Ibuprofen · 2.5 ml/).click();
  await getButton(page, 'Delete').click();
  await expect(getText(otherPage, 'Next not before')).toBeHidden();
});

test('Mark given, in another mode, asks first when the sync at launch does not answer', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const changes = [buildVitaminSchedule(baby, getMinutesAgo(5))];
  const owner = await createAccount({
    user: { mode: 'pregnant' },
    premium: true,
    babies: [baby],
    changes,
  });
  await createAccount({ caregiverOf: baby });
  const { page } = await openDevice(owner);
  await page.route('**/sync/**', noop);
  await page.reload();
  await getButton(page, 'Mark given: Ada · Vitamin D').click();
  await expect(page.getByRole('dialog')).toContainText(STALE_NOTICE);
  await getButton(page, 'It was given, log it').click();
  await expect(getText(page, 'Vitamin D saved')).toBeVisible();
});

test('the second half of a double tap does not mark a twin’s dose as given', async ({
  createAccount,
  openDevice,
}) => {
  const babies = [buildBaby(), buildBaby({ name: 'Ben' })];
  const changes = babies.map((baby) => buildVitaminSchedule(baby, getMinutesAgo(5)));
  const account = await createAccount({ premium: true, babies, changes });
  const { page } = await openDevice(account);
  const buttons = getButton(page, /^Mark given/);
  await expect(buttons).toHaveCount(2);
  await buttons.evaluateAll((elements: HTMLElement[]) =>
    elements.forEach((element) => element.click()),
  );
  await expect.poll(() => account.listRecords('babyEvents')).toHaveLength(1);
  await expect(buttons).toHaveCount(1);
});
