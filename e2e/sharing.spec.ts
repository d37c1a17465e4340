import { PULL_PAGE_SIZE } from '@moonwren/core';
import { range } from 'es-toolkit';
import {
  buildBaby,
  buildDiaper,
  expect,
  expectAccessible,
  getDaysAgo,
  getMinutesAgo,
  test,
} from './support';
import { clickDialogButton, createInviteCode, openFromMore, submitInvite } from './support/sharing';

test('an owner subscribes, invites a newcomer, shares a timer and removes them', async ({
  createAccount,
  openDevice,
  server,
}) => {
  const baby = buildBaby();
  const owner = await openDevice(
    await createAccount({ babies: [baby], events: [buildDiaper(baby)] }),
  );
  await openFromMore(owner, 'Caregivers');
  await owner.page.getByRole('button', { name: 'Create invite' }).click();
  await owner.page.getByRole('button', { name: 'Start 7-day free trial' }).click();
  await owner.page.getByRole('textbox', { name: 'Your name' }).fill('Mom');
  await clickDialogButton(owner.page, 'Save');
  const invites = owner.page.getByRole('group', { name: 'Invite code' });
  await invites.getByRole('button', { name: 'Share' }).click();
  await expect.poll(owner.listSharedTexts).toHaveLength(1);
  const [revokedMessage = ''] = await owner.listSharedTexts();
  await invites.getByRole('button', { name: 'Revoke' }).click();
  await clickDialogButton(owner.page, 'Revoke');
  await owner.page.getByRole('button', { name: 'Create invite' }).click();
  const code = await invites.getByText(/^\w{4}-\w{4}$/).innerText();
  await expectAccessible(owner.page);

  const caregiver = await openDevice();
  const { page } = caregiver;
  const email = `${baby.id}@moonwren.test`;
  await page.getByRole('button', { name: 'I have an invite' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const signInCodeField = page.getByRole('textbox', { name: '6-digit code' });
  await signInCodeField.waitFor();
  await signInCodeField.fill(server.mailbox.getLatestCode(email) ?? '');
  await submitInvite(page, revokedMessage, 'Dad');
  await expect(page.getByText('Invite not valid. Check the code')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Your name' })).toHaveValue('Dad');
  await expectAccessible(page);
  await submitInvite(page, ` ${code.toLowerCase().replace('-', ' ')} `, 'Dad');
  await expect(page.getByRole('button', { name: /^Wet diaper by Mom/ })).toBeVisible();
  await expect(invites).toBeHidden();

  await caregiver.openTab('Today');
  await page.getByRole('button', { name: 'Start sleep' }).click();
  await owner.page.getByRole('button', { name: 'Back' }).click();
  await owner.page.getByRole('button', { name: 'Woke up' }).click();
  await expect(page.getByRole('button', { name: 'Start sleep' })).toBeVisible();

  await openFromMore(owner, 'Caregivers');
  await owner.page.getByRole('button', { name: 'Remove Dad' }).click();
  await clickDialogButton(owner.page, 'Remove');
  const removalNotice = page.getByRole('alert').getByText('Ada is no longer shared with you.');
  await expect(removalNotice).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add a baby' })).toBeVisible();
  await page.getByRole('button', { name: 'Got it' }).click();
  await expect(removalNotice).toBeHidden();
  await owner.page.getByRole('button', { name: 'Back' }).click();
  await owner.openTab('Calendar');
  await expect(
    owner.page.getByRole('button', { name: /^Nap.*by another caregiver/ }),
  ).toBeVisible();
});

test('a lapse pauses sharing on both sides, and renewal syncs every entry', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const ownerAccount = await createAccount({
    premium: true,
    babies: [baby],
    user: { displayName: 'Mom' },
  });
  const caregiver = await openDevice(
    await createAccount({
      caregiverOf: baby,
      user: { displayName: 'Great-Grandmother Wilhelmina' },
    }),
  );
  const owner = await openDevice(ownerAccount);

  await ownerAccount.setPremium(false);
  for (const { page } of [owner, caregiver]) {
    await expect(page.getByText('Sharing is paused.')).toBeVisible();
  }
  await owner.page.getByRole('button', { name: 'Wet', exact: true }).click();
  await caregiver.page.getByRole('button', { name: 'Soiled', exact: true }).click();
  await expect(caregiver.page.getByText('1 waiting to send')).toBeVisible();
  await caregiver.page.reload();
  await expect(caregiver.page.getByText('Sharing is paused.')).toBeVisible();

  await owner.page.getByRole('button', { name: 'Renew' }).click();
  await owner.page.getByRole('button', { name: 'Start 7-day free trial' }).click();
  for (const { page, openTab } of [owner, caregiver]) {
    await expect(page.getByText('Sharing is paused.')).toBeHidden();
    await openTab('Calendar');
    await expect(page.getByRole('button', { name: /^(Wet|Soiled) diaper/ })).toHaveCount(2);
  }
});

test('an existing user joins despite a lost reply, has no owner controls, and leaves', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const owner = await createAccount({ premium: true, babies: [baby], events: [buildDiaper(baby)] });
  const ownBaby = buildBaby({ name: 'Ben', birthDate: getDaysAgo(30) });
  const device = await openDevice(await createAccount({ babies: [ownBaby] }));
  const { page } = device;
  await page.route('**/invites/accept', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await openFromMore(device, 'Join with an invite');
  await submitInvite(page, await createInviteCode(owner, baby), 'Aunt');
  await expect(page.getByRole('button', { name: /^Wet diaper/ })).toBeVisible();

  await openFromMore(device, 'Caregivers');
  await expect(page.getByText('Aunt (you)')).toBeVisible();
  await expect(page.getByRole('button', { name: /Create invite|Remove/ })).toHaveCount(0);
  await device.goOffline();
  await expect(page.getByRole('button', { name: 'Leave' })).toBeDisabled();
  await device.goOnline();
  await page.getByRole('button', { name: 'Leave' }).click();
  await clickDialogButton(page, 'Leave');
  await expect(page.getByRole('button', { name: /^Ben,/ })).toBeVisible();
  await expect(page.getByText('no longer shared')).toBeHidden();
  expect(await owner.listRecords('memberships')).toHaveLength(1);
});

test('a join shows its progress, and completes after a restart during the download', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const history = range(PULL_PAGE_SIZE).map((index) =>
    buildDiaper(baby, { start: getMinutesAgo(3000 + 60 * index) }),
  );
  const events = [...history, buildDiaper(baby, { diaper: 'soiled' })];
  const owner = await createAccount({ premium: true, babies: [baby], events });
  const { page } = await openDevice(await createAccount());
  let isDownloadStalled = false;
  await page.route(
    ({ pathname, searchParams }) => pathname.endsWith('/sync/pull') && !searchParams.has('wait'),
    async (route) => {
      if (!isDownloadStalled) {
        const response = await route.fetch();
        isDownloadStalled = (await response.json()).hasMore;
        await route.fulfill({ response });
      }
    },
  );
  // A waiting pull would otherwise take the first page.
  await page.route(/\/sync\/pull.*wait=/, () => undefined);

  await page.getByRole('button', { name: 'I have an invite' }).click();
  await submitInvite(page, await createInviteCode(owner, baby), 'Dad');
  await expect(page.getByText(`${PULL_PAGE_SIZE} entries so far`)).toBeVisible();
  const appUrl = page.url();
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto(appUrl);

  await expect(page.getByRole('button', { name: /^Soiled diaper/ })).toBeVisible();
});

test('a baby that was joined during a pause appears on renewal', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const owner = await createAccount({ premium: true, babies: [baby] });
  const code = await createInviteCode(owner, baby);
  await owner.setPremium(false);
  const { page } = await openDevice(await createAccount());

  await page.getByRole('button', { name: 'I have an invite' }).click();
  await submitInvite(page, code, 'Dad');
  await expect(page.getByText('The baby you joined appears here')).toBeVisible();
  await owner.setPremium(true);

  await expect(page.getByRole('button', { name: /^Ada,/ })).toBeVisible();
});
