import { addMilliseconds, MINUTE_MS } from '@moonwren/core';
import {
  buildBaby,
  buildBreastFeed,
  buildSleep,
  expect,
  expectAccessible,
  getLocalTime,
  getMinutesAgo,
  test,
} from './support';
import { getButton, getToast } from './support/locators';

test('a breastfeed survives a restart, with a new start, a pause, a note and an undone stop', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({ babies: [buildBaby()] });
  const device = await openDevice(account, { now: getLocalTime('10:00', 1) });
  const { page } = device;
  const setClock = (clockTime: string) => page.clock.setFixedTime(getLocalTime(clockTime, 1));
  const totalTime = page.getByRole('timer').first();

  await setClock('10:05');
  await getButton(page, 'Left').click();
  await getButton(page, 'Started 10:05 AM · Change').click();
  await getButton(page, /^Start time/).click();
  await device.answerPicker('10:00');
  await getButton(page, 'Done').click();
  await expect(totalTime).toHaveText('5:00');
  await expect.poll(device.isKeptAwake).toBe(true);
  await expect
    .poll(device.listNotifications)
    .toMatchObject([{ title: 'Feeding', clockStart: getLocalTime('10:00', 1) }]);
  await expectAccessible(page);

  await setClock('10:10');
  await page.reload();
  await getButton(page, /^Feeding now/).click();
  await expect(totalTime).toHaveText('10:00');
  await getButton(page, 'Pause Left').click();
  await expect(getButton(page, 'Resume Left')).toBeVisible();
  await setClock('10:12');
  await getButton(page, 'Switch to Right').click();
  await getButton(page, 'Add a note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Sleepy');
  await getButton(page, 'Close').click();
  await getButton(page, 'Finish feed').click();
  await getButton(getToast(page), 'Undo').click();
  await setClock('10:22');
  await getButton(page, 'Finish feed').click();

  await expect(getButton(page, /^Last feed 22m ago Both · 20 min Started 10:00/)).toBeVisible();
  await expect(getButton(page, 'Left · next')).toBeVisible();
  await expect.poll(device.isKeptAwake).toBe(false);
  await expect.poll(device.listNotifications).toEqual([]);
  await expect
    .poll(() => account.listRecords('babyEvents'))
    .toMatchObject([{ side: 'right', note: 'Sleepy', end: getLocalTime('10:22', 1) }]);
});

test('a sleep is stopped from another device, a notification or a diaper’s toast', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({ babies: [buildBaby()] });
  const phone = await openDevice(account, { permissions: { notifications: 'granted' } });
  const tablet = await openDevice(account, { permissions: { notifications: 'deniedOnRequest' } });

  await getButton(tablet.page, 'Start sleep').dblclick();
  await expect.poll(() => tablet.getPermission('notifications')).toBe('denied');
  await phone.pressNotification('Sleeping');
  expect(await tablet.listNotifications()).toEqual([]);
  await expect(phone.page.getByRole('heading', { name: 'Ada’s sleep' })).toBeVisible();
  await getButton(phone.page, 'Woke up').click();

  await getButton(tablet.page, 'Start sleep').click();
  await getButton(phone.page, /^Asleep for/).waitFor();
  await getButton(phone.page, 'Wet').click();
  await getButton(getToast(phone.page), 'Woke up').click();
  await expect.poll(phone.listNotifications).toEqual([]);

  await getButton(tablet.page, 'Start sleep').click();
  await phone.pressNotification('Sleeping', 'Stop');
  await expect(getButton(tablet.page, /^Awake for/)).toBeVisible();

  const sleeps = (await account.listRecords('babyEvents')).filter(({ type }) => type === 'sleep');
  expect(sleeps.map(({ end }) => end !== undefined)).toEqual([true, true, true]);
});

