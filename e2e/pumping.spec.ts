import {
  buildBaby,
  buildBottle,
  buildBreastFeed,
  buildEvent,
  expect,
  expectAccessible,
  getLocalTime,
  getMinutesAgo,
  test,
} from './support';
import { getButton } from './support/locators';
import {
  buildContainerChange,
  expectContainerRows,
  fillFields,
  openPumping,
} from './support/pumping';

test('power pumping runs during a breastfeed, announces each change and takes its volume later', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const events = [buildBreastFeed(baby, { start: getMinutesAgo(125), end: undefined })];
  const device = await openDevice(await createAccount({ babies: [baby], events }), {
    now: getMinutesAgo(120),
  });
  const { page } = device;
  const listReminderTitles = async () =>
    (await device.listNotifications())
      .filter(({ kind }) => kind === 'reminder')
      .map(({ title }) => title)
      .sort();

  await openPumping(page);
  await getButton(page, 'Start pumping').click();
  await page.getByRole('checkbox', { name: 'Power pump' }).click();
  await expect.poll(device.isKeptAwake).toBe(true);
  await expect
    .poll(listReminderTitles)
    .toEqual(['Power pumping is done', 'Pump again', 'Pump again', 'Time to rest', 'Time to rest']);
  await page.clock.fastForward('21:00');
  await expect(page.getByText('Rest', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Pause Both').click();
  await expect.poll(listReminderTitles).toEqual([]);
  await page.clock.fastForward('15:00');
  await getButton(page, 'Switch to Left').click();
  await expect(getButton(page, 'Pause Left')).toBeVisible();
  await page.clock.fastForward('30:00');
  await expect(page.getByText('Step 5 of 5')).toBeVisible();

  await getButton(page, 'Finish pumping').click();
  await getButton(page, 'Undo').click();
  await getButton(page, 'Finish pumping').click();
  await getButton(page, 'Save').click();
  await expect.poll(listReminderTitles).toEqual([]);
  await expect(page.getByRole('group', { name: '– today' })).toBeVisible();
  await getButton(page, 'Add it').click();
  await fillFields(page, { Left: '510' });
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter 0 to 500 ml.')).toBeVisible();
  await fillFields(page, { Left: '50' });
  await getButton(page, 'Increase Right').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('group', { name: '60 ml today' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Last pump started/)).toContainText('60 ml today');
});

test('milk fed at once skips the stash, and stored milk follows its session', async ({
  createAccount,
  openDevice,
}) => {
  const { page } = await openDevice(await createAccount({ babies: [buildBaby()] }));
  await openPumping(page);
  await getButton(page, 'Add past').click();
  await fillFields(page, { Left: '70', Right: '50' });
  await page.getByRole('checkbox', { name: 'Feed now' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('120');
  await getButton(page, 'Save').click();
  await expect(page.getByText('No milk stored')).toBeVisible();

  await getButton(page, 'Add past').click();
  await page.getByRole('radio', { name: 'One total' }).click();
  await fillFields(page, { Total: '100' });
  await page.getByRole('checkbox', { name: 'Fridge' }).click();
  await getButton(page, 'Split over containers').click();
  await getButton(page, 'Remove one').click();
  await getButton(page, 'Save').click();
  await expectContainerRows(page, [/^100 ml/]);
  await getButton(page, 'Edit').click();
  await fillFields(page, { Total: '80' });
  await getButton(page, 'Save').click();
  await expectContainerRows(page, [/^80 ml/]);
  await getButton(page, 'Edit').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No milk stored')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expectContainerRows(page, [/^80 ml/]);

  await getButton(page, /^80 ml/).click();
  await getButton(page, 'Edit milk').click();
  await fillFields(page, { 'Amount first stored': '90' });
  await getButton(page, 'Save').click();
  await expect(page.getByText('Its session has 80 ml for this container.')).toBeVisible();
});

test('ounces read back as typed in the session, the stash and the bottle', async ({
  createAccount,
  openDevice,
}) => {
  const device = await openDevice(
    await createAccount({ babies: [buildBaby()], user: { units: 'imperial' } }),
  );
  const { page } = device;
  await openPumping(page);
  await getButton(page, 'Add past').click();
  await fillFields(page, { Left: '2,25', Right: '1.9' });
  await page.getByRole('checkbox', { name: 'Fridge' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('group', { name: '4.15 oz today' })).toBeVisible();
  await getButton(page, 'Use 4.15 oz').click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('4.15');
  await fillFields(page, { Amount: '2.5' });
  await getButton(page, 'Save').click();
  await expectContainerRows(page, [/^1\.65 oz/]);

  await page.reload();
  await device.openTab('Calendar');
  await getButton(page, /^Pumping · 4\.15 oz 20 min · L 2\.25 oz · R 1\.9 oz/).click();
  await expect(page.getByRole('textbox', { name: 'Left' })).toHaveValue('2.25');
});

test('trends, the goal and the reminder cover sessions under either twin, for their owner alone', async ({
  createAccount,
  openDevice,
}) => {
  const [ada, ben] = [buildBaby(), buildBaby({ name: 'Ben' })];
  const buildSession = (daysAgo: number) =>
    buildEvent(daysAgo % 2 === 0 ? ben : ada, 'pump', {
      start: getLocalTime('10:00', daysAgo),
      end: getLocalTime('10:20', daysAgo),
      leftMl: daysAgo > 7 ? 70 : 90,
      rightMl: 60,
    });
  const events = Array.from({ length: 15 }, (_, daysAgo) => [
    buildSession(daysAgo),
    buildBottle(ben, {
      start: getLocalTime('10:05', daysAgo),
      amountMl: 100,
      milkType: 'breast_milk',
    }),
  ]).flat();
  const changes = [buildContainerChange(ada, { initialMl: 300 })];
  const device = await openDevice(
    await createAccount({ babies: [ada, ben], events, changes, premium: true }),
    { now: getLocalTime('11:00') },
  );
  const { page } = device;

  await getButton(page, 'Stash · 300 ml').click();
  await expect(page.getByText('300 ml · about 3 days')).toBeVisible();
  await getButton(page, 'Pumping trends').click();
  await expect(page.getByRole('region', { name: '7-day average' })).toContainText(
    '150 ml a day20 ml a day more',
  );
  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(page.getByRole('region', { name: 'Pumped and fed' })).toContainText(
    /140 ml a day.*100 ml a day/,
  );
  await expect(page.getByText(/^Sessions from 8 AM to 12 PM/)).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Back').click();

  await getButton(page, 'Reminders and goal').click();
  await page.getByRole('switch', { name: 'Remind me to pump' }).click();
  await page.getByRole('switch', { name: 'Daily goal' }).click();
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('progressbar', { name: 'Daily goal' })).toHaveAttribute(
    'aria-valuenow',
    '25',
  );
  await expect.poll(device.listNotifications).toMatchObject([{ triggerAt: getLocalTime('13:00') }]);
  await getButton(page, 'Reminders and goal').click();
  await fillFields(page, { 'Remind me after': '12' });
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await getButton(page, 'Save').click();
  await expect
    .poll(device.listNotifications)
    .toMatchObject([{ triggerAt: getLocalTime('06:00', -1) }]);

  await getButton(page, 'Start pumping').click();
  await expect.poll(device.listNotifications).toMatchObject([{ kind: 'timer' }]);
  await page.getByRole('checkbox', { name: 'Power pump' }).click();
  const second = await openDevice(await createAccount({ caregiverOf: ada }), {
    permissions: { notifications: 'granted' },
    now: getLocalTime('11:05'),
  });
  await expect.poll(second.listNotifications).toMatchObject([{ kind: 'timer' }]);
  await expect(getButton(second.page, /^Stash/)).toBeHidden();
});
