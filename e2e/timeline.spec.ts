import { convertToMetric } from '@moonwren/core';
import {
  buildBaby,
  buildBottle,
  buildBreastFeed,
  buildDiaper,
  buildEvent,
  buildSleep,
  expect,
  expectAccessible,
  getLocalTime,
  getMinutesAgo,
  test,
} from './support';

test('the timeline lists, totals, filters and edits any day', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const events = [
    buildSleep(baby, { start: getLocalTime('22:00', 1), end: getLocalTime('06:00'), note: 'Crib' }),
    buildBottle(baby, { start: getLocalTime('07:00'), amountMl: convertToMetric(4, 'flOz') }),
    buildBottle(baby, { start: getLocalTime('10:05'), amountMl: 60 }),
    buildEvent(baby, 'pump', {
      start: getLocalTime('10:00'),
      end: getLocalTime('10:15'),
      leftMl: 70,
      rightMl: 50,
    }),
  ];
  const account = await createAccount({ babies: [baby], events, premium: true });
  const partner = await createAccount({ caregiverOf: baby, user: { displayName: 'Dad' } });
  await partner.pushEvents([buildDiaper(baby, { note: 'A little rash' })]);
  const { page, openTab } = await openDevice(account);
  const sleepRow = page.getByRole('button', { name: /Crib/ });
  const diaperRow = page.getByRole('button', { name: /by Dad A little rash/ });

  await openTab('Calendar');
  await expect(page.getByRole('group', { name: '2 feeds' })).toBeVisible();
  await expect(page.getByRole('group', { name: '6h sleep' })).toBeVisible();
  await expect(page.getByText('178 ml by bottle · 120 ml pumped').last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Next day' })).toBeDisabled();
  await expect(sleepRow).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Diaper' }).click();
  await expect(sleepRow).toBeHidden();
  await diaperRow.click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Show all entries' }).click();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(diaperRow).toBeVisible();

  await page.getByRole('button', { name: 'Previous day' }).click();
  await expect(page.getByRole('group', { name: '2h sleep' })).toBeVisible();
  await expect(sleepRow).toBeVisible();

  await page.getByRole('button', { name: 'Yesterday, choose a day' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('button', { name: / 15$/ }).click();
  await expect(page.getByText('Nothing logged', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: / 15.*choose a day/ }).click();
  await page.getByRole('button', { name: 'Go to today' }).click();
  await expect(diaperRow).toBeVisible();
});

test('the timeline follows the selected twin, and moves to the new day at midnight', async ({
  createAccount,
  openDevice,
}) => {
  const [ada, ben] = [buildBaby(), buildBaby({ name: 'Ben' })];
  const events = [buildDiaper(ben, { start: getLocalTime('09:00', 1) })];
  const account = await createAccount({ babies: [ada, ben], events });
  const { page, openTab } = await openDevice(account, { now: getLocalTime('23:50', 1) });
  await openTab('Calendar');
  await expect(page.getByRole('group', { name: '0 diapers' })).toBeVisible();

  await page.getByRole('button', { name: 'Ada, switch baby' }).click();
  await page.getByRole('dialog').getByText('Ben', { exact: true }).click();
  await expect(page.getByRole('group', { name: '1 diaper' })).toBeVisible();

  await page.clock.fastForward('11:00');
  await expect(page.getByRole('group', { name: '0 diapers' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Today, choose a day' })).toBeVisible();
});

test('overlapping entries are merged, restored by Undo, or kept', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const events = [
    buildSleep(baby, { start: getLocalTime('08:00'), end: getLocalTime('09:00') }),
    buildSleep(baby, { start: getLocalTime('08:30'), end: getLocalTime('10:00') }),
    buildBreastFeed(baby, { start: getMinutesAgo(20), end: undefined, note: 'Sleepy' }),
    buildBreastFeed(baby, {
      start: getMinutesAgo(10),
      end: undefined,
      side: 'right',
      note: 'Hiccups',
    }),
  ];
  const account = await createAccount({ babies: [baby], events });
  const { page, openTab } = await openDevice(account);
  const listFeedNotes = async () =>
    (await account.listRecords('babyEvents')).flatMap(({ note }) => note ?? []).sort();
  await openTab('Calendar');
  await expect(page.getByRole('group', { name: '2h sleep' })).toBeVisible();
  await expect(page.getByText('Is this one sleep?')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Keep both' }).click();

  await expect(page.getByText(/Two timers ran at once/)).toBeVisible();
  await page.getByRole('button', { name: 'Merge' }).click();
  await expect.poll(listFeedNotes).toEqual(['Sleepy\nHiccups']);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(listFeedNotes).toEqual(['Hiccups', 'Sleepy']);

  await page.reload();
  await openTab('Calendar');
  await expect(page.getByText('Is this one feed?')).toBeVisible();
  await page.getByRole('button', { name: 'Merge' }).click();
  await expect(page.getByRole('button', { name: 'Keep both' })).toBeHidden();
  await expect.poll(listFeedNotes).toEqual(['Sleepy\nHiccups']);
  const records = await account.listRecords('babyEvents');
  expect(records).toHaveLength(3);
  expect(records.find(({ end }) => end === undefined)).toMatchObject({
    segments: [{ side: 'left' }, { side: 'right' }],
  });
});
