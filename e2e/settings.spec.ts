import { addMilliseconds, MINUTE_MS } from '@moonwren/core';
import {
  buildBaby,
  buildBottle,
  buildRecord,
  expect,
  expectAccessible,
  getDaysAgo,
  getMinutesAgo,
  test,
} from './support';
import { clickDialogButton, openFromMore } from './support/sharing';

test('the mode switcher opens setup only for a mode without data', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({
    babies: [buildBaby()],
    changes: [
      { collection: 'cycleSettings', record: buildRecord({ avgCycleLen: 28, avgPeriodLen: 5 }) },
      {
        collection: 'pregnancies',
        record: buildRecord({ dueDate: getDaysAgo(90), status: 'born' }),
      },
    ],
  });
  const { page, openTab } = await openDevice(account);
  await openTab('More');
  await expect(page.getByRole('button', { name: 'Past pregnancies' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Cycle' }).click();
  await expect.poll(account.getUser).toMatchObject({ mode: 'cycle' });
  await openTab('More');
  await page.getByRole('radio', { name: 'Pregnancy' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('radio', { name: 'Cycle' })).toBeChecked();
  await page.getByRole('radio', { name: 'Baby' }).click();
  await expect(page.getByRole('button', { name: /^Ada,/ })).toBeVisible();
});

test("settings are saved, and the feed reminder follows a caregiver's feed", async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const firstFeed = buildBottle(baby);
  const account = await createAccount({ premium: true, babies: [baby], events: [firstFeed] });
  const caregiver = await createAccount({ caregiverOf: baby });
  const device = await openDevice(account, { permissions: { notifications: 'deniedOnRequest' } });
  const { page } = device;
  await openFromMore(device, 'About');
  await expect(page.getByText(/^Version \d/)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await openFromMore(device, 'Settings');
  await page.getByRole('button', { name: 'Your name' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('  ');
  await clickDialogButton(page, 'Save');
  await expect(page.getByText('Enter a name')).toBeVisible();
  await page.getByRole('textbox', { name: 'Your name' }).fill(' Mom ');
  await clickDialogButton(page, 'Save');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await expect(page.getByText('oz, lb, in and °F')).toBeVisible();
  await page.getByRole('radio', { name: 'On', exact: true }).click();
  await expect(page.getByTestId('app-background')).toHaveCSS('background-color', 'rgb(14, 11, 10)');
  await page.getByRole('switch', { name: 'Feed reminder' }).click();
  await page.getByRole('button', { name: 'Remind me sooner' }).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expect.poll(account.getUser).toMatchObject({
    displayName: 'Mom',
    units: 'imperial',
    nightMode: 'on',
    feedReminderMinutes: 165,
  });
  await expectAccessible(page);

  await device.enterBackground();
  await device.setPermission('notifications', 'granted');
  await device.enterForeground();
  const expectReminderAfter = ({ start }: typeof firstFeed) =>
    expect
      .poll(device.listNotifications)
      .toMatchObject([{ triggerAt: addMilliseconds(start, 165 * MINUTE_MS) }]);
  await expectReminderAfter(firstFeed);
  const secondFeed = buildBottle(baby, { start: getMinutesAgo(1) });
  await caregiver.pushEvents([secondFeed]);
  await expectReminderAfter(secondFeed);
  await page.getByRole('switch', { name: 'Feed reminder' }).click();
  await expect.poll(device.listNotifications).toEqual([]);
});

test('rejected changes are fixed or discarded, and sign-out warns of unsent ones', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({ babies: [buildBaby()] });
  const device = await openDevice(account, { now: getMinutesAgo(-25) });
  const { page } = device;
  await page.getByRole('button', { name: 'Wet', exact: true }).click();
  await page.getByRole('button', { name: 'Soiled', exact: true }).click();
  await page.getByRole('button', { name: '2 not sent' }).click();
  await expect(page.getByText('Its time is in the future')).toHaveCount(2);
  await expectAccessible(page);

  await page.getByRole('group', { name: 'Soiled diaper' }).getByText('Discard').click();
  await clickDialogButton(page, 'Discard');
  await page
    .getByRole('group', { name: 'Wet diaper' })
    .getByRole('button', { name: 'Fix' })
    .click();
  await page.getByText('30m ago').click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Sync now' }).click();
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  expect(await account.listRecords('babyEvents')).toMatchObject([{ diaper: 'wet' }]);

  await page.getByRole('button', { name: 'Back' }).click();
  await device.goOffline();
  await page.getByRole('button', { name: 'Both', exact: true }).click();
  await openFromMore(device, 'Settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 change hasn’t been sent.')).toBeVisible();
  await clickDialogButton(page, 'Sign out anyway');
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
});

test('account deletion survives a lost reply and clears the baby from a caregiver', async ({
  createAccount,
  openDevice,
  server,
}) => {
  const baby = buildBaby();
  const account = await createAccount({ premium: true, babies: [baby] });
  const caregiver = await openDevice(await createAccount({ caregiverOf: baby }));
  const device = await openDevice(account);
  const { page } = device;
  await page.route('**/account', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await openFromMore(device, 'Settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('for all caregivers too')).toBeVisible();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await clickDialogButton(page, 'Delete for good');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByText('Sign in again')).toBeHidden();
  expect(await server.admin.findAccount(account.email)).toBeUndefined();
  await expect(caregiver.page.getByText('Ada is no longer shared with you.')).toBeVisible();
});