test('a timer over 3 hours is confirmed or corrected, in any mode', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const start = getMinutesAgo(250);
  const events = [
    buildSleep(baby, { start, end: undefined }),
    buildBreastFeed(baby, { start, end: undefined }),
  ];
  const account = await createAccount({ babies: [baby], events, user: { mode: 'cycle' } });
  const { page } = await openDevice(account);
  const findEnd = async (type: string) =>
    (await account.listRecords('babyEvents')).find((event) => event.type === type)?.end;

  await getButton(page, 'Woke up, Ada’s sleep timer').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Woke up, Ada’s sleep timer').click();
  await getButton(page, /^Yes, save 4h/).click();
  await getButton(page, 'Finish, Ada’s breastfeed timer').click();
  await getButton(page, 'Change the end time').click();
  await page.getByRole('radio', { name: '20 min' }).click();
  await expectAccessible(page);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('timer')).toHaveCount(0);
  await expect.poll(() => findEnd('feed_breast')).toBe(addMilliseconds(start, 20 * MINUTE_MS));
  expect(await findEnd('sleep')).toBeDefined();
});

test('Today asks about a timer of over 3 hours that its notification stopped', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const start = getMinutesAgo(250);
  const events = [
    buildSleep(baby, { start, end: undefined }),
    buildBreastFeed(baby, { start, end: undefined }),
  ];
  const account = await createAccount({ babies: [baby], events });
  const { page, pressNotification } = await openDevice(account, {
    permissions: { notifications: 'granted' },
  });
  const prompt = page.getByRole('heading', { name: /^Was it 4h/ });

  await pressNotification('Sleeping', 'Stop');
  await getButton(page, /^Yes, save 4h/).click();
  await expect(prompt).toBeHidden();

  await pressNotification('Feeding', 'Stop');
  await expect(prompt).toBeVisible();
  await page.reload();
  await getButton(page, 'Change the end time').click();
  await page.getByRole('radio', { name: '20 min' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Last feed/)).toContainText('Left · 20 min');
  await expect(prompt).toBeHidden();
  await expect
    .poll(() => account.listRecords('babyEvents'))
    .toContainEqual(expect.objectContaining({ end: addMilliseconds(start, 20 * MINUTE_MS) }));
});

test('a feed left paused keeps the feed reminder, and the next side starts a new feed', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const feed = buildBreastFeed(baby, { start: getMinutesAgo(120) });
  const account = await createAccount({
    babies: [baby],
    events: [{ ...feed, end: undefined }],
    user: { feedReminderMinutes: 180 },
  });
  const { page, listNotifications } = await openDevice(account, {
    permissions: { notifications: 'granted' },
  });
  const listEnds = async () =>
    (await account.listRecords('babyEvents')).map(({ end }) => end).sort();

  await expect
    .poll(listNotifications)
    .toContainEqual(
      expect.objectContaining({ triggerAt: addMilliseconds(feed.start, 180 * MINUTE_MS) }),
    );
  await getButton(page, 'Switch to Right').click();
  await getButton(getToast(page), 'Undo').click();
  await expect(getButton(page, /^Feeding now.* Paused/)).toContainText('15:00');

  await getButton(page, 'Switch to Right').click();
  await expect(getButton(page, /^Feeding now.* Right side/).getByRole('timer')).toHaveText(/^0:/);
  await expect.poll(listEnds).toEqual([feed.end, undefined]);
});

test('a running entry opens its timer, which can be discarded and restored', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const feed = buildBreastFeed(baby, {
    start: getMinutesAgo(7),
    end: undefined,
    segments: undefined,
  });
  const account = await createAccount({ babies: [baby], events: [feed] });
  const { page, openTab } = await openDevice(account);

  await openTab('Calendar');
  await getButton(page, /^Feeding.*Left side/).click();
  await expect(getButton(page, 'Pause Left')).toBeVisible();
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('timer')).toHaveCount(0);
  await getButton(getToast(page), 'Undo').click();

  await expect(getButton(page, 'Finish, Ada’s breastfeed timer')).toBeVisible();
  await expect.poll(() => account.listRecords('babyEvents')).toMatchObject([{ id: feed.id }]);
});
