import { buildBaby, expect, expectAccessible, getMinutesAgo, test } from './support';
import { clickDialogButton, openFromMore } from './support/sharing';

test('the Paywall handles cancel, failure, offline and a receipt that cannot be sent yet', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({ babies: [buildBaby()] });
  const device = await openDevice(account);
  const { page } = device;
  const trialButton = page.getByRole('button', { name: 'Start 7-day free trial' });
  await openFromMore(device, 'Export');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await expect(page.getByText('Free for 7 days, then $4.99 a month')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByRole('alert')).toContainText('No active subscription');
  await device.setBillingOutcome('fail');
  await trialButton.click();
  await expect(page.getByRole('alert')).toContainText('couldn’t finish');
  await device.setBillingOutcome('cancel');
  await trialButton.click();
  await expect(page.getByRole('alert')).toBeHidden();
  await device.goOffline();
  await expect(page.getByText('Needs connection')).toBeVisible();
  await expect(trialButton).toBeDisabled();
  await device.goOnline();
  await page.getByRole('button', { name: 'Back' }).click();

  await device.setBillingOutcome('succeed');
  await page.route('**/billing/receipt', (route) => route.abort());
  await page.getByRole('button', { name: 'Ask AI Premium' }).click();
  await trialButton.click();
  await expect(page.getByText('Your purchase is safe.')).toBeVisible();
  await page.reload();
  await openFromMore(device, 'Export');
  await expect(page.getByText('Your purchase is safe.')).toBeVisible();
  await expect(trialButton).toBeHidden();
  expect(await account.listRecords('entitlements')).toEqual([]);

  await page.unrouteAll();
  await page.reload();
  await openFromMore(device, 'Settings');
  await expect(page.getByText('Free trial until')).toBeVisible();
});

test('Restore grants a purchase to one account only', async ({
  createAccount,
  openDevice,
  signIn,
}) => {
  const buyer = await createAccount({ babies: [buildBaby()] });
  const otherAccount = await createAccount({ babies: [buildBaby()] });
  const device = await openDevice(buyer);
  const { page } = device;
  await openFromMore(device, 'Settings');
  await page.getByRole('button', { name: 'Subscription Free plan' }).click();
  await page.getByRole('button', { name: 'Start 7-day free trial' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await clickDialogButton(page, 'Sign out');

  await signIn(page, otherAccount.email);
  await openFromMore(device, 'Settings');
  await page.getByRole('button', { name: 'Subscription Free plan' }).click();
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText('belongs to another Moonwren account')).toBeVisible();

  await buyer.client.request('DELETE', '/account');
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText('Free trial until')).toBeVisible();
});

test('an expiry that only the server knows opens the Paywall, and a purchase continues', async ({
  createAccount,
  openDevice,
  server,
}) => {
  const account = await createAccount({
    babies: [buildBaby()],
    user: { displayName: 'Mom' },
    premium: true,
  });
  const device = await openDevice(account);
  await server.database.query(`update entitlements set expires_at = $1 where user_id = $2`, [
    getMinutesAgo(1),
    account.userId,
  ]);

  await openFromMore(device, 'Caregivers');
  await device.page.getByRole('button', { name: 'Create invite' }).click();
  await device.page.getByRole('button', { name: 'Start 7-day free trial' }).click();

  await expect(device.page.getByRole('group', { name: 'Invite code' })).toBeVisible();
});
